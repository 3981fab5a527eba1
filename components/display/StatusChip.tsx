import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getContainerColor, type Tone } from '@/theme/colors';
import { controlHeight, radius, spacing } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';
import { Row } from '../layout/Stack';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface Appearance {
  icon: IconComponent;
  tone: Tone;
}

/** A status is always a word, an icon and a colour. */
export function StatusChip({ label, icon, tone }: Appearance & { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[getContainerColor(tone)] }]}>
      <Icon icon={icon} size="chip" color={tone} isInline />
      <Text variant="caption" weight="semibold" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: controlHeight.statusChip,
    maxWidth: '100%',
    paddingLeft: 6,
    paddingRight: spacing.sm,
    borderRadius: radius.statusChip,
  },
});
