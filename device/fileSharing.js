import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

export const fileSharing = {
  /** The file stays in the cache directory, because on Android the receiving app reads it after the sheet closes. */
  async shareJsonFile({ fileName, data }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(JSON.stringify(data, null, 2));
    await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  deleteSharedFile(fileName) {
    const file = new File(Paths.cache, fileName);
    if (file.exists) {
      file.delete();
    }
  },
};
