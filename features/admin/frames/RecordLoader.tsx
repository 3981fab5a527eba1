import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder } from '@/components/feedback/QueryView';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import type { Endpoint } from '@/services/api/endpoints';
import type { RecordKind } from '../recordKinds';

interface RecordLoaderProps<Entity> {
  kind: RecordKind;
  endpoint: Endpoint<{ id: string }, Entity>;
  /** Gets no record on the `new` route. */
  Form: ComponentType<{ record?: Entity }>;
}

/** Loads the record that the route's `id` names, and shows the loading and error states until it is there. */
export function RecordLoader<Entity>({ kind, endpoint, Form }: RecordLoaderProps<Entity>): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useCachedQuery(endpoint, id ? { id } : skipToken);
  if (!id || query.data) return <Form record={query.data} />;
  return (
    <Screen header={<Header navigation="close" title={t(`admin.${kind}.edit`)} />}>
      <ScrollBody>
        <QueryPlaceholder query={query} />
      </ScrollBody>
    </Screen>
  );
}
