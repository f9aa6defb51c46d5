import { api } from '../apiClient';

export const listNotifications = (params) => api.get('/notifications', params);
export const markNotificationsRead = (ids) => api.post('/notifications/read', { ids });
export const getNotificationChanges = (cursor) => api.get('/notifications/sync', { cursor });
