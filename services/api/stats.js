import { api } from '../apiClient';

export const getStats = (filters) => api.get('/me/stats', filters);
export const listStatsHistory = (params) => api.get('/me/stats/history', params);
export const getHeadToHead = (userId, filters) => api.get(`/users/${userId}/head-to-head`, filters);
