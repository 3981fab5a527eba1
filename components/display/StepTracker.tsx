import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import { getContainerColor } from '@/theme/colors';
import { borderWidth, radius, spacing } from '@/theme/dimensions';
import { createStyleHook, useTheme } from '@/theme/ThemeContext';
import { Icon } from './Icon';
import type { Appearance } from './StatusChip';
import { Text } from './Text';

const MARKER_SIZE = 24;
// Five labels share one line, and the status chip repeats the current one at full size.
const MAX_FONT_SCALE = 1.05;
const NARROW_WINDOW_WIDTH = 360;

export interface Step extends Appearance {
  label: string;
  /** When the step was reached. */
  caption?: string;
}

function StepMarker({ step, position }: { step: Step; position: 'past' | 'current' | 'future' }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  if (position === 'future') return <View style={[styles.marker, styles.futureMarker]} />;
  const isCurrent = position === 'current';
  const halo = isCurrent && { boxShadow: `0 0 0 4px ${colors[getContainerColor(step.tone)]}` };
  return (
    <View style={[styles.marker, halo, { backgroundColor: colors[isCurrent ? step.tone : 'primary'] }]}>
      <Icon icon={isCurrent ? step.icon : CheckLine} size="chip" color="onSolid" />
    </View>
  );
}

export function StepTracker({ steps, currentIndex }: { steps: Step[]; currentIndex: number }): ReactNode {
  const styles = useStyles();
  const labelStyle = useWindowDimensions().width < NARROW_WINDOW_WIDTH && styles.narrowLabel;
  return (
    <View role="list" style={styles.tracker}>
      {steps.map((step, index) => {
        const isCurrent = index === currentIndex;
        return (
          <View key={step.label} role="listitem" accessible style={styles.step}>
            <View style={styles.track}>
              <View style={[styles.line, index <= currentIndex && styles.reachedLine, index === 0 && styles.hidden]} />
              <StepMarker step={step} position={isCurrent ? 'current' : index < currentIndex ? 'past' : 'future'} />
              <View
                style={[
                  styles.line,
                  index < currentIndex && styles.reachedLine,
                  index === steps.length - 1 && styles.hidden,
                ]}
              />
            </View>
            <Text
              variant="caption"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={labelStyle}
              weight={isCurrent ? 'semibold' : 'regular'}
              color={isCurrent ? step.tone : index < currentIndex ? 'textSecondary' : 'textTertiary'}
            >
              {step.label}
            </Text>
            {step.caption ? (
              <Text variant="caption" align="center" color="textTertiary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {step.caption}
              </Text>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tracker: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  step: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  track: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', marginBottom: 6 },
  line: { flex: 1, height: 2, backgroundColor: colors.divider },
  reachedLine: { backgroundColor: colors.primary },
  narrowLabel: { fontSize: 10.5 },
  hidden: { opacity: 0 },
  marker: {
    zIndex: 1,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  futureMarker: { borderWidth: borderWidth.emphasis, borderColor: colors.inputBorder },
}));
