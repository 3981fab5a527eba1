import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.65 };

/** A `Pressable` that is a button by default and shows that it is pressed. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactNode {
  return <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} />;
}
