import type { ComponentType, ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import type { SvgProps } from 'react-native-svg';
import type { ColorName } from '@/theme/colors';
import { iconSize, type IconSize } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';

// An icon that grew as much as its text would take the width that the text needs.
const MAX_ICON_SCALE = 1.5;

export type IconComponent = ComponentType<SvgProps>;

interface IconProps {
  icon: IconComponent;
  size?: IconSize;
  color?: ColorName;
  /** The icon is part of a line of text, so it grows with the phone's text size. */
  isInline?: boolean;
}

/** Decorative: the text or the control beside it carries the label. */
export function Icon({ icon: Glyph, size = 'control', color = 'textSecondary', isInline }: IconProps): ReactNode {
  const { colors } = useTheme();
  const edge = iconSize[size] * (isInline ? Math.min(PixelRatio.getFontScale(), MAX_ICON_SCALE) : 1);
  return (
    <View aria-hidden>
      <Glyph width={edge} height={edge} fill={colors[color]} />
    </View>
  );
}
