import { api } from '../apiClient';

export const listFriends = (params) => api.get('/friends', params);
export const requestFriendship = (userId) => api.post(`/friends/${userId}/request`);
export const acceptFriendRequest = (userId) => api.post(`/friends/${userId}/accept`);
export const declineFriendRequest = (userId) => api.post(`/friends/${userId}/decline`);
export const removeFriendship = (userId) => api.delete(`/friends/${userId}`);
