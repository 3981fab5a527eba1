import { useCallback, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 600;

/** Returns a function that records a tap, and yields false when it is the second of a double tap. */
export function useTapThrottle(): () => boolean {
  const lastTapTime = useRef(0);
  return useCallback(() => {
    const isDoubleTap = Math.abs(Date.now() - lastTapTime.current) < DOUBLE_TAP_INTERVAL_MS;
    lastTapTime.current = Date.now();
    return !isDoubleTap;
  }, []);
}
