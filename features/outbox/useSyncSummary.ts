import { useTranslation } from 'react-i18next';
import CheckDoubleLine from 'react-native-remix-icon/src/icons/CheckDoubleLine';
import { useAppSelector } from '@/store/hooks';
import type { Destination } from '../modules/types';
import { isActionRequired, selectListedItems } from './outboxSlice';
import { SYNC_APPEARANCES } from './SyncChip';

/** The state of the user's outbox, as a row that opens it. */
export function useSyncSummary(): Destination & { itemCount: number } {
  const { t } = useTranslation();
  const items = useAppSelector(selectListedItems);
  const blockedCount = items.filter(isActionRequired).length;
  const row = { href: '/outbox', itemCount: items.length };
  if (blockedCount > 0) {
    return {
      ...row,
      ...SYNC_APPEARANCES.refused,
      title: t('outbox.blockedCount', { count: blockedCount }),
      subtitle: t('outbox.needsAction'),
    };
  }
  if (items.length > 0) {
    return {
      ...row,
      ...SYNC_APPEARANCES.queued,
      title: t('outbox.waitingCount', { count: items.length }),
      subtitle: t('outbox.automatic'),
    };
  }
  return {
    ...row,
    icon: CheckDoubleLine,
    tone: 'success',
    title: t('outbox.emptyTitle'),
    subtitle: t('outbox.nothingWaiting'),
  };
}
