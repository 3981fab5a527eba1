import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { RECORD_KINDS, type RecordKind } from '../recordKinds';

interface NoRecordsStateProps {
  /** Every installation has a user, an office and its checklists. */
  kind: Exclude<RecordKind, 'users' | 'offices' | 'checklists'>;
  children?: ReactNode;
}

export function NoRecordsState({ kind, children }: NoRecordsStateProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = RECORD_KINDS[kind];
  return (
    <EmptyState icon={icon} tone={tone} title={t(`admin.${kind}.emptyTitle`)} message={t(`admin.${kind}.purpose`)}>
      {children}
    </EmptyState>
  );
}
