import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconBadge } from '@/components/display/IconBadge';
import type { Appearance } from '@/components/display/StatusChip';
import { Text } from '@/components/display/Text';
import { Touchable } from '@/components/forms/Touchable';
import { Column, Row } from '@/components/layout/Stack';
import { getContainerColor } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';
import { joinDetails } from '@/utils/text';

// Two tiles fit a 320 dp screen at the normal text size.
const MIN_TILE_WIDTH = 136;

interface FigureTileProps extends Appearance {
  value: string;
  unit: string;
  title: string;
  /** The period or the scope that `value` covers. */
  note: string;
  onPress(): void;
}

export function FigureTile({ icon, tone, value, unit, title, note, onPress }: FigureTileProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const appearance = { flexBasis: MIN_TILE_WIDTH * fontScale, backgroundColor: colors[getContainerColor(tone)] };
  return (
    <Touchable
      aria-label={joinDetails(title, note, `${value} ${unit}`.trim())}
      onPress={onPress}
      style={[styles.tile, appearance]}
    >
      <Row>
        <IconBadge icon={icon} tone={tone} size="tile" isSolid />
        <Row gap="xs" align="baseline" isWrapping isFlexible>
          <Text variant="headline">{value}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {unit}
          </Text>
        </Row>
      </Row>
      <Column gap="none">
        <Text variant="bodySmall" weight="medium" color="textSecondary">
          {title}
        </Text>
        <Text variant="caption" color="textTertiary">
          {note}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: spacing.sm, padding: spacing.md, borderRadius: radius.card },
});
