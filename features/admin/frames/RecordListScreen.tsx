import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import FileUploadLine from 'react-native-remix-icon/src/icons/FileUploadLine';
import { OfflineBanner } from '@/components/feedback/Banner';
import { NoMatchesState } from '@/components/feedback/EmptyState';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { Button } from '@/components/forms/Button';
import { SearchField } from '@/components/forms/SearchField';
import { TextButton } from '@/components/forms/TextButton';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import type { CachedQuery } from '@/hooks/useCachedQuery';
import { RECORD_KINDS, type RecordKind } from '../recordKinds';

interface RecordListScreenProps<Item> {
  kind: RecordKind;
  /** A paged query, or a cached query of the whole list. */
  query: CachedQuery<Item[]>;
  renderItem(item: Item): ReactNode;
  getSectionTitle?(item: Item): string;
  searchField?: { value: string; onChange(value: string): void; label?: string };
  /** Filters or an explanation above the rows. */
  header?: ReactNode;
  /** Shown for an empty list while there is no search text. */
  emptyState?: ReactNode;
  canAdd?: boolean;
  /** Route parameters of the form for a new record. */
  newRecordParameters?: Record<string, string>;
}

export function RecordListScreen<Item extends { id: string }>({
  kind,
  searchField,
  header,
  emptyState,
  canAdd = true,
  newRecordParameters,
  ...listProps
}: RecordListScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { path, isImportable } = RECORD_KINDS[kind];
  const importButton = isImportable && (
    <TextButton
      icon={FileUploadLine}
      color="onHeader"
      label={t('admin.import')}
      onPress={() => router.push(`/admin/imports?kind=${kind}`)}
    />
  );
  return (
    <Screen
      header={
        <Header title={t(`admin.${kind}.title`)} action={importButton}>
          {searchField && <SearchField label={t('admin.search')} {...searchField} />}
        </Header>
      }
      footer={
        canAdd && (
          <Button
            icon={AddLine}
            label={t(`admin.${kind}.add`)}
            onPress={() => router.push({ pathname: `${path}/new`, params: newRecordParameters })}
          />
        )
      }
    >
      <PagedList
        {...listProps}
        header={
          <>
            <OfflineBanner />
            {header}
            <LastUpdated query={listProps.query} />
          </>
        }
        emptyState={emptyState && !searchField?.value ? emptyState : <NoMatchesState />}
      />
    </Screen>
  );
}
