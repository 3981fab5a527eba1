import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { MAX_HEADER_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '@/theme/dimensions';
import { Icon, type IconComponent } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: IconComponent;
  color?: ColorName;
}

export function TextButton({ label, onPress, icon, color = 'primary' }: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      {icon && <Icon icon={icon} size="inline" color={color} isInline />}
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={color === 'onHeader' ? MAX_HEADER_FONT_SCALE : undefined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
  },
});
