import { api } from '../apiClient';

export const getAbout = () => api.get('/about');
export const exportAccount = () => api.get('/me/export');
export const deleteAccount = () => api.delete('/me');
