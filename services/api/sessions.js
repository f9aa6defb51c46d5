import { api } from '../apiClient';

export const getSession = (sessionId) => api.get(`/sessions/${sessionId}`);
export const createSession = (fields) => api.post('/sessions', fields);
export const updateSession = (sessionId, changes) => api.patch(`/sessions/${sessionId}`, changes);
export const cancelSession = (sessionId) => api.post(`/sessions/${sessionId}/cancel`);
export const joinSession = (sessionId) => api.post(`/sessions/${sessionId}/join`);
export const leaveSession = (sessionId) => api.post(`/sessions/${sessionId}/leave`);
export const approveAttendee = (sessionId, userId) => api.post(`/sessions/${sessionId}/attendees/${userId}/approve`);
export const removeAttendee = (sessionId, userId) => api.delete(`/sessions/${sessionId}/attendees/${userId}`);
