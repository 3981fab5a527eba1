import { useImperativeHandle, type ReactNode } from 'react';
import type { ScannerCamera, ViewfinderProps } from '@/services/device/types';
import { photoLibrary } from './photos';

/** A text box stands in for the scanner, and the file dialog for the shutter. */
function Viewfinder({ ref, onCodeScanned }: ViewfinderProps): ReactNode {
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photoIds = await photoLibrary.pickPhotos('camera', 1);
      return photoIds === 'denied' ? undefined : photoIds[0];
    },
  }));
  return (
    <input
      aria-label="Scanned text"
      placeholder="Type a code's text, then Enter"
      onKeyDown={(event) => event.key === 'Enter' && onCodeScanned(event.currentTarget.value)}
      style={{ margin: 'auto', width: 200, padding: 16, zIndex: 1 }}
    />
  );
}

/** Nothing prompts, so only a camera that the browser's site settings block is denied. */
async function requestPermission(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'camera' })).state !== 'denied';
}

export const scannerCamera: ScannerCamera = { requestPermission, Viewfinder };
