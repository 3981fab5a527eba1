import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StatusChip, type Appearance } from '@/components/display/StatusChip';
import { Touchable } from '@/components/forms/Touchable';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/dimensions';

export function CountChip({ onPress, ...chip }: Appearance & { label: string; onPress(): void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <StatusChip {...chip} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, maxWidth: '100%', paddingRight: spacing.sm, justifyContent: 'center' },
});
