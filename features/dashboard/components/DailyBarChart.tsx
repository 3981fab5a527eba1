import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { Text } from '@/components/display/Text';
import { Row } from '@/components/layout/Stack';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { DailyCount } from '@/services/api/generated';
import { useTheme } from '@/theme/ThemeContext';
import { getTextStyle } from '@/theme/typography';
import { formatCount } from '@/utils/text';
import { ChartCallout } from './ChartCallout';

const CHART_HEIGHT = 168;
// A shorter axis would get fractional ticks.
const MIN_AXIS_MAXIMUM = 4;
// Three date labels share one line.
const MAX_LABEL_FONT_SCALE = 1.5;

interface DailyBarChartProps {
  days: DailyCount[];
  /** An element of `days`. */
  selectedDay: DailyCount;
  selectionLabel: string;
  /** Read by screen readers in place of the bars. */
  summary: string;
  onSelect(date: string): void;
  onOpenSelection(): void;
}

export function DailyBarChart({
  days,
  selectedDay,
  selectionLabel,
  summary,
  onSelect,
  onOpenSelection,
}: DailyBarChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPattern, getToday } = useDateFormatter();
  const [width, setWidth] = useState(0);
  const { fontFamily, fontSize } = getTextStyle('caption');
  const labelledDays = days.filter((_, index) => [0, Math.floor(days.length / 2), days.length - 1].includes(index));
  return (
    <View testID="daily-chart" style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View style={[styles.plotRow, styles.callout]}>
        <ChartCallout
          label={selectionLabel}
          position={days.indexOf(selectedDay) / (days.length - 1)}
          onPress={onOpenSelection}
        />
      </View>
      {width > 0 && (
        <BarChart
          data={days}
          xKey="date"
          yKey="count"
          width={width}
          height={CHART_HEIGHT}
          yDomain={{ min: 0, max: Math.max(MIN_AXIS_MAXIMUM, ...days.map(({ count }) => count)), nice: true }}
          yTickCount={3}
          barRadius={2}
          showXAxisLabels={false}
          formatYLabel={formatCount}
          accessibilityLabel={summary}
          interaction={{ onSelect: ({ x }) => onSelect(String(x)) }}
          selectionAnimation={false}
          tooltip={false}
          renderBar={({ bar, radius }) => (
            <Rect
              x={bar.x}
              y={bar.y}
              width={bar.width}
              height={bar.height}
              rx={radius}
              fill={bar.xValue === selectedDay.date ? colors.primary : colors.chartBar}
            />
          )}
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            grid: colors.divider,
            text: colors.textTertiary,
            mutedText: colors.textTertiary,
            typography: { fontFamily, axisLabelSize: fontSize },
          }}
        />
      )}
      {/* The library centres its first label on the first bar, which clips it. */}
      <Row aria-hidden justify="space-between" style={[styles.plotRow, styles.dates]}>
        {labelledDays.map(({ date }) => (
          <Text key={date} variant="caption" color="textTertiary" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {date === getToday() ? t('common.today') : formatPattern(date, 'd MMM')}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: CHART_HEIGHT + 36, justifyContent: 'space-between' },
  // These follow the library's padding around the plot, and take the space that it keeps above and below.
  plotRow: { paddingLeft: 24, paddingRight: 14 },
  callout: { zIndex: 1, marginBottom: -20 },
  dates: { marginTop: -28, minHeight: 28 },
});
