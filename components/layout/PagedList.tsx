import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { layout, spacing } from '@/theme/dimensions';
import { QueryPlaceholder } from '../feedback/QueryView';
import { Spinner } from '../feedback/Spinner';
import { TextButton } from '../forms/TextButton';
import { CardSlice } from './Card';
import { Section } from './Section';
import { Column } from './Stack';
import { usePullToRefresh } from './usePullToRefresh';

interface Identified {
  id: string;
}

interface PagedListProps<Item, QueuedItem> {
  /** A paged query, a cached query of an array, or local data. */
  query: Pick<PagedQuery<Item>, 'data'> & Partial<PagedQuery<Item>>;
  /** Return a memoized component, so that a change to one item renders one row. */
  renderItem(item: Item): ReactNode;
  /** Outbox items, shown before the fetched ones. */
  queuedItems?: QueuedItem[];
  renderQueuedItem?(item: QueuedItem): ReactNode;
  getSectionTitle?(item: Item): string;
  /** `rows` share one card. With `cards`, `renderItem` draws its own. */
  variant?: 'rows' | 'cards';
  header?: ReactNode;
  emptyState: ReactNode;
}

interface Entry extends Identified {
  sectionTitle?: string;
  render(): ReactNode;
}

function ListFooter({ query }: { query: Partial<PagedQuery<unknown>> }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasMore) return null;
  return (
    <Column align="center" style={styles.footer}>
      {query.loadMoreError ? (
        <TextButton label={t('states.loadMoreFailed')} onPress={() => query.loadMore?.()} />
      ) : (
        <Spinner />
      )}
    </Column>
  );
}

/** A virtualized list with pull to refresh, paging, and its loading, error and empty states. */
export function PagedList<Item extends Identified, QueuedItem extends Identified = never>({
  query,
  renderItem,
  queuedItems = [],
  renderQueuedItem,
  getSectionTitle,
  variant = 'rows',
  header,
  emptyState,
}: PagedListProps<Item, QueuedItem>): ReactNode {
  const entries: Entry[] = [
    ...queuedItems.map((item) => ({ id: item.id, render: () => renderQueuedItem?.(item) })),
    ...(query.data ?? []).map((item) => ({
      id: item.id,
      sectionTitle: getSectionTitle?.(item),
      render: () => renderItem(item),
    })),
  ];

  // Without the placeholder, the queued rows would look like the whole list.
  const isQueuedOnly = queuedItems.length > 0 && !query.data;

  function renderEntry({ item: { sectionTitle, render }, index }: { item: Entry; index: number }): ReactElement {
    const isFirst = index === 0 || entries[index - 1]?.sectionTitle !== sectionTitle;
    const isLast = index === entries.length - 1 || entries[index + 1]?.sectionTitle !== sectionTitle;
    return (
      <Column gap="sm" style={(isLast || variant === 'cards') && styles.spaced}>
        {isFirst && sectionTitle ? <Section title={sectionTitle} /> : null}
        {variant === 'cards' ? (
          render()
        ) : (
          <CardSlice isFirst={isFirst} isLast={isLast}>
            {render()}
          </CardSlice>
        )}
      </Column>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={renderEntry}
      ListHeaderComponent={
        header ? (
          <Column gap="sm" style={entries[0]?.sectionTitle ? styles.spaced : styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={<View>{query.data ? emptyState : <QueryPlaceholder query={query} />}</View>}
      ListFooterComponent={isQueuedOnly ? <QueryPlaceholder query={query} /> : <ListFooter query={query} />}
      onEndReached={query.loadMore}
      refreshControl={usePullToRefresh(query.refetch)}
      // The default keeps the scroll position on the old first row, which hides a new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.screenPadding, paddingTop: layout.screenPadding },
  header: { paddingBottom: spacing.sm },
  spaced: { paddingBottom: spacing.md },
  footer: { paddingBottom: spacing.lg },
});
