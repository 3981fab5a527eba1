import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { DailyCount } from '@/services/api/generated';
import { useTheme } from '@/theme/ThemeContext';
import { getTextStyle } from '@/theme/typography';
import { formatCount } from '../figures';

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
  const { fontFamily, fontSize } = getTextStyle('caption', formatDate(selectedDate));
  return (
    <View style={{ height: CHART_HEIGHT }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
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
          formatXLabel={(date) => formatDate(String(date))}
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
    </View>
  );
}
