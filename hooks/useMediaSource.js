import { resolveApiUrl } from '../services/apiClient';

/** The image source of a public `/media` path, such as an avatar's. */
export default function useMediaSource(url) {
  return url ? { uri: resolveApiUrl(url) } : null;
}
