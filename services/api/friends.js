import { api } from '../apiClient';

export const listFriends = (params) => api.get('/friends', params);
