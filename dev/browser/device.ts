import type { DeviceServices, KeyValueStorage, NetworkMonitor } from '@/services/device/types';
import { BrowserDatePicker } from './BrowserDatePicker';
import { scannerCamera } from './camera';
import { pickDocument } from './documents';
import { fileSharing } from './files';
import { locationProvider } from './location';
import { pdfPrinter, renamePdfDownloads } from './pdf';
import { photoLibrary } from './photos';

const storage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const network: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const type of ['online', 'offline']) addEventListener(type, () => listener(navigator.onLine), controller);
    listener(navigator.onLine);
    return () => controller.abort();
  },
  createSocket: (url, protocols) => new WebSocket(url, protocols),
};

export const browserDevice: DeviceServices = {
  storage,
  secureStorage: storage,
  files: renamePdfDownloads(fileSharing),
  network,
  location: locationProvider,
  pdf: pdfPrinter,
  photos: photoLibrary,
  camera: scannerCamera,
  haptics: { playFeedback: () => undefined },
  DatePicker: BrowserDatePicker,
  createId: () => crypto.randomUUID(),
  pickDocument,
  // The server's responses are `no-store`, so the browser holds nothing.
  clearDownloads: async () => undefined,
};
