import { Children, type ReactNode } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeContext';
import { getTextStyle, type FontWeight, type TextVariant } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Takes the free width of a row. */
  isFlexible?: boolean;
}

export function Text({
  variant = 'bodyMedium',
  color = 'textPrimary',
  weight,
  align,
  isFlexible,
  numberOfLines,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const content = Children.toArray(props.children)
    .filter((child) => typeof child === 'string')
    .join('');
  const layoutStyle = isFlexible ? { flex: 1 } : { flexShrink: 1 };
  // Larger text gets more lines, so that truncation hides no more of it.
  const lineCountScale =
    props.allowFontScaling === false ? 1 : Math.min(PixelRatio.getFontScale(), props.maxFontSizeMultiplier ?? Infinity);
  return (
    <NativeText
      {...props}
      numberOfLines={numberOfLines && Math.round(numberOfLines * lineCountScale)}
      style={[getTextStyle(variant, content, weight), layoutStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}
