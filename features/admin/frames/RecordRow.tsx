import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ForbidLine from 'react-native-remix-icon/src/icons/ForbidLine';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import { StatusChip } from '@/components/display/StatusChip';
import { RECORD_KINDS, type RecordKind } from '../recordKinds';

export function InactiveChip({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip icon={ForbidLine} tone="neutral" label={label ?? t('admin.inactive')} />;
}

interface RecordRowProps {
  kind: RecordKind;
  record: { id: string; active?: boolean };
  title: string;
  subtitle: string;
  /** Replaces the icon of the kind. */
  leading?: ReactNode;
  /** Replaces the route of the record. */
  href?: Href;
}

export function RecordRow({ kind, record, leading, href, ...texts }: RecordRowProps): ReactNode {
  const { icon, tone, path } = RECORD_KINDS[kind];
  const isInactive = record.active === false;
  return (
    <ListRow
      {...texts}
      leading={leading ?? <IconBadge icon={icon} tone={isInactive ? 'neutral' : tone} />}
      trailing={isInactive ? <InactiveChip /> : undefined}
      onPress={() => router.push(href ?? `${path}/${record.id}`)}
    />
  );
}
