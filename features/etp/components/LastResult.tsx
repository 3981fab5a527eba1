import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/display/Text';
import { Banner } from '@/components/feedback/Banner';
import { isActionRequired, selectOwnItems } from '@/features/outbox/outboxSlice';
import { SyncBanner } from '@/features/outbox/SyncBanner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Verification } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { VERDICT_APPEARANCES } from '../appearances';
import { summarizeReasons } from '../checks';
import { describeTruck } from '../outboxKinds';
import { useVerdictFeedback } from '../useVerdictFeedback';
import type { RecordedCheck } from '../useVerifyForm';

/** The truck that was just recorded: "Pending check" until the server's final verdict arrives. */
export function LastResult({ id, values }: RecordedCheck): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const queuedItem = useAppSelector(selectOwnItems).find((item) => item.id === id);
  const delivery = useAppSelector((state) => state.outbox.recentDeliveries.find(({ item }) => item.id === id));
  const verification = delivery?.result as Verification | undefined;
  useVerdictFeedback(verification);
  useAnnouncement(queuedItem && t('etp.recorded.Pending'));
  if (queuedItem && isActionRequired(queuedItem)) return <SyncBanner item={queuedItem} />;
  if (!queuedItem && !verification) return null;

  const verdict = verification?.verdict ?? 'Pending';
  const details = verification ? summarizeReasons(verification, { t, dates }) : t('etp.pendingHint');
  return (
    <Banner {...VERDICT_APPEARANCES[verdict]} title={t(`etp.recorded.${verdict}`)} message={describeTruck(values)}>
      {details ? (
        <Text variant="bodySmall" weight="medium" color={VERDICT_APPEARANCES[verdict].tone}>
          {details}
        </Text>
      ) : null}
    </Banner>
  );
}
