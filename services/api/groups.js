import { api } from '../apiClient';

export const getCommunities = () => api.get('/me/communities');
export const getGroup = (groupId) => api.get(`/groups/${groupId}`);
export const createGroup = (fields) => api.post('/groups', fields);
export const updateGroup = (groupId, changes) => api.patch(`/groups/${groupId}`, changes);
export const deleteGroup = (groupId) => api.delete(`/groups/${groupId}`);
export const joinGroup = (groupId) => api.post(`/groups/${groupId}/join`);
export const leaveGroup = (groupId) => api.post(`/groups/${groupId}/leave`);
export const getMembers = (groupId, params) => api.get(`/groups/${groupId}/members`, params);
export const approveAllRequests = (groupId) => api.post(`/groups/${groupId}/requests/approve`);
export const approveMember = (groupId, userId) => api.post(`/groups/${groupId}/members/${userId}/approve`);
export const promoteMember = (groupId, userId) => api.post(`/groups/${groupId}/members/${userId}/promote`);
export const removeMember = (groupId, userId) => api.delete(`/groups/${groupId}/members/${userId}`);
