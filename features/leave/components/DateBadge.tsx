import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/display/Text';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';

export const DATE_BADGE_WIDTH = 44;

/** Decorative: the row beside it states the date. Large text takes its space. */
export function DateBadge({ date }: { date: string }): ReactNode {
  const { formatPattern } = useDateFormatter();
  const styles = useStyles();
  if (useIsLargeText()) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="titleMedium" weight="bold" allowFontScaling={false}>
        {formatPattern(date, 'd')}
      </Text>
      <Text variant="caption" color="textTertiary" numberOfLines={1} allowFontScaling={false}>
        {formatPattern(date, 'MMM')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    width: DATE_BADGE_WIDTH,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.iconContainer,
    backgroundColor: colors.surfaceMuted,
  },
}));
