import { useMemo } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { resolveApiUrl } from '../../services/apiClient';
import { useAuthStore } from '../../state/authStore';

/** The image source of a stored message's photo, which only members may fetch, or of an outbox entry's file. */
export default function usePhotoSource({ fileName, imageUrl }) {
  const { outboxFiles } = useDevice();
  const accessToken = useAuthStore((state) => state.credentials?.accessToken);

  return useMemo(() => {
    if (fileName) {
      return { uri: outboxFiles.getFileUri(fileName) };
    }
    // The explicit `cacheKey` keeps the cached file across token refreshes.
    return { uri: resolveApiUrl(imageUrl), cacheKey: imageUrl, headers: { Authorization: `Bearer ${accessToken}` } };
  }, [fileName, imageUrl, accessToken, outboxFiles]);
}
