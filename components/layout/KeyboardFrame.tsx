import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useKeyboardTop } from '@/hooks/useKeyboardTop';

interface KeyboardFrameProps extends Omit<ViewProps, 'onLayout'> {
  /** The safe-area padding inside the content, which the keyboard may cover. */
  bottomInset: number;
}

/**
 * Starts at the top of the window and keeps its content above the keyboard, since an edge-to-edge Android window is
 * not resized. `KeyboardAvoidingView` would keep a gap of the status bar's height on Android after the keyboard closes.
 */
export function KeyboardFrame({ bottomInset, style, ...props }: KeyboardFrameProps): ReactNode {
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  const paddingBottom = keyboardTop === undefined ? 0 : Math.max(0, height - keyboardTop - bottomInset);
  return (
    <View
      {...props}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    />
  );
}
