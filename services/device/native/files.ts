import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from '../types';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

// The file outlives the share sheet, because Android's receiving app reads it afterwards.
function prepareSharedFile(fileName: string): File {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

export const fileSharing: FileSharing = {
  async shareBytes(bytes, { fileName, mimeType }) {
    const file = prepareSharedFile(fileName);
    file.create();
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  async shareLocalFile(uri, { fileName, mimeType }) {
    const file = prepareSharedFile(fileName);
    new File(uri).move(file);
    await shareAsync(file.uri, { mimeType });
  },
};

export function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}
