import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '@/components/display/Text';
import { useTheme } from '@/theme/ThemeContext';
import type { Box } from './labelLayout';
import type { Point, Projection, Size } from './projection';

const GRID_STEP = 40;
const INSET = 14;

interface PlotBackdropProps {
  size: Size;
  scaleBar: Projection['scaleBar'];
  /** Distance rings, one scale bar apart, surround this point. */
  origin: Point | undefined;
  /** Drawn above the grid. */
  children: ReactNode;
}

/** The corners of the north arrow and of the scale bar. */
export function listReservedBoxes({ height }: Size, { length }: Projection['scaleBar']): Box[] {
  return [
    { x: 0, y: 0, width: 36, height: 48 },
    { x: 0, y: height - 38, width: INSET + length, height: 38 },
  ];
}

function drawGrid({ width, height }: Size): string {
  const listOffsets = (length: number): number[] =>
    Array.from({ length: Math.floor(length / GRID_STEP) }, (_, index) => (index + 1) * GRID_STEP);
  return [
    ...listOffsets(width).map((x) => `M${x} 0v${height}`),
    ...listOffsets(height).map((y) => `M0 ${y}h${width}`),
  ].join('');
}

export function PlotBackdrop({ size, scaleBar, origin, children }: PlotBackdropProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Svg {...size} aria-hidden>
        <G fill="none" stroke={colors.chartBar}>
          <Path d={drawGrid(size)} strokeOpacity={0.12} />
          {origin &&
            [1, 2, 3].map((ring) => (
              <Circle
                key={ring}
                cx={origin.x}
                cy={origin.y}
                r={ring * scaleBar.length}
                strokeOpacity={0.4}
                strokeDasharray="3 4"
              />
            ))}
        </G>
        <Path d="M22 11l7 17-7-4-7 4Z" fill={colors.textSecondary} />
        <Path
          d={`M${INSET} ${size.height - INSET - 5}v5h${scaleBar.length}v-5`}
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={1.5}
        />
        {children}
      </Svg>
      <Text
        aria-hidden
        variant="caption"
        weight="bold"
        color="textSecondary"
        align="center"
        allowFontScaling={false}
        style={styles.north}
      >
        {t('location.north')}
      </Text>
      <Text aria-hidden variant="caption" color="textSecondary" allowFontScaling={false} style={styles.scale}>
        {t('location.kilometres', { distance: scaleBar.distanceKm })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  north: { position: 'absolute', left: 8, top: 29, width: 28 },
  scale: { position: 'absolute', left: INSET + 4, bottom: INSET + 3 },
});
