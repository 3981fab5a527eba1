import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannerCamera, ViewfinderProps } from '../types';
import { storePhotos } from './photos';

// Retail formats (EAN, UPC) are left out: no pass carries one, and they misread parts of other barcodes.
const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'code128', 'code39', 'code93', 'pdf417', 'datamatrix', 'aztec'],
};

function Viewfinder({ ref, isTorchOn, onCodeScanned, onError }: ViewfinderProps): ReactNode {
  const cameraView = useRef<CameraView>(null);
  const isCameraReady = useRef(false);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // Before `onCameraReady`, `takePictureAsync` can stay pending forever on Android.
      if (!isCameraReady.current) return undefined;
      const picture = await cameraView.current?.takePictureAsync({ shutterSound: false });
      return picture && (await storePhotos([picture]))[0];
    },
  }));

  return (
    <CameraView
      ref={cameraView}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onCodeScanned(data)}
      onCameraReady={() => (isCameraReady.current = true)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function requestPermission(): Promise<boolean> {
  // On Android a request pauses the activity even when the permission is granted, which closes the live socket.
  if ((await Camera.getCameraPermissionsAsync()).granted) return true;
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

export const scannerCamera: ScannerCamera = { requestPermission, Viewfinder };
