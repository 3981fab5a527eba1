import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/display/Text';
import { useTheme } from '@/theme/ThemeContext';
import { formatScore } from '../presentation';

const SIZES = {
  card: { edge: 78, strokeWidth: 8, variant: 'headline' },
  row: { edge: 46, strokeWidth: 4, variant: 'label' },
} as const;

export function ScoreRing({ score, size }: { score: number | null; size: keyof typeof SIZES }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { edge, strokeWidth, variant } = SIZES[size];
  const center = edge / 2;
  const circle = { cx: center, cy: center, r: (edge - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('inspections.noScoreLabel') : t('inspections.scoreValue', { score })}
      style={[styles.frame, { width: edge, height: edge }]}
    >
      <Svg width={edge} height={edge} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.primaryContainer} />
        {score ? (
          <Circle
            {...circle}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        ) : null}
      </Svg>
      <Text variant={variant} weight="bold" maxFontSizeMultiplier={1.3}>
        {formatScore(score)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
