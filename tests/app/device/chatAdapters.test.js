import * as Clipboard from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { clipboard } from '../../../device/clipboard';
import { outboxFiles } from '../../../device/outboxFiles';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function savePhoto(fileName) {
  const pickedFile = new File(Paths.cache, fileName);
  pickedFile.write('photo bytes');
  await outboxFiles.saveFile(fileName, pickedFile.uri);
  return { pickedFile, savedFile: new File(outboxFiles.getFileUri(fileName)) };
}

test('copies text to the clipboard', async () => {
  await clipboard.copyText('At seven');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('At seven');
});

test('keeps a saved photo after the picker’s copy is purged', async () => {
  const { pickedFile, savedFile } = await savePhoto('kept.jpg');

  pickedFile.delete();

  expect(await savedFile.text()).toBe('photo bytes');
});

test('deletes a saved photo, and ignores a repeat', async () => {
  const { savedFile } = await savePhoto('deleted.jpg');

  outboxFiles.deleteFile('deleted.jpg');
  outboxFiles.deleteFile('deleted.jpg');

  expect(savedFile.exists).toBe(false);
});
