import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { borderWidth, controlHeight, layout, MIN_TOUCH_TARGET, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { formatCount } from '@/utils/text';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import type { Option } from './NativePicker';
import { Touchable } from './Touchable';

const TARGET_PADDING = (MIN_TOUCH_TARGET - controlHeight.filterChip) / 2;

interface FilterChipsProps<Value extends string> {
  label: string;
  options: (Option<Value> & { count?: number })[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A single choice that scrolls sideways to the edges of the screen. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const group = useRef<View>(null);
  const selectedChip = useRef<View>(null);
  const windowWidth = useWindowDimensions().width;

  // A link can open the screen with a choice beyond the right edge, and counts that load later move it further.
  function revealSelectedChip(): void {
    if (!group.current) return;
    selectedChip.current?.measureLayout(group.current, (x, _y, width) => {
      const overflowWidth = x + width + layout.screenPadding - windowWidth;
      if (overflowWidth > 0) scrollView.current?.scrollTo({ x: overflowWidth, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      onContentSizeChange={revealSelectedChip}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View ref={group} role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'onPrimary' : 'textSecondary';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View
                ref={isSelected ? selectedChip : undefined}
                style={[styles.chip, isSelected && styles.selectedChip]}
              >
                {option.icon && <Icon icon={option.icon} size="inline" color={color} isInline />}
                <Text weight={isSelected ? 'semibold' : 'medium'} color={color}>
                  {option.label}
                </Text>
                {option.count ? (
                  <Text weight="semibold" color={color}>
                    {formatCount(option.count)}
                  </Text>
                ) : null}
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  scroller: { flexGrow: 0, marginHorizontal: -layout.screenPadding, marginVertical: -TARGET_PADDING },
  group: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: layout.screenPadding },
  target: { paddingVertical: TARGET_PADDING },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: controlHeight.filterChip,
    paddingHorizontal: spacing.md,
    borderWidth: borderWidth.default,
    borderRadius: radius.filterChip,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
