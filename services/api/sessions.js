import { api } from '../apiClient';

export const getSession = (sessionId) => api.get(`/sessions/${sessionId}`);
export const getSessionGames = (sessionId, params) => api.get(`/sessions/${sessionId}/games`, params);
export const createSession = (fields) => api.post('/sessions', fields);
export const updateSession = (sessionId, changes) => api.patch(`/sessions/${sessionId}`, changes);
export const cancelSession = (sessionId, scope) => api.post(`/sessions/${sessionId}/cancel`, { scope });
export const joinSession = (sessionId) => api.post(`/sessions/${sessionId}/join`);
export const joinWaitlist = (sessionId) => api.post(`/sessions/${sessionId}/waitlist`);
export const leaveSession = (sessionId) => api.post(`/sessions/${sessionId}/leave`);
export const inviteToSession = (sessionId, invitation) => api.post(`/sessions/${sessionId}/invitations`, invitation);
export const approveAttendee = (sessionId, userId) => api.post(`/sessions/${sessionId}/attendees/${userId}/approve`);
export const removeAttendee = (sessionId, userId) => api.delete(`/sessions/${sessionId}/attendees/${userId}`);
