import * as ImagePicker from 'expo-image-picker';
import { shrinkImage } from '../utils/shrinkImage';

const PERMISSION_ERROR_CODE = /PERMISSION/;

export const images = {
  /**
   * Resolves to `{uri}` of a shrunk JPEG, to `{isDenied: true}`, or to `{}` when the user cancels.
   * The system picker needs no permission on current OS versions, so none is requested in advance.
   */
  async pickImage({ isSquare = false, maxDimension }) {
    try {
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsEditing: isSquare,
        aspect: [1, 1],
      });
      return assets ? { uri: await shrinkImage(assets[0], maxDimension) } : {};
    } catch (error) {
      if (PERMISSION_ERROR_CODE.test(error.code)) {
        return { isDenied: true };
      }
      throw error;
    }
  },

  createUploadPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
};
