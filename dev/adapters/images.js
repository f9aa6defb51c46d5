import * as ImagePicker from 'expo-image-picker';
import { shrinkImage } from '../../utils/shrinkImage';

export const images = {
  async pickImage({ maxDimension }) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'] });
    return assets ? { uri: await shrinkImage(assets[0], maxDimension) } : {};
  },

  createUploadPart: async (uri) => (await fetch(uri)).blob(),
};
