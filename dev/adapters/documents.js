import * as DocumentPicker from 'expo-document-picker';

export const documents = {
  async pickCsvFile() {
    const { assets } = await DocumentPicker.getDocumentAsync({ base64: false });
    return assets && { name: assets[0].name, size: assets[0].size, uploadPart: assets[0].file };
  },
};
