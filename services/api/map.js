import { api } from '../apiClient';

export const searchMap = (params) => api.get('/map', params);
export const reportPosition = (position) => api.put('/me/location', position);
