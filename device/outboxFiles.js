import { Directory, File, Paths } from 'expo-file-system';

const getDirectory = () => new Directory(Paths.document, 'outbox');
const getFile = (fileName) => new File(getDirectory(), fileName);

/** Keeps unsent photos across restarts. Callers store the name, because iOS moves the app's directory on an update. */
export const outboxFiles = {
  async saveFile(fileName, sourceUri) {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getFile(fileName));
  },

  getFileUri: (fileName) => getFile(fileName).uri,

  deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },
};
