import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';
import { SECOND_MS } from '@domain/time';
import { showToast } from '@/components/feedback/toast';
import { useHasPermission } from '@/features/auth/useProfile';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { api, type Notification } from '@/services/api/generated';
import { BREAKDOWN_APPEARANCES } from '../appearances';

const ALERT_DURATION_MS = 30 * SECOND_MS;
const VIBRATION_PATTERN_MS = [0, 400, 200, 400];

/**
 * Alerts an official, on any screen, to a report that arrived since the app started. It reads notifications and not
 * socket events, so that a report still alerts after a reconnection or a poll.
 */
export function useBreakdownAlerts(): void {
  const { t } = useTranslation();
  const isManager = useHasPermission('fleet.manage');
  const { data } = useCachedQuery(
    api.endpoints.listNotifications,
    isManager ? { module: 'fleet', isUnread: true } : skipToken,
  );
  const alertedUntil = useRef(useDateFormatter().getNow());
  const latestReport = data?.items.find(({ type }) => type === 'breakdownReported');

  const showAlert = useEffectEvent(({ createdAt, recordId, parameters }: Notification) => {
    if (createdAt <= alertedUntil.current) return;
    alertedUntil.current = createdAt;
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    showToast({
      ...BREAKDOWN_APPEARANCES.Reported,
      message: t('fleet.alert', { replace: parameters }),
      durationMs: ALERT_DURATION_MS,
      onPress: () => router.push(`/breakdowns/${recordId}`),
    });
  });
  useEffect(() => {
    if (latestReport) showAlert(latestReport);
  }, [latestReport]);
}
