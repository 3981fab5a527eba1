import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { scannerCamera } from './camera';
import { storePhotos } from './photos';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/pass.jpg', width: 3000, height: 4000 });
    render = () => null;
  },
}));
jest.mock('./photos', () => ({ storePhotos: jest.fn(async () => ['photo-1']) }));

function renderViewfinder() {
  const props = { ref: createRef(), isTorchOn: false, onCodeScanned: jest.fn(), onError: jest.fn() };
  render(<scannerCamera.Viewfinder {...props} />);
  return props;
}

beforeEach(() => jest.clearAllMocks());

it('does not request a permission that is already granted', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await scannerCamera.requestPermission()).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a denied permission', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await scannerCamera.requestPermission()).toBe(false);
});

it('passes on the text of a scanned code', () => {
  const { onCodeScanned } = renderViewfinder();

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { type: 'qr', data: 'ETP-1' });

  expect(onCodeScanned).toHaveBeenCalledWith('ETP-1');
});

it('takes no photo before the camera is ready', async () => {
  expect(await renderViewfinder().ref.current.takePhoto()).toBeUndefined();
});

it('stores a compressed photo', async () => {
  const { ref } = renderViewfinder();
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');

  expect(await ref.current.takePhoto()).toBe('photo-1');
  expect(storePhotos).toHaveBeenCalledWith([{ uri: 'file:///cache/pass.jpg', width: 3000, height: 4000 }]);
});
