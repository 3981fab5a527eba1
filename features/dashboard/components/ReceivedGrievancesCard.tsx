import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { TextButton } from '@/components/forms/TextButton';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { DailyCount } from '@/services/api/generated';
import { layout, spacing } from '@/theme/dimensions';
import { formatCount } from '@/utils/text';
import { openList, type OfficeFilter } from '../openList';
import { DailyBarChart } from './DailyBarChart';

export function ReceivedGrievancesCard({ days, office }: { days: DailyCount[]; office: OfficeFilter }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekdayDate } = useDateFormatter();
  const [selectedDate, setSelectedDate] = useState<string>();
  const [isListShown, setIsListShown] = useState(false);
  const total = formatCount(days.reduce((sum, day) => sum + day.count, 0));
  const busiestDay = days.reduce((busiest, day) => (day.count >= busiest.count ? day : busiest));
  const selectedDay = days.find(({ date }) => date === selectedDate) ?? busiestDay;
  const listedDays = isListShown ? days.filter(({ count }) => count > 0).reverse() : [];

  const openReceived = (from?: string, to = from): void => openList('/grievances', { from, to, ...office });
  const describeCount = (count: number): string => t('dashboard.grievanceCount', { count });

  return (
    <Card>
      <Column gap="none">
        <Row gap="none" justify="space-between" isWrapping style={styles.heading}>
          <Text role="heading" aria-level={2} variant="titleSmall">
            {t('dashboard.grievancesReceived')}
          </Text>
          <TextButton
            label={t('dashboard.totalInDays', { total, dayCount: days.length })}
            onPress={() => openReceived(days[0]?.date, days.at(-1)?.date)}
          />
        </Row>
        <Column style={styles.chart}>
          <DailyBarChart
            days={days}
            selectedDate={selectedDay.date}
            summary={t('dashboard.chartSummary', { total, peak: busiestDay.count, date: formatDate(busiestDay.date) })}
            onSelect={setSelectedDate}
          />
        </Column>
        {busiestDay.count > 0 && (
          <Row gap="none" justify="space-between" isWrapping>
            <TextButton
              label={`${formatDate(selectedDay.date)}: ${describeCount(selectedDay.count)}`}
              onPress={() => openReceived(selectedDay.date)}
            />
            <TextButton
              label={t(isListShown ? 'dashboard.hideDays' : 'dashboard.showDays')}
              onPress={() => setIsListShown(!isListShown)}
            />
          </Row>
        )}
      </Column>
      {listedDays.map(({ date, count }) => (
        <ListRow
          key={date}
          title={formatWeekdayDate(date)}
          subtitle={describeCount(count)}
          onPress={() => openReceived(date)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: layout.rowPaddingHorizontal },
  chart: { paddingHorizontal: spacing.xs },
});
