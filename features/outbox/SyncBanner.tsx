import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/forms/Button';
import { translateError } from '@/i18n/errorMessages';
import { isActionRequired } from './outboxSlice';
import { SYNC_APPEARANCES } from './SyncChip';
import type { DisplayedItem } from './types';

/** Heads the detail screen of a record that is still in the outbox. */
export function SyncBanner({ item }: { item: DisplayedItem }): ReactNode {
  const { t } = useTranslation();
  const needsAction = isActionRequired(item);
  return (
    <Banner
      {...SYNC_APPEARANCES[item.status]}
      title={t(needsAction ? `outbox.status.${item.status}` : 'outbox.savedTitle')}
      message={needsAction && item.lastError ? translateError(t, item.lastError) : t('outbox.savedMessage')}
    >
      {needsAction && (
        <Button variant="outline" isCompact label={t('outbox.open')} onPress={() => router.navigate('/outbox')} />
      )}
    </Banner>
  );
}
