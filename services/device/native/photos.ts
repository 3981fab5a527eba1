import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { MAX_PHOTO_EDGE_PIXELS } from '@domain/limits';
import type { PhotoLibrary } from '../types';

const TARGET_BYTES = 500 * 1024;
const INITIAL_QUALITY = 0.7;
const FALLBACK_QUALITIES = [0.5, 0.35, 0.2];
const EXTENSION = '.jpg';
const ANDROID_8_API_LEVEL = 26;

type SourceImage = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'width' | 'height'>;

// The system may empty the cache directory, and iOS moves the document directory on upgrade, so only ids are stored.
function getPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

function getPhotoFile(photoId: string): File {
  return new File(getPhotoDirectory(), photoId + EXTENSION);
}

/** Downsamples while decoding. At full size, a 50-megapixel photo takes 200 MB of memory. */
async function decodeDownsampled({ uri }: SourceImage): Promise<ImageRef> {
  const source = await Image.loadAsync(uri, { maxWidth: MAX_PHOTO_EDGE_PIXELS, maxHeight: MAX_PHOTO_EDGE_PIXELS });
  const context = ImageManipulator.manipulate(source);
  const image = await context.renderAsync();
  context.release();
  source.release();
  return image;
}

async function decodeAndResize({ uri, width, height }: SourceImage): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  context.release();
  return image;
}

async function compressPhoto(asset: SourceImage): Promise<File> {
  // The options of `Image.loadAsync` use a colour type that Expo cannot convert on Android 7.
  const canDownsample = Platform.OS !== 'android' || Platform.Version >= ANDROID_8_API_LEVEL;
  const image = await (canDownsample ? decodeDownsampled(asset) : decodeAndResize(asset));
  const saveImage = async (compress: number): Promise<File> =>
    new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);

  let file = await saveImage(INITIAL_QUALITY);
  for (const quality of FALLBACK_QUALITIES) {
    if (file.size <= TARGET_BYTES) break;
    file.delete();
    file = await saveImage(quality);
  }
  image.release();
  return file;
}

/**
 * Replaces the full-size copies that the picker or the camera left in the cache with compressed photos. It decodes one
 * at a time, because a cheap phone has little memory.
 */
export async function storePhotos(assets: SourceImage[]): Promise<string[]> {
  const photoIds: string[] = [];
  for (const asset of assets) {
    const photoId = randomUUID();
    try {
      (await compressPhoto(asset)).move(getPhotoFile(photoId));
    } finally {
      // For a file of unknown type, Android's picker returns the user's original and not a copy.
      if (asset.uri.startsWith(Paths.cache.uri)) new File(asset.uri).delete();
    }
    photoIds.push(photoId);
  }
  return photoIds;
}

async function takePhoto(): Promise<string[] | 'denied'> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  try {
    return await storePhotos((await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })).assets ?? []);
  } catch (error) {
    // Up to Android 9 the launch also asks for the storage permission.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  }
}

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(source, maxCount) {
    if (source === 'camera') return takePhoto();
    // The system's gallery picker needs no permission.
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return storePhotos(assets?.slice(0, maxCount) ?? []);
  },

  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return storePhotos(result && 'assets' in result ? (result.assets ?? []) : []);
  },

  getPhotoUri: (photoId) => getPhotoFile(photoId).uri,

  getUploadPart(photoId) {
    const file = getPhotoFile(photoId);
    // React Native's FormData streams a part of this shape from disk.
    return file.exists ? ({ uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob) : undefined;
  },

  listPhotoIds: () =>
    getPhotoDirectory()
      .list()
      .map((file) => file.name.replace(EXTENSION, '')),

  deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) file.delete();
  },
};
