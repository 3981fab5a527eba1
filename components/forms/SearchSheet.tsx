import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CachedQuery } from '@/hooks/useCachedQuery';
import { Text } from '../display/Text';
import { QueryView } from '../feedback/QueryView';
import { BottomSheet, type BottomSheetProps } from '../layout/BottomSheet';
import { Card } from '../layout/Card';
import { SearchField } from './SearchField';

interface SearchSheetProps<Item> extends BottomSheetProps {
  searchLabel: string;
  search: string;
  onSearchChange(search: string): void;
  query: CachedQuery<{ items: Item[] }>;
  /** Shown when there is no record although nothing is searched for. */
  emptyMessage?: string;
  /** Returns a row with a `key`. */
  renderItem(item: Item): ReactNode;
}

/** Chooses one record from a search on the server, for a set too large for a picker. */
export function SearchSheet<Item>({
  searchLabel,
  search,
  onSearchChange,
  query,
  emptyMessage,
  renderItem,
  children,
  ...sheetProps
}: SearchSheetProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps}>
      <SearchField hasOutline label={searchLabel} value={search} onChange={onSearchChange} />
      {children}
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <Card>{items.map(renderItem)}</Card>
          ) : (
            <Text color="textTertiary" align="center">
              {emptyMessage && search === '' ? emptyMessage : t('states.noMatchesTitle')}
            </Text>
          )
        }
      </QueryView>
    </BottomSheet>
  );
}
