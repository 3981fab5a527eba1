import { shareAsync } from 'expo-sharing';
import { deleteSharedFiles, fileSharing } from './files';

const mockFiles = new Map<string, unknown>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    listUris() {
      return [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    create(options) {
      if (this.exists && !options?.idempotent) throw new Error(`${this.uri} already exists.`);
    }
    write(content) {
      mockFiles.set(this.uri, content);
    }
    delete() {
      this.listUris().forEach((uri) => mockFiles.delete(uri));
    }
    move(destination) {
      destination.create();
      destination.write(mockFiles.get(this.uri));
      this.delete();
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

const REPORT = { fileName: 'report.pdf', mimeType: 'application/pdf' };

beforeEach(() => mockFiles.clear());

it('writes the bytes to a named file and opens the share sheet', async () => {
  await fileSharing.shareBytes(Uint8Array.of(1), REPORT);

  expect(shareAsync).toHaveBeenLastCalledWith('cache/shared/report.pdf', { mimeType: 'application/pdf' });
});

it('replaces an earlier file of the same name', async () => {
  await fileSharing.shareBytes(Uint8Array.of(1), REPORT);
  await fileSharing.shareBytes(Uint8Array.of(2), REPORT);

  expect([...mockFiles]).toEqual([['cache/shared/report.pdf', Uint8Array.of(2)]]);
});

it('moves a local file to its shared name', async () => {
  mockFiles.set('cache/Print/1.pdf', 'content');

  await fileSharing.shareLocalFile('cache/Print/1.pdf', REPORT);

  expect([...mockFiles]).toEqual([['cache/shared/report.pdf', 'content']]);
});

it('deletes the shared files and no others', async () => {
  mockFiles.set('cache/other.jpg', 'content');
  await fileSharing.shareBytes(Uint8Array.of(1), REPORT);

  deleteSharedFiles();

  expect([...mockFiles.keys()]).toEqual(['cache/other.jpg']);
});
