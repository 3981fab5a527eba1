import type { PickedDocument } from '@/services/device/types';
import { chooseFiles } from './chooseFiles';

export async function pickDocument(): Promise<PickedDocument | undefined> {
  const [file] = await chooseFiles('');
  return file && { name: file.name, byteCount: file.size, uploadPart: file };
}
