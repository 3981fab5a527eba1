import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { computeComplianceScore } from '@domain/inspections';
import { Bubble } from '@/components/display/Bubble';
import { DetailRow } from '@/components/display/DetailRow';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { Column } from '@/components/layout/Stack';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { FindingsValues } from '../outboxKinds';
import { formatScore } from '../presentation';

interface CompletionSheetProps {
  values: FindingsValues;
  onConfirm(): void;
  onClose(): void;
}

/** Findings are immutable, and the optional fields are below the checklist where they are easily missed. */
export function CompletionSheet({ values, ...sheetProps }: CompletionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useDateFormatter();
  const { checklist, remarks, photoIds, followUpDate, position } = values;
  const notAdded = t('inspections.notAdded');
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('inspections.completeTitle')}
      message={t('inspections.finalNotice')}
      confirmLabel={t('inspections.confirmComplete')}
    >
      <Bubble>
        <Column gap="sm">
          <DetailRow label={t('inspections.score')} value={formatScore(computeComplianceScore(checklist))} />
          <DetailRow label={t('inspections.remarks')} value={remarks.trim() ? t('inspections.added') : notAdded} />
          <DetailRow label={t('inspections.photos')} value={photoIds.length > 0 ? `${photoIds.length}` : notAdded} />
          <DetailRow
            label={t('inspections.followUp')}
            value={followUpDate ? formatWeekdayDate(followUpDate) : notAdded}
          />
          <DetailRow label={t('inspections.findingsPosition')} value={position ? t('inspections.added') : notAdded} />
        </Column>
      </Bubble>
    </ConfirmSheet>
  );
}
