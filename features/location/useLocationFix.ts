import { useCallback, useEffect, useRef, useState } from 'react';
import type { LocationFix, LocationResult } from '@/services/device/types';
import { useServices } from '@/services/ServicesContext';

export interface LocationRequest {
  status: 'idle' | 'locating' | LocationResult['status'];
  /** Set while `status` is `found`. */
  fix?: LocationFix;
  /** Asks for the permission if necessary, and resolves within 15 s of the answer. */
  requestFix(): Promise<LocationFix | undefined>;
}

/** Gets one GPS fix, when the component mounts if `isAutomatic`, and on each `requestFix`. */
export function useLocationFix({ isAutomatic = false } = {}): LocationRequest {
  const { location } = useServices().device;
  const [state, setState] = useState<Omit<LocationRequest, 'requestFix'>>({
    status: isAutomatic ? 'locating' : 'idle',
  });
  const pendingResult = useRef<Promise<LocationResult>>(undefined);

  const requestFix = useCallback(async () => {
    setState({ status: 'locating' });
    const result = await (pendingResult.current ??= location.getFix({ canPrompt: true }));
    pendingResult.current = undefined;
    setState(result);
    return result.status === 'found' ? result.fix : undefined;
  }, [location]);

  useEffect(() => {
    if (isAutomatic) void requestFix();
  }, [isAutomatic, requestFix]);

  return { ...state, requestFix };
}
