import { api } from '../apiClient';

export const getOwnCollection = () => api.get('/me/collection');
export const getUserCollection = (userId) => api.get(`/users/${userId}/collection`);

export function importCollection({ file, includeExpansions, onUploadProgress }) {
  return api.upload(
    '/me/collection/import',
    { includeExpansions: String(includeExpansions), file },
    { onUploadProgress },
  );
}
