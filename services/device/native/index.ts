import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import type { AppConfig } from '../../config';
import type { DeviceServices } from '../types';
import { scannerCamera } from './camera';
import { deletePickedDocuments, pickDocument } from './documents';
import { deleteSharedFiles, fileSharing } from './files';
import { haptics } from './haptics';
import { locationProvider } from './location';
import { NativeDatePicker } from './NativeDatePicker';
import { selectTileMap } from './NativeMap';
import { createNetworkMonitor } from './network';
import { pdfPrinter } from './pdf';
import { photoLibrary } from './photos';
import { secureStorage } from './secureStorage';

export function createNativeDevice(config: AppConfig): DeviceServices {
  return {
    storage: AsyncStorage,
    secureStorage,
    files: fileSharing,
    network: createNetworkMonitor(config.apiUrl),
    location: locationProvider,
    TileMap: selectTileMap(config),
    pdf: pdfPrinter,
    photos: photoLibrary,
    camera: scannerCamera,
    haptics,
    DatePicker: NativeDatePicker,
    createId: randomUUID,
    pickDocument,
    async clearDownloads() {
      deleteSharedFiles();
      deletePickedDocuments();
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
