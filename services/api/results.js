import { api } from '../apiClient';

export const getPendingResults = () => api.get('/me/pending-results');
export const saveResults = (sessionId, body) => api.put(`/sessions/${sessionId}/results`, body);
export const confirmResults = (sessionId, body) => api.post(`/sessions/${sessionId}/results/confirm`, body);
export const disputeResults = (sessionId, body) => api.post(`/sessions/${sessionId}/results/dispute`, body);
