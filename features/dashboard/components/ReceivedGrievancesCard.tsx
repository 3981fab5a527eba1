import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { TextButton } from '@/components/forms/TextButton';
import { Card, CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { DailyCount } from '@/services/api/generated';
import { spacing } from '@/theme/dimensions';
import { joinDetails } from '@/utils/text';
import { openList, type OfficeFilter } from '../openList';
import { DailyBarChart } from './DailyBarChart';

export function ReceivedGrievancesCard({ days, office }: { days: DailyCount[]; office: OfficeFilter }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekdayDate } = useDateFormatter();
  const [selectedDate, setSelectedDate] = useState<string>();
  const [isListShown, setIsListShown] = useState(false);
  const total = days.reduce((sum, day) => sum + day.count, 0);
  const busiestDay = days.reduce((busiest, day) => (day.count >= busiest.count ? day : busiest));
  const selectedDay = days.find(({ date }) => date === selectedDate) ?? busiestDay;
  const listedDays = isListShown ? days.filter(({ count }) => count > 0).reverse() : [];

  const openReceivedList = (from?: string, to = from): void => openList('/grievances', { from, to, ...office });
  const describeCount = (count: number): string => t('dashboard.grievanceCount', { count });

  const heading = (
    <Text role="heading" aria-level={2} variant="titleSmall">
      {t('dashboard.grievancesReceived')}
    </Text>
  );
  if (busiestDay.count === 0) {
    return (
      <Card>
        <CardSection>
          {heading}
          <Text color="textTertiary">{t('dashboard.noneInDays', { dayCount: days.length })}</Text>
        </CardSection>
      </Card>
    );
  }
  return (
    <Card>
      <Column gap="none" style={styles.chart}>
        <Row gap="none" justify="space-between" isWrapping>
          <Column style={styles.heading}>{heading}</Column>
          <TextButton
            label={t('dashboard.totalInDays', { total, dayCount: days.length })}
            onPress={() => openReceivedList(days[0]?.date, days.at(-1)?.date)}
          />
        </Row>
        <DailyBarChart
          days={days}
          selectedDay={selectedDay}
          selectionLabel={joinDetails(formatDate(selectedDay.date), describeCount(selectedDay.count))}
          summary={t('dashboard.chartSummary', { total, peak: busiestDay.count, date: formatDate(busiestDay.date) })}
          onSelect={setSelectedDate}
          onOpenSelection={() => openReceivedList(selectedDay.date)}
        />
      </Column>
      <TextButton
        label={t(isListShown ? 'dashboard.hideDays' : 'dashboard.showDays')}
        onPress={() => setIsListShown(!isListShown)}
      />
      {listedDays.map(({ date, count }) => (
        <ListRow
          key={date}
          title={formatWeekdayDate(date)}
          subtitle={describeCount(count)}
          onPress={() => openReceivedList(date)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: spacing.xxs, paddingBottom: spacing.xs },
  heading: { maxWidth: '100%', paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
