import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { File } from 'expo-file-system';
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

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraView.current?.takePictureAsync({ shutterSound: false });
      if (!picture) return undefined;
      try {
        return (await storePhotos([picture]))[0];
      } finally {
        new File(picture.uri).delete();
      }
    },
  }));

  return (
    <CameraView
      ref={cameraView}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onCodeScanned(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const scannerCamera: ScannerCamera = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
