import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent } from 'react-native';

/** Returns the window coordinate of the keyboard's top edge, or undefined while the keyboard is closed. */
export function useKeyboardTop(): number | undefined {
  // A component that mounts under an open keyboard gets no event for it.
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    function animateKeyboardTop(event: KeyboardEvent, top: number | undefined): void {
      Keyboard.scheduleLayoutAnimation(event);
      setKeyboardTop(top);
    }
    // Only iOS sends the `Will` events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', (event) => animateKeyboardTop(event, event.endCoordinates.screenY)),
      Keyboard.addListener('keyboardWillHide', (event) => animateKeyboardTop(event, undefined)),
      Keyboard.addListener('keyboardDidShow', (event) => setKeyboardTop(event.endCoordinates.screenY)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardTop(undefined)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // iOS reports 0 for a floating keyboard and with "Prefer Cross-Fade Transitions".
  return keyboardTop === 0 ? undefined : keyboardTop;
}
