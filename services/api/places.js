import { api } from '../apiClient';

export const searchPlaces = (text) => api.get('/places', { q: text });

export async function getNearestPlace({ lat, lng }) {
  const { items } = await api.get('/places', { lat, lng });
  return items[0];
}
