import { MAX_PHOTO_EDGE_PIXELS } from '@domain/limits';
import type { PhotoLibrary } from '@/services/device/types';
import { chooseFiles } from './chooseFiles';

const KEY_PREFIX = 'photo:';

async function storePhoto(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width * scale,
    height: bitmap.height * scale,
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const photoId = crypto.randomUUID();
  localStorage.setItem(KEY_PREFIX + photoId, canvas.toDataURL('image/jpeg', 0.7));
  return photoId;
}

/** Both sources open the file dialog, and photos are data URLs in localStorage. */
export const photoLibrary: PhotoLibrary = {
  pickPhotos: async (_source, maxCount) =>
    Promise.all((await chooseFiles('image/*', true)).slice(0, maxCount).map(storePhoto)),
  recoverPhotos: async () => [],
  getPhotoUri: (photoId) => localStorage.getItem(KEY_PREFIX + photoId) ?? '',
  getUploadPart(photoId) {
    const base64 = localStorage.getItem(KEY_PREFIX + photoId)?.split(',')[1];
    return base64
      ? new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))], { type: 'image/jpeg' })
      : undefined;
  },
  listPhotoIds: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
  deletePhoto: (photoId) => localStorage.removeItem(KEY_PREFIX + photoId),
};
