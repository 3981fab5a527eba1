import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/display/Icon';
import { IconBadge } from '@/components/display/IconBadge';
import { Text } from '@/components/display/Text';
import { Touchable } from '@/components/forms/Touchable';
import type { MapLandmark, MapMarker } from '@/services/device/types';
import { borderWidth, MIN_TOUCH_TARGET, radius, spacing } from '@/theme/dimensions';
import { createStyleHook, useTheme } from '@/theme/ThemeContext';
import type { LabelBox } from './labelLayout';
import type { Size } from './projection';

const MARKER_HEIGHT = 38;
const LANDMARK_HEIGHT = 22;
// The layout runs before any text is measured, so it uses a generous mean width of a caption character.
const CHARACTER_WIDTH = 7;
const MAX_LANDMARK_NAME_WIDTH = 124;

export function estimateMarkerSize({ title, caption }: MapMarker): Size {
  const textWidth = CHARACTER_WIDTH * Math.max(title.length, caption.length);
  return { height: MARKER_HEIGHT, width: MARKER_HEIGHT + textWidth + spacing.lg };
}

export function estimateLandmarkSize({ name }: MapLandmark): Size {
  const nameWidth = Math.min(CHARACTER_WIDTH * name.length + spacing.sm, MAX_LANDMARK_NAME_WIDTH);
  return { height: LANDMARK_HEIGHT, width: LANDMARK_HEIGHT + nameWidth };
}

/** A text that is wider than estimated is truncated, so a label never leaves its box. */
function getBoxStyle({ x, y, width, height, direction }: LabelBox): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height, flexDirection: direction, alignItems: 'center' };
}

/** The text keeps its size, because the list or the card beside the plot repeats it. */
export function MarkerLabel({ marker, box }: { marker: MapMarker; box: LabelBox }): ReactNode {
  const { title, caption, icon, tone, isStale, onPress } = marker;
  const { colors } = useTheme();
  const styles = useStyles();
  const style = getBoxStyle({ ...box, y: box.iconCentre.y - MIN_TOUCH_TARGET / 2, height: MIN_TOUCH_TARGET });
  const isReversed = box.direction === 'row-reverse';
  const content = (
    <View style={[styles.marker, isStale && styles.stale, { flexDirection: box.direction, borderColor: colors[tone] }]}>
      <IconBadge icon={icon} tone={tone} size="marker" isSolid={!isStale} />
      <View style={[styles.markerText, isReversed ? styles.textBeforeIcon : styles.textAfterIcon]}>
        <Text variant="caption" weight="bold" allowFontScaling={false} numberOfLines={1}>
          {title}
        </Text>
        <Text
          variant="caption"
          weight="medium"
          color={tone}
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.caption}
        >
          {caption}
        </Text>
      </View>
    </View>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

export function LandmarkLabel({ landmark, box }: { landmark: MapLandmark; box: LabelBox }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[getBoxStyle(box), styles.landmark]}>
      <View style={styles.landmarkIcon}>
        <Icon icon={landmark.icon} size="chip" />
      </View>
      {box.width > LANDMARK_HEIGHT && (
        <Text
          variant="caption"
          weight="medium"
          color="textSecondary"
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.landmarkName}
        >
          {landmark.name}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  marker: {
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    height: MARKER_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderWidth: borderWidth.emphasis,
    borderRadius: MARKER_HEIGHT / 2,
    backgroundColor: colors.surface,
  },
  stale: { borderStyle: 'dashed' },
  markerText: { flexShrink: 1 },
  textAfterIcon: { paddingRight: 6 },
  textBeforeIcon: { paddingLeft: spacing.sm },
  caption: { marginTop: -spacing.xxs },
  landmark: { gap: spacing.xxs, pointerEvents: 'none' },
  landmarkIcon: {
    width: LANDMARK_HEIGHT,
    height: LANDMARK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidth.default,
    borderRadius: radius.statusChip,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  // Opaque, so that no ring or line crosses the text.
  landmarkName: { maxWidth: '100%', paddingHorizontal: spacing.xxs, backgroundColor: colors.plotBackground },
}));
