import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import type { PickedDocument } from '../types';

/** Any type can be picked, because messaging apps and file managers label a CSV file inconsistently. */
export async function pickDocument(): Promise<PickedDocument | undefined> {
  // The copy keeps the content fixed between a dry run and the import.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return undefined;
  const { uri, name, size } = asset;
  // React Native's FormData streams a part of this shape from disk.
  return { name, byteCount: size, uploadPart: { uri, name, type: 'application/octet-stream' } as unknown as Blob };
}

/** Deletes the copies that the picker made. */
export function deletePickedDocuments(): void {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  if (directory.exists) directory.delete();
}
