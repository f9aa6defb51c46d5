import { api } from '../apiClient';

export const listBlockedUsers = (cursor) => api.get('/blocks', { cursor });
export const blockUser = (userId) => api.put(`/blocks/${userId}`);
export const unblockUser = (userId) => api.delete(`/blocks/${userId}`);
export const createReport = (report) => api.post('/reports', report);
