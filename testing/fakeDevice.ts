import { randomUUID } from 'node:crypto';

function createStorage() {
  const values = new Map<string, string>();
  const failingKeys = { read: new Set<string>(), write: new Set<string>() };
  return {
    values,
    failingKeys,
    async getItem(key: string) {
      if (failingKeys.read.has(key)) throw new Error(`Cannot read ${key}`);
      return values.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      if (failingKeys.write.has(key)) throw new Error(`Cannot write ${key}`);
      values.set(key, value);
    },
    removeItem: async (key: string) => void values.delete(key),
  };
}

function createNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  const sockets = [];
  let isOnline = true;
  return {
    /** Each stays closed until the test calls its `onopen`. */
    sockets,
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    createSocket(url, protocols) {
      sockets.push({ url, protocols, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  };
}

function createPhotoLibrary() {
  const storedIds = new Set<string>();
  function addPhoto(photoId: string = randomUUID()) {
    storedIds.add(photoId);
    return photoId;
  }
  return {
    addPhoto,
    pickPhotos: jest.fn(async () => [addPhoto()]),
    recoverPhotos: jest.fn(async () => []),
    getPhotoUri: (photoId) => `file:///${photoId}.jpg`,
    getUploadPart: (photoId) => (storedIds.has(photoId) ? `content of ${photoId}` : undefined),
    listPhotoIds: () => [...storedIds],
    deletePhoto: (photoId) => storedIds.delete(photoId),
  };
}

/** One phone. Its storage outlives a runtime, so a second runtime on the same device is a restart. */
export function createFakeDevice() {
  return {
    storage: createStorage(),
    secureStorage: createStorage(),
    files: { shareBytes: jest.fn(async () => undefined), shareLocalFile: jest.fn(async () => undefined) },
    network: createNetwork(),
    location: {
      getFix: jest.fn(async () => ({ status: 'found', fix: { lat: 23.28, lng: 79.69, accuracyMetres: 8 } })),
    },
    pdf: { createPdf: jest.fn(async () => 'file:///report.pdf') },
    photos: createPhotoLibrary(),
    camera: { requestPermission: jest.fn(async () => true), Viewfinder: jest.fn(() => null) },
    haptics: { playFeedback: jest.fn() },
    DatePicker: jest.fn(() => null),
    createId: randomUUID,
    pickDocument: jest.fn(async () => ({ name: 'data.csv', byteCount: 7, uploadPart: 'content' })),
    clearDownloads: jest.fn(async () => undefined),
  };
}
