import { useWindowDimensions } from 'react-native';

/** The width in dp, divided by the font scale, below which side-by-side labels break inside words. */
const MIN_SCALED_WIDTH = 270;

export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
