import { useState, type ReactNode } from 'react';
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

const CHART_HEIGHT = 168;
// A shorter axis would get fractional ticks.
const MIN_AXIS_MAXIMUM = 4;

interface DailyBarChartProps {
  days: DailyCount[];
  selectedDate: string;
  /** Read by screen readers in place of the bars. */
  summary: string;
  onSelect(date: string): void;
}

export function DailyBarChart({ days, selectedDate, summary, onSelect }: DailyBarChartProps): ReactNode {
  const { colors } = useTheme();
  const { formatDate } = useDateFormatter();
  const [width, setWidth] = useState(0);
  const { fontFamily, fontSize } = getTextStyle('caption');
  const labelledDays = days.filter((_, index) => [0, Math.floor(days.length / 2), days.length - 1].includes(index));
  return (
    <View testID="daily-chart" style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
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
              fill={bar.xValue === selectedDate ? colors.primary : colors.chartBar}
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
      <Row aria-hidden justify="space-between" style={styles.dates}>
        {labelledDays.map(({ date }) => (
          <Text key={date} variant="caption" color="textTertiary">
            {formatDate(date)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: CHART_HEIGHT, justifyContent: 'flex-end' },
  // Matches the padding around the plot, and takes the space that the library keeps for its own labels.
  dates: { marginTop: -28, minHeight: 28, paddingLeft: 24, paddingRight: 14 },
});
