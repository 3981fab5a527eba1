import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';
import { createRef } from 'react';
import { scannerCamera } from './camera';
import { haptics } from './haptics';
import { storePhotos } from './photos';

const mockDeletedUris = [];

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/pass.jpg', width: 3000, height: 4000 });
    render = () => null;
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeletedUris.push(uri) })),
}));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(async () => undefined),
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
}));
jest.mock('./photos', () => ({ storePhotos: jest.fn(async () => ['photo-1']) }));

function renderViewfinder() {
  const props = { ref: createRef(), isTorchOn: false, onCodeScanned: jest.fn(), onError: jest.fn() };
  render(<scannerCamera.Viewfinder {...props} />);
  return props;
}

it('reports a denied permission', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await scannerCamera.requestPermission()).toBe(false);
});

it('passes on the text of a scanned code', () => {
  const { onCodeScanned } = renderViewfinder();

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { type: 'qr', data: 'ETP-1' });

  expect(onCodeScanned).toHaveBeenCalledWith('ETP-1');
});

it('stores a compressed photo and deletes the original', async () => {
  const { ref } = renderViewfinder();

  expect(await ref.current.takePhoto()).toBe('photo-1');
  expect(storePhotos).toHaveBeenCalledWith([{ uri: 'file:///cache/pass.jpg', width: 3000, height: 4000 }]);
  expect(mockDeletedUris).toEqual(['file:///cache/pass.jpg']);
});

it('plays the notification feedback of the given type', () => {
  haptics.playFeedback('error');

  expect(notificationAsync).toHaveBeenCalledWith('error');
});
