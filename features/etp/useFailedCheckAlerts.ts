import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '@domain/time';
import { showToast } from '@/components/feedback/toast';
import type { Verification } from '@/services/api/generated';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { VERDICT_APPEARANCES } from './appearances';
import { verificationKind } from './outboxKinds';

const ALERT_DURATION_MS = 15 * SECOND_MS;

/**
 * Alerts the operator when an earlier check comes back Flagged or Not found, since its truck may still be there.
 * `displayedIds` are the checks whose verdict the screen itself shows.
 */
export function useFailedCheckAlerts(displayedIds: (string | undefined)[]): void {
  const { t } = useTranslation();
  const { haptics } = useServices().device;
  const failedCheck = useAppSelector(({ outbox }) =>
    outbox.recentDeliveries
      .filter(({ item }) => item.kind === verificationKind.name)
      .map(({ result }) => result as Verification)
      .findLast(({ verdict }) => verdict !== 'Verified'),
  );
  const checkAtMount = useRef(failedCheck);

  const showAlert = useEffectEvent(({ id, verdict, seenVehicleRegNo }: Verification) => {
    if (verdict === 'Verified' || displayedIds.includes(id)) return;
    haptics.playFeedback('error');
    showToast({
      ...VERDICT_APPEARANCES[verdict],
      message: t(`etp.notifications.pendingCheck${verdict}`, { seenVehicleRegNo }),
      durationMs: ALERT_DURATION_MS,
      onPress: () => router.push(`/verifications/${id}`),
    });
  });
  useEffect(() => {
    if (failedCheck && failedCheck !== checkAtMount.current) showAlert(failedCheck);
  }, [failedCheck]);
}
