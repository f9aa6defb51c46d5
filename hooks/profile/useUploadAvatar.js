import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext';
import { uploadImage } from '../../services/api/media';

/** Picks and uploads a photo. Resolves to `{url}`, to `{isDenied: true}`, or to `{}` when the user cancels. */
export default function useUploadAvatar() {
  const { images } = useDevice();
  return useMutation({
    meta: { skipsInvalidation: true },
    async mutationFn() {
      const { uri, isDenied } = await images.pickImage({ isSquare: true, maxDimension: 512 });
      return uri ? uploadImage(await images.createUploadPart(uri)) : { isDenied };
    },
  });
}
