import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/display/Icon';
import { IconBadge } from '@/components/display/IconBadge';
import { Text } from '@/components/display/Text';
import { Touchable } from '@/components/forms/Touchable';
import type { MapLandmark, MapMarker } from '@/services/device/types';
import { borderWidth, MIN_TOUCH_TARGET, radius, spacing } from '@/theme/dimensions';
import { createStyleHook, useTheme } from '@/theme/ThemeContext';
import type { Box } from './labelLayout';
import type { Size } from './projection';

const MARKER_HEIGHT = 38;
const LANDMARK_HEIGHT = 22;
// The layout runs before any text is measured, so it uses a generous mean width of a caption character.
const CHARACTER_WIDTH = 7;

function estimateSize(height: number, texts: string[]): Size {
  return { height, width: height + spacing.sm + CHARACTER_WIDTH * Math.max(...texts.map((text) => text.length)) };
}

export function estimateMarkerSize({ title, caption }: MapMarker): Size {
  return estimateSize(MARKER_HEIGHT, [title, caption]);
}

export function estimateLandmarkSize({ name }: MapLandmark): Size {
  return estimateSize(LANDMARK_HEIGHT, [name]);
}

/** The text keeps its size, because the list or the card beside the plot repeats it. */
export function MarkerLabel({ marker, box }: { marker: MapMarker; box: Box }): ReactNode {
  const { title, caption, icon, tone, isStale, onPress } = marker;
  const { colors } = useTheme();
  const styles = useStyles();
  const style = [styles.markerTarget, { left: box.x, top: box.y - (MIN_TOUCH_TARGET - MARKER_HEIGHT) / 2 }];
  const content = (
    <View style={[styles.marker, isStale && styles.stale, { borderColor: colors[tone] }]}>
      <IconBadge icon={icon} tone={tone} size="marker" isSolid={!isStale} />
      <View>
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

export function LandmarkLabel({ landmark, box }: { landmark: MapLandmark; box: Box }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.landmark, { left: box.x, top: box.y }]}>
      <View style={styles.landmarkIcon}>
        <Icon icon={landmark.icon} size="chip" />
      </View>
      <Text variant="caption" weight="medium" color="textSecondary" allowFontScaling={false} numberOfLines={1}>
        {landmark.name}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  markerTarget: { position: 'absolute', justifyContent: 'center', height: MIN_TOUCH_TARGET },
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: MARKER_HEIGHT,
    paddingLeft: spacing.xs,
    paddingRight: 10,
    borderWidth: borderWidth.emphasis,
    borderRadius: MARKER_HEIGHT / 2,
    backgroundColor: colors.surface,
  },
  stale: { borderStyle: 'dashed' },
  caption: { marginTop: -spacing.xxs },
  // Opaque, so that the line to a displaced label's anchor does not cross its text.
  landmark: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
    borderRadius: radius.statusChip,
    backgroundColor: colors.surface,
  },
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
}));
