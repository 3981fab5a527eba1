import { getDocumentAsync } from 'expo-document-picker';
import { deletePickedDocuments, pickDocument } from './documents';

const mockDeleteDirectory = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: function (...parts) {
    return { exists: true, delete: () => mockDeleteDirectory(parts.join('/')) };
  },
}));

it('returns the picked file as an upload part', async () => {
  const asset = { uri: 'file:///cache/DocumentPicker/1.csv', name: 'staff.csv', size: 120, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pickDocument()).toEqual({
    name: 'staff.csv',
    byteCount: 120,
    uploadPart: { uri: 'file:///cache/DocumentPicker/1.csv', name: 'staff.csv', type: 'application/octet-stream' },
  });
});

it('returns nothing when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocument()).toBeUndefined();
});

it("deletes the picker's copies", () => {
  deletePickedDocuments();

  expect(mockDeleteDirectory).toHaveBeenCalledWith('cache/DocumentPicker');
});
