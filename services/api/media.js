import { api } from '../apiClient';

export const uploadImage = (file) => api.upload('/media', { file });
