import { api } from '../apiClient';
import { emitSocketEvent } from '../socket';

const getPath = (conversationId) => `/conversations/${conversationId}`;

export const getConversations = (cursor) => api.get('/conversations', { cursor });
export const getConversation = (conversationId) => api.get(getPath(conversationId));
export const createConversation = (fields) => api.post('/conversations', fields);
export const getMembers = (conversationId, params) => api.get(`${getPath(conversationId)}/members`, params);
export const addMembers = (conversationId, fields) => api.post(`${getPath(conversationId)}/members`, fields);
export const leaveConversation = (conversationId) => api.post(`${getPath(conversationId)}/leave`);
export const muteConversation = (conversationId) => api.put(`${getPath(conversationId)}/mute`);
export const unmuteConversation = (conversationId) => api.delete(`${getPath(conversationId)}/mute`);

export const sendMessage = (payload) => emitSocketEvent('message:send', payload);
export const editMessage = (payload) => emitSocketEvent('message:edit', payload);
export const deleteMessage = (messageId) => emitSocketEvent('message:delete', { messageId });
export const markMessagesRead = (payload) => emitSocketEvent('message:read', payload);
export const getHistory = (payload) => emitSocketEvent('history:get', payload);
