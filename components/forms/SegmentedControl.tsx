import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ColorName } from '@/theme/colors';
import { controlHeight, MAX_HEADER_FONT_SCALE, radius, spacing } from '@/theme/dimensions';
import { createStyleHook, useTheme } from '@/theme/ThemeContext';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import type { Option } from './NativePicker';
import { Touchable } from './Touchable';

const PALETTES = {
  surface: { track: 'surfaceMuted', text: 'textSecondary', selected: 'primary', selectedText: 'onPrimary' },
  header: { track: 'headerControl', text: 'onHeader', selected: 'onHeader', selectedText: 'header' },
} satisfies Record<string, Record<string, ColorName>>;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  background?: keyof typeof PALETTES;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  background = 'surface',
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const palette = PALETTES[background];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isLargeText && styles.wrappingTrack, { backgroundColor: colors[palette.track] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? palette.selectedText : palette.text;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors[palette.selected] }]}>
              {option.icon && <Icon icon={option.icon} color={color} isInline />}
              <Text
                variant="label"
                color={color}
                align="center"
                maxFontSizeMultiplier={background === 'header' ? MAX_HEADER_FONT_SCALE : undefined}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radius.control },
  wrappingTrack: { flexWrap: 'wrap' },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: controlHeight.segment + spacing.sm,
    minHeight: controlHeight.segment,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.filterChip,
  },
}));
