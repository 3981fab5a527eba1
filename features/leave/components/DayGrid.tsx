import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { LeaveDay } from '@domain/leave';
import { Text } from '@/components/display/Text';
import { TextButton } from '@/components/forms/TextButton';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { getContainerColor, type Tone } from '@/theme/colors';
import { borderWidth, radius, spacing } from '@/theme/dimensions';
import { createStyleHook, useTheme } from '@/theme/ThemeContext';

const KIND_TONES: Record<LeaveDay['kind'], Tone> = { working: 'primary', holiday: 'warning', sunday: 'neutral' };
const MIN_CELL_WIDTH = 64;
const MAX_COLUMN_COUNT = 5;
const COLLAPSED_ROW_COUNT = 3;

function DayCell({ day: { date, kind, days } }: { day: LeaveDay }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatPattern } = useDateFormatter();
  const tone = KIND_TONES[kind];
  const isCounted = kind === 'working';
  const countLabel = days === 1 ? t('leave.dayCount', { count: 1 }) : t('leave.dayKinds.half');
  const backgroundColor = colors[getContainerColor(tone)];
  return (
    <View style={[styles.cell, { backgroundColor, borderColor: isCounted ? backgroundColor : colors[tone] }]}>
      <Text variant="caption" color="textSecondary">
        {formatPattern(date, 'EEE')}
      </Text>
      <Text
        variant="titleLarge"
        weight="bold"
        color={isCounted ? 'textPrimary' : tone}
        style={!isCounted && styles.struck}
      >
        {formatPattern(date, 'd')}
      </Text>
      <Text variant="caption" weight="semibold" color={tone}>
        {isCounted ? countLabel : t(`leave.dayKinds.${kind}`)}
      </Text>
    </View>
  );
}

/** One cell per date, which shows whether the date is counted. */
export function DayGrid({ leaveDays }: { leaveDays: LeaveDay[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(width / (MIN_CELL_WIDTH * fontScale)));
  const visibleDays = isExpanded ? leaveDays : leaveDays.slice(0, COLLAPSED_ROW_COUNT * columnCount);
  return (
    <>
      <View role="list" style={styles.grid}>
        {visibleDays.map((day) => (
          <View key={day.date} accessible role="listitem" style={[styles.slot, { width: `${100 / columnCount}%` }]}>
            <DayCell day={day} />
          </View>
        ))}
      </View>
      {visibleDays.length < leaveDays.length && (
        <TextButton
          label={t('leave.showAllDates', { dateCount: leaveDays.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  slot: { padding: spacing.xxs },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: borderWidth.default,
    borderStyle: 'dashed',
    borderRadius: radius.filterChip,
  },
  struck: { textDecorationLine: 'line-through' },
}));
