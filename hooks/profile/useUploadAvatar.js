import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext';
import { uploadImage } from '../../services/api/media';

const MUTATION_KEY = ['uploadAvatar'];

/** A form that is saved during the upload would omit the photo. */
export function useIsUploadingAvatar() {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/** Picks and uploads a photo. Resolves to `{url, localUri}`, to `{isDenied: true}`, or to `{}` when the user cancels. */
export default function useUploadAvatar() {
  const { images } = useDevice();
  return useMutation({
    mutationKey: MUTATION_KEY,
    meta: { skipsInvalidation: true },
    async mutationFn() {
      const { uri, isDenied } = await images.pickImage({ isSquare: true, maxDimension: 512 });
      return uri ? { ...(await uploadImage(await images.createUploadPart(uri))), localUri: uri } : { isDenied };
    },
  });
}
