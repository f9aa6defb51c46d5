import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { fileSharing } from '../../../device/fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(Paths.cache, 'data.json');

test('shares the data as a JSON file', async () => {
  await fileSharing.shareJsonFile({ fileName: 'data.json', data: { name: 'Łucja' } });

  expect(Sharing.shareAsync).toHaveBeenCalledWith(getSharedFile().uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
  expect(JSON.parse(getSharedFile().textSync())).toEqual({ name: 'Łucja' });
});

test('replaces an earlier file of the same name', async () => {
  await fileSharing.shareJsonFile({ fileName: 'data.json', data: { version: 'first and longer' } });

  await fileSharing.shareJsonFile({ fileName: 'data.json', data: { version: 'second' } });

  expect(JSON.parse(getSharedFile().textSync())).toEqual({ version: 'second' });
});

test('deletes a shared file', async () => {
  await fileSharing.shareJsonFile({ fileName: 'data.json', data: {} });

  fileSharing.deleteSharedFile('data.json');

  expect(getSharedFile().exists).toBe(false);
});

test('accepts the deletion of a file that was never shared', () => {
  expect(() => fileSharing.deleteSharedFile('missing.json')).not.toThrow();
});
