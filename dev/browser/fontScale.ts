import { Dimensions } from 'react-native';

let fontScale = 1;

// react-native-web always reports a `fontScale` of 1. This listener precedes those of `useWindowDimensions`.
Dimensions.addEventListener('change', (dimensions) => Object.assign(dimensions.window, { fontScale }));

/** Sets the `fontScale` of `useWindowDimensions`. It does not resize text. */
export function setPreviewFontScale(scale: number): void {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
