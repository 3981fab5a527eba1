import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { MAX_PHOTO_EDGE_PIXELS } from '@domain/limits';
import type { PhotoLibrary } from '../types';

const TARGET_BYTES = 500 * 1024;
const INITIAL_QUALITY = 0.7;
const FALLBACK_QUALITIES = [0.5, 0.35, 0.2];
const EXTENSION = '.jpg';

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

async function compressPhoto({ uri, width, height }: SourceImage): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const saveImage = async (compress: number): Promise<File> =>
    new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);

  let file = await saveImage(INITIAL_QUALITY);
  for (const quality of FALLBACK_QUALITIES) {
    if (file.size <= TARGET_BYTES) break;
    file.delete();
    file = await saveImage(quality);
  }
  image.release();
  context.release();
  return file;
}

/** Decodes one photo at a time, because a full-size bitmap can take most of a cheap phone's memory. */
export async function storePhotos(assets: SourceImage[]): Promise<string[]> {
  const photoIds: string[] = [];
  for (const asset of assets) {
    const photoId = randomUUID();
    (await compressPhoto(asset)).move(getPhotoFile(photoId));
    photoIds.push(photoId);
  }
  return photoIds;
}

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(source, maxCount) {
    // The system's gallery picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
    const result =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
        : await ImagePicker.launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
          });
    return storePhotos(result.assets?.slice(0, maxCount) ?? []);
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
