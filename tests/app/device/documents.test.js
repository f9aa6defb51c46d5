import * as DocumentPicker from 'expo-document-picker';
import { documents } from '../../../device/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('describes a picked file as a multipart file part', async () => {
  const asset = { uri: 'file:///cache/1.csv', name: 'My games.csv', size: 2048, mimeType: 'application/octet-stream' };
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await documents.pickCsvFile()).toEqual({
    name: 'My games.csv',
    size: 2048,
    uploadPart: { uri: 'file:///cache/1.csv', name: 'collection.csv', type: 'text/csv' },
  });
});

test('returns null when the user cancels', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickCsvFile()).toBeNull();
});
