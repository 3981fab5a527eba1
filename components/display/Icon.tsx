import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import type { SvgProps } from 'react-native-svg';
import type { ColorName } from '@/theme/colors';
import { iconSize, type IconSize } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';

export type IconComponent = ComponentType<SvgProps>;

interface IconProps {
  icon: IconComponent;
  size?: IconSize;
  color?: ColorName;
}

/** Decorative: the text or the control beside it carries the label. */
export function Icon({ icon: Glyph, size = 'control', color = 'textSecondary' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph width={iconSize[size]} height={iconSize[size]} fill={colors[color]} />
    </View>
  );
}
