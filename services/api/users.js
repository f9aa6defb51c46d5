import { api } from '../apiClient';

export const getUserProfile = (userId) => api.get(`/users/${userId}`);
