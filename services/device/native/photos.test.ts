import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { photoLibrary } from './photos';

const mockFileSizes = new Map<string, number>();

jest.mock('expo-crypto', () => ({ randomUUID: () => 'photo-1' }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
      this.size = mockFileSizes.get(this.uri);
      this.exists = this.size !== undefined;
    }
    create() {}
    delete() {
      mockFileSizes.delete(this.uri);
    }
    move(destination) {
      mockFileSizes.set(destination.uri, this.size);
      this.delete();
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'documents', cache: { uri: 'cache/' } } };
});

const resize = jest.fn();
const downsampledImage = { release() {} };
const setApiLevel = (apiLevel: number) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

function preparePhoto(width: number, height: number, uri = 'cache/original') {
  mockFileSizes.set(uri, 4_000_000);
  const result = { canceled: false, assets: [{ uri, width, height }] };
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(result);
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);
  async function saveAsync({ compress }) {
    mockFileSizes.set(`cache/${compress}`, compress * 1_000_000);
    return { uri: `cache/${compress}` };
  }
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, release() {}, renderAsync: async () => ({ saveAsync, release() {} }) });
}

beforeEach(() => {
  mockFileSizes.clear();
  resize.mockClear();
  setApiLevel(26);
  jest.mocked(Image.loadAsync).mockResolvedValue(downsampledImage);
});

afterEach(() => jest.restoreAllMocks());

it('decodes at 1600 px, not at full size', async () => {
  preparePhoto(8160, 6120);

  await photoLibrary.pickPhotos('gallery', 3);

  expect(Image.loadAsync).toHaveBeenLastCalledWith('cache/original', { maxWidth: 1600, maxHeight: 1600 });
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(downsampledImage);
});

it.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])('limits %i × %i to 1600 px on Android 7', async (width, height, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setApiLevel(25);
  preparePhoto(width, height);

  await photoLibrary.pickPhotos('gallery', 3);

  expect(resize.mock.calls).toEqual(expectedCalls);
});

it('lowers the quality to reach 500 KB, and leaves no copy in the cache', async () => {
  preparePhoto(4000, 3000);

  await photoLibrary.pickPhotos('gallery', 3);

  expect([...mockFileSizes]).toEqual([['documents/photos/photo-1.jpg', 500_000]]);
});

it("keeps the user's original", async () => {
  preparePhoto(4000, 3000, 'content://gallery/1');

  await photoLibrary.pickPhotos('gallery', 3);

  expect(mockFileSizes.get('content://gallery/1')).toBe(4_000_000);
});

it('reports a denied camera', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await photoLibrary.pickPhotos('camera', 3)).toBe('denied');
});

it('reports the storage permission that Android 9 denied for the camera', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await photoLibrary.pickPhotos('camera', 3)).toBe('denied');
});

it('returns no photo when the user cancels', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoLibrary.pickPhotos('gallery', 3)).toEqual([]);
});

it('recovers the photo that was taken while Android killed the app', async () => {
  preparePhoto(4000, 3000);

  const [photoId] = await photoLibrary.recoverPhotos();

  expect(photoLibrary.getUploadPart(photoId)).toEqual({
    uri: 'documents/photos/photo-1.jpg',
    name: 'photo-1.jpg',
    type: 'image/jpeg',
  });
});
