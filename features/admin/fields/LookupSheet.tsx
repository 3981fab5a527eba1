import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import { Avatar } from '@/components/display/Avatar';
import { Icon } from '@/components/display/Icon';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import { Button } from '@/components/forms/Button';
import { SearchSheet } from '@/components/forms/SearchSheet';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useListSearch } from '../frames/useListSearch';
import { RECORD_KINDS } from '../recordKinds';
import type { Lookup, LookupOption } from './lookups';

interface LookupSheetProps {
  title: string;
  lookup: Lookup;
  selectedId: string | undefined;
  excludedId?: string;
  /** Adds a button that selects no record. */
  clearLabel?: string;
  onSelect(option: LookupOption | undefined): void;
  onClose(): void;
}

export function LookupSheet(props: LookupSheetProps): ReactNode {
  const { title, lookup, selectedId, excludedId, clearLabel, onSelect, onClose } = props;
  const { t } = useTranslation();
  const { search, searchField } = useListSearch();
  const query = useCachedQuery(lookup.endpoint, { ...lookup.filter, search });
  const items = query.data?.items.map(lookup.toOption).filter(({ id }) => id !== excludedId);
  const isPerson = lookup.kind === 'users';

  function selectOption(option?: LookupOption): void {
    onSelect(option);
    onClose();
  }

  const renderOption = (option: LookupOption): ReactNode => (
    <ListRow
      key={option.id}
      title={option.name}
      subtitle={option.detail}
      leading={isPerson ? <Avatar name={option.name} /> : <IconBadge {...RECORD_KINDS[lookup.kind]} />}
      trailing={option.id === selectedId && <Icon icon={CheckLine} color="primary" />}
      onPress={() => selectOption(option)}
    />
  );
  return (
    <SearchSheet
      title={title}
      message={query.data?.nextCursor ? t('admin.lookup.partial') : undefined}
      searchLabel={t(isPerson ? 'common.searchPeople' : 'admin.search')}
      search={searchField.value}
      onSearchChange={searchField.onChange}
      query={{ ...query, data: items && { items } }}
      emptyMessage={t('admin.lookup.empty', { listTitle: t(`admin.${lookup.kind}.title`) })}
      renderItem={renderOption}
      footer={clearLabel && selectedId ? <Button variant="outline" label={clearLabel} onPress={selectOption} /> : null}
      onClose={onClose}
    />
  );
}
