import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/feedback/Banner';
import { EmptyState, NoMatchesState } from '@/components/feedback/EmptyState';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { Button } from '@/components/forms/Button';
import { SearchField } from '@/components/forms/SearchField';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { useScopeName } from '@/features/auth/useScopeName';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { api, type ReviewStatus } from '@/services/api/generated';
import { HISTORY_APPEARANCE, VERDICT_APPEARANCES } from '../appearances';
import { VerificationRow } from '../components/VerificationRow';
import { useDayTitle } from '../useDayTitle';

const REVIEW_STATUSES: ReviewStatus[] = ['Open', 'Closed'];

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const scopeName = useScopeName();
  const getDayTitle = useDayTitle();
  const [reviewStatus, setReviewStatus] = useState<ReviewStatus>('Open');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const entries = usePagedQuery(api.endpoints.listVerifications, { reviewStatus, search: search || undefined });
  // Later pages are patched rather than fetched again, so they can hold an entry that was closed since.
  const currentEntries = entries.data?.filter((entry) => entry.reviewStatus === reviewStatus);

  const header = (
    <Header title={t('etp.review.title')} subtitle={scopeName}>
      <SearchField label={t('etp.history.search')} value={searchText} onChange={setSearchText} />
    </Header>
  );
  const footer = (
    <Button
      variant="outline"
      icon={HISTORY_APPEARANCE.icon}
      label={t('etp.review.showAll')}
      onPress={() => router.push('/verifications')}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <PagedList
        query={{ ...entries, data: currentEntries }}
        header={
          <>
            <OfflineBanner />
            <SegmentedControl<ReviewStatus>
              label={t('etp.review.heading')}
              options={REVIEW_STATUSES.map((value) => ({ value, label: t(`etp.review.statuses.${value}`) }))}
              value={reviewStatus}
              onChange={setReviewStatus}
            />
            <LastUpdated query={entries} />
          </>
        }
        getSectionTitle={getDayTitle}
        renderItem={(verification) => <VerificationRow verification={verification} isOfficialView />}
        emptyState={
          search ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              {...VERDICT_APPEARANCES.Verified}
              title={t(`etp.review.emptyTitles.${reviewStatus}`)}
              message={t('etp.review.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
