import type { ReactNode } from 'react';
import { View } from 'react-native';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Touchable } from '@/components/forms/Touchable';
import { Row } from '@/components/layout/Stack';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';

interface ChartCalloutProps {
  label: string;
  /** The position of the described bar, from 0 for the first to 1 for the last. */
  position: number;
  onPress(): void;
}

/** Dividing the free width in the ratio of `position` keeps the callout over its bar and inside the row. */
export function ChartCallout({ label, position, onPress }: ChartCalloutProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="none">
      <View style={{ flexGrow: position }} />
      <Touchable onPress={onPress} style={styles.target}>
        <Row gap="none" style={styles.callout}>
          <Text variant="caption" weight="semibold" color="onPrimary">
            {label}
          </Text>
          <Icon icon={ArrowRightSLine} size="inline" isInline color="onPrimary" />
        </Row>
      </Touchable>
      <View style={{ flexGrow: 1 - position }} />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { flexShrink: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  callout: {
    padding: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radius.statusChip,
    backgroundColor: colors.primary,
  },
}));
