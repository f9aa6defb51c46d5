import { api } from '../apiClient';

export const searchDiscover = (params) => api.get('/discover', params);
