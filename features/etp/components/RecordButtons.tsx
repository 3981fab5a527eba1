import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/forms/Button';
import { MODULE_APPEARANCE, VERDICT_APPEARANCES } from '../appearances';
import type { PreviewState } from '../useVerdictPreview';

interface RecordButtonsProps {
  previewState: PreviewState;
  isBusy: boolean;
  onRecord(): void;
  onFlag(): void;
}

function getAction({ status, preview }: PreviewState): keyof typeof VERDICT_APPEARANCES | 'Unknown' {
  if (status === 'notFound') return 'NotFound';
  if (status === 'unavailable') return 'Pending';
  return preview?.verdict ?? 'Unknown';
}

/** A check that has failed already needs no flag from the operator. */
export function canFlag(previewState: PreviewState): boolean {
  const action = getAction(previewState);
  return action !== 'Flagged' && action !== 'NotFound';
}

/** Recording never waits for a verdict, and a failed check offers no way to mark it verified. */
export function RecordButtons({ previewState, isBusy, onRecord, onFlag }: RecordButtonsProps): ReactNode {
  const { t } = useTranslation();
  const action = getAction(previewState);
  const { icon } = action === 'Unknown' ? MODULE_APPEARANCE : VERDICT_APPEARANCES[action];
  return (
    <ButtonRow>
      {canFlag(previewState) && (
        <Button variant="outline" {...VERDICT_APPEARANCES.Flagged} label={t('etp.flag')} onPress={onFlag} />
      )}
      <Button
        icon={icon}
        tone={action === 'Flagged' ? 'danger' : 'primary'}
        label={t(`etp.record.${action}`)}
        isBusy={isBusy}
        onPress={onRecord}
      />
    </ButtonRow>
  );
}
