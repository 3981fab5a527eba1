import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeCode } from '@domain/text';
import { RowFrame } from '@/components/display/ListRow';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/display/Text';
import { Row } from '@/components/layout/Stack';
import { TitleRow } from '@/components/layout/TitleRow';
import { isActionRequired } from '@/features/outbox/outboxSlice';
import type { DisplayedItem } from '@/features/outbox/types';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Verification } from '@/services/api/generated';
import type { ColorName } from '@/theme/colors';
import { joinDetails } from '@/utils/text';
import { VERDICT_APPEARANCES, type DisplayedVerdict } from '../appearances';
import { summarizeReasons } from '../checks';
import type { VerificationValues } from '../outboxKinds';
import { formatQuantity } from '../quantity';

interface RowContentProps {
  id: string;
  registration: string;
  verdict: DisplayedVerdict;
  details: string;
  time: string;
  note: string;
  noteColor: ColorName;
}

function RowContent({ id, registration, verdict, details, time, note, noteColor }: RowContentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowFrame isPending={verdict === 'Pending'} onPress={() => router.push(`/verifications/${id}`)}>
      <Row justify="space-between" isWrapping>
        <Text variant="titleSmall">{registration}</Text>
        <StatusChip label={t(`etp.verdicts.${verdict}`)} {...VERDICT_APPEARANCES[verdict]} />
      </Row>
      <TitleRow
        accessory={
          <Text variant="bodySmall" color="textTertiary">
            {time}
          </Text>
        }
      >
        <Text variant="bodySmall" color="textTertiary">
          {details}
        </Text>
      </TitleRow>
      {note ? (
        <Text variant="bodySmall" weight="medium" color={noteColor}>
          {note}
        </Text>
      ) : null}
    </RowFrame>
  );
}

interface VerificationRowProps {
  verification: Verification;
  /** An official's row names the checkpost instead of the load, and says why a Verified result needs review. */
  isOfficialView: boolean;
}

/** Shows the time only, so its list must name the day. */
export const VerificationRow = memo(function VerificationRow({ verification, isOfficialView }: VerificationRowProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { id, pass, passNo, verdict, at, checkpostName, reviewReasons } = verification;
  const load = pass && t('etp.load', { mineral: pass.mineral, quantity: formatQuantity(pass.quantityTonnes) });
  const needsExplanation = isOfficialView && verdict === 'Verified';
  const note = needsExplanation
    ? joinDetails(...reviewReasons.map((reason) => t(`etp.review.reasons.${reason}`)))
    : summarizeReasons(verification, { t, dates });
  return (
    <RowContent
      id={id}
      registration={verification.seenVehicleRegNo}
      verdict={verdict}
      details={joinDetails(passNo, isOfficialView ? checkpostName : load)}
      time={dates.formatTime(at)}
      note={note}
      noteColor={needsExplanation ? 'warning' : 'danger'}
    />
  );
});

export function PendingCheckRow({ item }: { item: DisplayedItem<VerificationValues> }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeOrDate } = useDateFormatter();
  const isWaiting = item.status !== 'sent' && !isActionRequired(item);
  return (
    <RowContent
      id={item.id}
      registration={normalizeCode(item.payload.seenVehicleRegNo)}
      verdict="Pending"
      details={normalizeCode(item.payload.passNo)}
      time={formatTimeOrDate(item.createdAt)}
      note={t(isWaiting ? 'etp.pendingHint' : `outbox.status.${item.status}`)}
      noteColor={item.status === 'refused' ? 'danger' : 'warning'}
    />
  );
}
