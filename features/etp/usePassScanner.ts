import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { useRecordAction } from '@/hooks/useRecordAction';
import { api } from '@/services/api/generated';
import type { ViewfinderHandle } from '@/services/device/types';
import { useServices } from '@/services/ServicesContext';
import { selectIsOnline } from '@/store/connectionSlice';
import { useAppSelector } from '@/store/hooks';
import { findPassNumbers } from './scannedText';

interface ScannerState {
  status: 'starting' | 'scanning' | 'reading' | 'confirming' | 'denied' | 'cameraFailed';
  /** Why the last attempt gave no number. */
  failure?: 'noNumberInCode' | 'noNumberInPhoto' | 'photoFailed' | 'offline';
  candidates?: string[];
}

interface PassScanner extends ScannerState {
  /** Requests the permission, and runs on mount. */
  startCamera(): void;
  handleCode(text: string): void;
  handleCameraError(): void;
  readPhoto(): Promise<void>;
  restartScanner(): void;
}

/** A code with one number is accepted at once. Any other reading waits for the operator to confirm a candidate. */
export function usePassScanner(
  viewfinder: RefObject<ViewfinderHandle | null>,
  onPassNumber: (passNo: string) => void,
): PassScanner {
  const { camera, photos } = useServices().device;
  const { sendAction } = useRecordAction();
  const isOnline = useAppSelector(selectIsOnline);
  const [state, setState] = useState<ScannerState>({ status: 'starting' });
  // The camera reports a code on every frame, also before the next render.
  const lastCode = useRef<string>(undefined);

  const startCamera = useCallback(() => {
    camera.requestPermission().then(
      (isGranted) => setState({ status: isGranted ? 'scanning' : 'denied' }),
      () => setState({ status: 'cameraFailed' }),
    );
  }, [camera]);
  useEffect(startCamera, [startCamera]);

  function handleCode(text: string): void {
    if (state.status !== 'scanning' || text === lastCode.current) return;
    lastCode.current = text;
    const candidates = findPassNumbers(text);
    if (candidates.length > 1) setState({ status: 'confirming', candidates });
    else if (candidates[0]) onPassNumber(candidates[0]);
    else setState({ status: 'scanning', failure: 'noNumberInCode' });
  }

  async function recognizePhoto(): Promise<ScannerState> {
    const photoId = await viewfinder.current?.takePhoto();
    const file = photoId && photos.getUploadPart(photoId);
    if (!photoId || !file) return { status: 'scanning' };
    const { data } = await sendAction(api.endpoints.readPassPhoto, { body: { file } });
    photos.deletePhoto(photoId);
    if (data?.passNoCandidates.length) return { status: 'confirming', candidates: data.passNoCandidates };
    return { status: 'scanning', failure: data ? 'noNumberInPhoto' : 'photoFailed' };
  }

  return {
    ...state,
    startCamera,
    handleCode,
    handleCameraError: () => setState({ status: 'cameraFailed' }),
    async readPhoto() {
      if (!isOnline) return setState({ status: 'scanning', failure: 'offline' });
      setState({ status: 'reading' });
      setState(await recognizePhoto().catch((): ScannerState => ({ status: 'scanning', failure: 'photoFailed' })));
    },
    restartScanner() {
      lastCode.current = undefined;
      setState({ status: 'scanning' });
    },
  };
}
