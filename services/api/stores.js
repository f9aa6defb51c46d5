import { api } from '../apiClient';

export const getStore = (storeId) => api.get(`/stores/${storeId}`);
export const createStore = (fields) => api.post('/stores', fields);
export const updateStore = (storeId, changes) => api.patch(`/stores/${storeId}`, changes);
export const followStore = (storeId) => api.put(`/stores/${storeId}/follow`);
export const unfollowStore = (storeId) => api.delete(`/stores/${storeId}/follow`);
