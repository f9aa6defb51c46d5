import { api } from '../apiClient';

export const searchGames = (text) => api.get('/games', { q: text });
