import { create } from 'zustand';

/** `credentials` is `{accountId, accessToken, refreshToken}`, or null when signed out. services/credentials.js writes it. */
export const useAuthStore = create(() => ({ credentials: null }));
