import { api } from '../apiClient';

/** Resolves to null before Profile Setup. */
export async function getOwnProfile() {
  try {
    return await api.get('/me');
  } catch (error) {
    if (error.code === 'profile_required') {
      return null;
    }
    throw error;
  }
}

export const createProfile = (fields) => api.post('/me', fields);
export const updateProfile = (changes) => api.patch('/me', changes);
export const getHandleAvailability = (handle) => api.get('/handles/availability', { handle });
