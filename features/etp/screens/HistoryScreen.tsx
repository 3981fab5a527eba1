import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Calendar2Line from 'react-native-remix-icon/src/icons/Calendar2Line';
import { OfflineBanner } from '@/components/feedback/Banner';
import { EmptyState, NoMatchesState } from '@/components/feedback/EmptyState';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { SearchField } from '@/components/forms/SearchField';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { useHasPermission, useProfile } from '@/features/auth/useProfile';
import { useScopeName } from '@/features/auth/useScopeName';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { VerdictFilter, VerificationView } from '@/services/api/generated';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/dimensions';
import { HISTORY_APPEARANCE, MODULE_APPEARANCE, type DisplayedVerdict } from '../appearances';
import { NoCheckpostState } from '../components/NoCheckpostState';
import { PeriodMenu, type Period } from '../components/PeriodMenu';
import { VerdictTotals } from '../components/VerdictTotals';
import { PendingCheckRow, VerificationRow } from '../components/VerificationRow';
import { useDayTitle } from '../useDayTitle';
import { useVerificationHistory, type HistoryFilter } from '../useVerificationHistory';

const RECORDED_VERDICTS: DisplayedVerdict[] = ['Verified', 'Flagged', 'NotFound'];

/** Home and the dashboard open the list with these filters. */
type ListParameters = {
  view?: VerificationView;
  from?: string;
  to?: string;
  verdict?: VerdictFilter;
  officeId?: string;
  officeName?: string;
};

function listSelectedVerdicts(verdict: HistoryFilter['verdict']): DisplayedVerdict[] {
  if (verdict === 'Invalid') return ['Flagged', 'NotFound'];
  return verdict ? [verdict] : [];
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { checkpostName } = useProfile();
  const { DatePicker } = useServices().device;
  const scopeName = useScopeName();
  const today = useDateFormatter().getToday();
  const defaultView = useHasPermission('etp.review') ? 'scope' : 'checkpost';
  const { view = defaultView, officeId, officeName, ...parameters } = useLocalSearchParams<ListParameters>();
  const [period, setPeriod] = useState<Period>({ from: parameters.from ?? today, to: parameters.to ?? today });
  const [verdict, setVerdict] = useState<HistoryFilter['verdict']>(parameters.verdict);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const { verifications, pendingItems, counts } = useVerificationHistory({
    view,
    officeId,
    ...period,
    verdict,
    search,
  });
  const getDayTitle = useDayTitle();
  const isOfficialView = view === 'scope';
  const isSingleDay = period.from !== undefined && period.from === period.to;

  function selectDay(date: string): void {
    setIsPickerOpen(false);
    setPeriod({ from: date, to: date });
  }

  function renderEmptyState(): ReactNode {
    if (!isOfficialView && !checkpostName) return <NoCheckpostState />;
    if (!search && !verdict) {
      return (
        <EmptyState
          {...HISTORY_APPEARANCE}
          title={t('etp.history.emptyTitle')}
          message={t('etp.history.emptyMessage')}
        />
      );
    }
    return (
      <NoMatchesState>
        {search && period.from ? (
          <Button variant="outline" isCompact label={t('etp.history.searchAllDates')} onPress={() => setPeriod({})} />
        ) : null}
      </NoMatchesState>
    );
  }

  const header = (
    <Header
      title={t('etp.history.title')}
      subtitle={isOfficialView ? (officeName ?? scopeName) : (checkpostName ?? undefined)}
      action={
        <IconButton
          icon={Calendar2Line}
          label={t('etp.history.chooseDay')}
          color="onHeader"
          onPress={() => setIsPickerOpen(true)}
        />
      }
    >
      <SearchField label={t('etp.history.search')} value={searchText} onChange={setSearchText} />
    </Header>
  );
  const listHeader = (
    <>
      <OfflineBanner />
      <VerdictTotals
        verdicts={isOfficialView ? RECORDED_VERDICTS : [...RECORDED_VERDICTS, 'Pending']}
        counts={counts}
        selectedVerdicts={listSelectedVerdicts(verdict)}
        onToggle={(toggledVerdict) => setVerdict(toggledVerdict === verdict ? undefined : toggledVerdict)}
      />
      <Row gap="none" justify="space-between" isWrapping style={styles.periodRow}>
        <Row style={styles.lastUpdated}>
          <LastUpdated query={verifications} />
        </Row>
        <PeriodMenu period={period} onChange={setPeriod} />
      </Row>
    </>
  );
  const verifyButton = (
    <Button icon={MODULE_APPEARANCE.icon} label={t('etp.history.verify')} onPress={() => router.dismissTo('/etp')} />
  );
  return (
    <Screen header={header} footer={!isOfficialView && checkpostName !== null && verifyButton}>
      <PagedList
        query={verifications}
        header={listHeader}
        getSectionTitle={isSingleDay ? undefined : getDayTitle}
        queuedItems={pendingItems}
        renderQueuedItem={(item) => <PendingCheckRow item={item} />}
        renderItem={(verification) => <VerificationRow verification={verification} isOfficialView={isOfficialView} />}
        emptyState={renderEmptyState()}
      />
      {isPickerOpen && (
        <DatePicker
          label={t('etp.history.chooseDay')}
          date={period.from ?? today}
          maxDate={today}
          onSelect={selectDay}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  periodRow: { marginVertical: -spacing.sm },
  lastUpdated: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
