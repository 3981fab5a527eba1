import type { DeviceServices, PhotoSource } from '@/services/device/types';

/** Holds the key of the draft that last opened the picker. */
const PICKER_OWNER_STORAGE_KEY = 'photos.pickerOwner';

/** Opens the picker, after noting the draft on disk, because Android may kill the app behind the camera. */
export async function pickDraftPhotos(
  { photos, storage }: DeviceServices,
  draftKey: string,
  source: PhotoSource,
  maxCount: number,
): Promise<string[] | 'denied'> {
  await storage.setItem(PICKER_OWNER_STORAGE_KEY, draftKey);
  return photos.pickPhotos(source, maxCount);
}

/** Returns the photos that were picked for this draft before the app was killed. No other form or user gets them. */
export async function recoverDraftPhotos({ photos, storage }: DeviceServices, draftKey: string): Promise<string[]> {
  const ownerKey = await storage.getItem(PICKER_OWNER_STORAGE_KEY);
  return ownerKey === draftKey ? photos.recoverPhotos() : [];
}
