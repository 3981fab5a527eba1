import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getContainerColor, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeContext';
import { getInitials } from '@/utils/text';
import { Text } from './Text';

const SIZES = {
  small: { edge: 28, variant: 'caption' },
  medium: { edge: 40, variant: 'titleSmall' },
  large: { edge: 56, variant: 'titleLarge' },
} as const;

export function Avatar({
  name,
  tone = 'primary',
  size = 'medium',
}: {
  name: string;
  tone?: Tone;
  size?: keyof typeof SIZES;
}): ReactNode {
  const { colors } = useTheme();
  const { edge, variant } = SIZES[size];
  const backgroundColor = colors[getContainerColor(tone)];
  return (
    <View
      aria-hidden
      style={{
        width: edge,
        height: edge,
        borderRadius: edge / 2,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text variant={variant} weight="semibold" color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
