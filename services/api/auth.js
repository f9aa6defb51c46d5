import { api } from '../apiClient';

export const requestCode = (body) => api.post('/auth/request-code', body);
export const verifyCode = (body) => api.post('/auth/verify', body);
export const revokeRefreshToken = (refreshToken) => api.post('/auth/sign-out', { refreshToken });
