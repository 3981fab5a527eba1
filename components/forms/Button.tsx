import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '@/theme/colors';
import { borderWidth, controlHeight, radius, spacing } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';
import { Icon, type IconComponent } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconComponent;
  variant?: 'solid' | 'outline';
  tone?: Tone;
  /** For a button inside a card. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'solid',
  tone = 'primary',
  isCompact = false,
  isBusy = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const solidContentColor: ColorName = tone === 'primary' ? 'onPrimary' : 'onSolid';
  const contentColor = variant === 'solid' ? solidContentColor : tone;
  const appearance = {
    minHeight: isCompact ? controlHeight.buttonCompact : controlHeight.button,
    borderColor: colors[tone],
    backgroundColor: colors[variant === 'solid' ? tone : 'surface'],
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.button, appearance]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      ) : (
        icon && <Icon icon={icon} color={contentColor} isInline />
      )}
      <Text variant={isCompact ? 'titleSmall' : 'titleMedium'} color={contentColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row align="stretch" isWrapping>
      {Children.toArray(children).map((button, index) => (
        <View key={index} style={styles.cell}>
          {button}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: borderWidth.default,
    borderRadius: radius.control,
  },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
