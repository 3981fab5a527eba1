import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/feedback/toast';
import { useAppSelector } from '@/store/hooks';
import type { Delivery } from './outboxSlice';
import { useOutboxKinds } from './useOutboxKinds';

/** Confirms each delivery on whatever screen is open. */
export function useDeliveryToasts(): void {
  const { t } = useTranslation();
  const kinds = useOutboxKinds();
  const latestDelivery = useAppSelector((state) =>
    state.outbox.recentDeliveries.findLast(({ item }) => kinds.get(item.kind)?.describeResult),
  );

  const showDelivery = useEffectEvent(({ item, result }: Delivery) => {
    const toast = kinds.get(item.kind)?.describeResult?.(result, t);
    if (toast) showToast({ ...toast, onPress: () => toast.href && router.navigate(toast.href) });
  });
  useEffect(() => {
    if (latestDelivery) showDelivery(latestDelivery);
  }, [latestDelivery]);
}
