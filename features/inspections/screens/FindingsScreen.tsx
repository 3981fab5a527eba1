import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { NoAccessState, QueryPlaceholder } from '@/components/feedback/QueryView';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { useProfile } from '@/features/auth/useProfile';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/api/generated';
import { STATUS_APPEARANCES } from '../appearances';
import { FindingsForm } from '../components/FindingsForm';
import { useInspection } from '../useInspection';

export function FindingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, edit } = useLocalSearchParams<{ id: string; edit?: string }>();
  const { query } = useInspection(id);
  const templates = useCachedQuery(api.endpoints.listChecklistTemplates, undefined);
  const inspection = query.data;
  const template = templates.data?.items.find(({ siteType }) => siteType === inspection?.siteType);
  const isInspector = inspection?.inspectorId === useProfile().id;

  // Once open, the form stays open, because its own submission makes the inspection Completed.
  const [isFormOpen, setIsFormOpen] = useState(edit !== undefined);
  if (!isFormOpen && isInspector && inspection.status !== 'Completed') setIsFormOpen(true);
  if (isFormOpen && inspection && template) return <FindingsForm inspection={inspection} template={template} />;

  function renderPlaceholder(): ReactNode {
    if (!inspection) return <QueryPlaceholder query={query} />;
    if (isFormOpen) return <QueryPlaceholder query={templates} />;
    if (!isInspector) return <NoAccessState />;
    return (
      <EmptyState
        {...STATUS_APPEARANCES.Completed}
        title={t('inspections.alreadyCompleted')}
        message={t('inspections.finalNotice')}
      />
    );
  }

  return (
    <Screen header={<Header title={t('inspections.recordFindings')} subtitle={inspection?.siteName} />}>
      <ScrollBody>{renderPlaceholder()}</ScrollBody>
    </Screen>
  );
}
