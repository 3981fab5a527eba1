import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Touchable } from '@/components/forms/Touchable';
import { Row } from '@/components/layout/Stack';
import { getContainerColor } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';
import { formatCount } from '@/utils/text';
import { VERDICT_APPEARANCES, type DisplayedVerdict } from '../appearances';

interface VerdictTotalsProps {
  verdicts: DisplayedVerdict[];
  counts: Partial<Record<DisplayedVerdict, number>>;
  selectedVerdicts: DisplayedVerdict[];
  onToggle(verdict: DisplayedVerdict): void;
}

/** Each total is also a filter. */
export function VerdictTotals({ verdicts, counts, selectedVerdicts, onToggle }: VerdictTotalsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row align="stretch" isWrapping>
      {verdicts.map((verdict) => {
        const { icon, tone } = VERDICT_APPEARANCES[verdict];
        const isSelected = selectedVerdicts.includes(verdict);
        const color = isSelected ? 'onSolid' : tone;
        return (
          <Touchable
            key={verdict}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onToggle(verdict)}
            style={[styles.tile, { backgroundColor: colors[isSelected ? tone : getContainerColor(tone)] }]}
          >
            <Row gap="xs" justify="space-between">
              <Text variant="headline" color={color}>
                {counts[verdict] === undefined ? '—' : formatCount(counts[verdict])}
              </Text>
              <Icon icon={icon} size="inline" color={color} />
            </Row>
            <Text variant="caption" weight="medium" color={isSelected ? 'onSolid' : 'textSecondary'}>
              {t(verdict === 'Pending' ? 'etp.history.pending' : `etp.verdicts.${verdict}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '20%', padding: spacing.sm, borderRadius: radius.control },
});
