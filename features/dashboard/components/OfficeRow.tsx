import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowFrame } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { Column, Row } from '@/components/layout/Stack';
import type { OfficeFigures } from '@/services/api/generated';
import { radius, spacing } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';
import { formatMeasure, MEASURES, type Measure } from '../figures';

interface OfficeRowProps {
  office: OfficeFigures;
  sortMeasure: Measure;
  /** The value of `sortMeasure` that fills the bar. */
  maxValue: number;
  onPress(): void;
}

export function OfficeRow({ office, sortMeasure, maxValue, onPress }: OfficeRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const barPercentage = maxValue > 0 ? (100 * (office[sortMeasure] ?? 0)) / maxValue : 0;
  return (
    <RowFrame onPress={onPress}>
      <Text variant="titleSmall">{office.name}</Text>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        <View style={{ flex: 1, width: `${barPercentage}%`, backgroundColor: colors.chartBar }} />
      </View>
      <Row justify="space-between" isWrapping>
        {MEASURES.map((measure) => (
          <Column key={measure} gap="none" style={styles.figure}>
            <Text variant="titleSmall" color={measure === sortMeasure ? 'primary' : 'textPrimary'}>
              {formatMeasure(office, measure)}
            </Text>
            <Text variant="caption" color={measure === sortMeasure ? 'primary' : 'textTertiary'}>
              {t(`dashboard.measures.${measure}.column`)}
            </Text>
          </Column>
        ))}
      </Row>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginVertical: spacing.xs, overflow: 'hidden', borderRadius: radius.round },
  // Equal widths line the figures up from row to row, and large text can still wrap.
  figure: { minWidth: '15%' },
});
