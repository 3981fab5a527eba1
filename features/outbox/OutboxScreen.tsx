import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CheckDoubleLine from 'react-native-remix-icon/src/icons/CheckDoubleLine';
import RefreshLine from 'react-native-remix-icon/src/icons/RefreshLine';
import ShieldCheckLine from 'react-native-remix-icon/src/icons/ShieldCheckLine';
import { IconText } from '@/components/display/IconText';
import { OfflineBanner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { showErrorToast } from '@/components/feedback/toast';
import { Button } from '@/components/forms/Button';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { selectIsOnline } from '@/store/connectionSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { MAX_HEADER_FONT_SCALE } from '@/theme/dimensions';
import { OutboxCard } from './OutboxCard';
import { isActionRequired, retryRequested, selectListedItems, selectOwnItems } from './outboxSlice';
import { photoKind } from './photoKind';
import { getSyncHint } from './syncHint';
import type { DisplayedItem } from './types';
import { useOutboxKinds } from './useOutboxKinds';

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const kinds = useOutboxKinds();
  const isOnline = useAppSelector(selectIsOnline);
  const allItems = useAppSelector(selectOwnItems);
  const items = useAppSelector(selectListedItems);

  function renderItem(item: DisplayedItem): ReactNode {
    const kind = kinds.get(item.kind);
    const photoCount = allItems.filter(
      (candidate) => candidate.parentId === item.id && candidate.kind === photoKind.name,
    ).length;
    return kind && <OutboxCard key={item.id} item={item} kind={kind} photoCount={photoCount} />;
  }

  function retryItems(): void {
    if (isOnline) dispatch(retryRequested());
    else showErrorToast({ code: 'CONNECTION_REQUIRED' });
  }

  const footer = items.some((item) => item.status !== 'refused') && (
    <>
      <Row justify="center">
        <IconText icon={ShieldCheckLine} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {t('outbox.keptNotice')}
        </IconText>
      </Row>
      <Button icon={RefreshLine} label={t('outbox.retryNow')} onPress={retryItems} />
    </>
  );
  return (
    <Screen
      header={
        <Header
          title={t('outbox.title')}
          subtitle={items.length > 0 ? t('outbox.itemCount', { count: items.length }) : undefined}
        />
      }
      footer={footer}
    >
      <PagedList
        variant="cards"
        query={{ data: [...items.filter(isActionRequired), ...items.filter((item) => !isActionRequired(item))] }}
        header={!isOnline && <OfflineBanner message={t('outbox.offlineMessage')} />}
        getSectionTitle={(item) => getSyncHint(item, t)}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon={CheckDoubleLine}
            tone="success"
            title={t('outbox.emptyTitle')}
            message={t('outbox.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
