import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';

/** A tinted block for a comment, a remark or a group of details inside a card. */
export function Bubble({ color = 'surfaceMuted', children }: { color?: ColorName; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        gap: spacing.xxs,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radius.control,
        backgroundColor: colors[color],
      }}
    >
      {children}
    </View>
  );
}
