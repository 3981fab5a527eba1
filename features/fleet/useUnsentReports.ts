import { useAppSelector } from '@/store/hooks';
import { selectOwnItems } from '../outbox/outboxSlice';
import type { DisplayedItem } from '../outbox/types';
import { breakdownKind } from './outboxKinds';

/** The user's reports that the server does not have, oldest first. Unlike `useQueuedItems`, it drops a delivered one. */
export function useUnsentReports(): DisplayedItem[] {
  return useAppSelector(selectOwnItems).filter(({ kind }) => kind === breakdownKind.name);
}
