import type { TFunction } from 'i18next';
import { isActionRequired } from './outboxSlice';
import type { DisplayedItem } from './types';

/** Says what happens next to an outbox item. */
export function getSyncHint(item: DisplayedItem, t: TFunction): string {
  if (item.status === 'sent') return t('outbox.delivered');
  return t(isActionRequired(item) ? 'outbox.needsAction' : 'outbox.automatic');
}
