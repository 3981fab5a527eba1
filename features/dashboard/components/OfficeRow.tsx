import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import { Icon } from '@/components/display/Icon';
import { RowFrame } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { Column, Row } from '@/components/layout/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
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
  const figureStyle = useIsLargeText() ? styles.largeFigure : styles.figure;
  const barPercentage = maxValue > 0 ? (100 * (office[sortMeasure] ?? 0)) / maxValue : 0;
  return (
    <RowFrame onPress={onPress}>
      <Row>
        <Text variant="titleSmall" isFlexible>
          {office.name}
        </Text>
        <Icon icon={ArrowRightSLine} color="textTertiary" />
      </Row>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        <View style={{ flex: 1, width: `${barPercentage}%`, backgroundColor: colors.chartBar }} />
      </View>
      <Row justify="space-between" isWrapping>
        {MEASURES.map((measure) => (
          <Column key={measure} gap="none" style={figureStyle}>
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
  // Equal widths line the figures up from row to row.
  figure: { minWidth: '15%' },
  largeFigure: { minWidth: '45%' },
});
