import * as DocumentPicker from 'expo-document-picker';

export const documents = {
  /**
   * Resolves to `{name, size, uploadPart}` of a CSV file, or to null when the user cancels.
   * The picker has no type filter, because Android providers report CSV under several MIME types.
   */
  async pickCsvFile() {
    const { assets } = await DocumentPicker.getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) {
      return null;
    }
    const [{ uri, name, size }] = assets;
    return { name, size, uploadPart: { uri, name: 'collection.csv', type: 'text/csv' } };
  },
};
