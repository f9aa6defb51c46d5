import { api } from '../apiClient';

export const getSchedule = (params) => api.get('/me/schedule', params);
