import { api } from '../apiClient';

export const getCompetition = (eventId) => api.get(`/events/${eventId}/competition`);
export const getRoster = (eventId) => api.get(`/events/${eventId}/roster`);
export const getRounds = (eventId) => api.get(`/events/${eventId}/rounds`);
export const getStandings = (eventId) => api.get(`/events/${eventId}/standings`);
export const getCurrentMatches = () => api.get('/me/matches');
export const getCompetitionStats = (params) => api.get('/me/stats/competitions', params);

export const setPlayerState = (eventId, { userId, state }) =>
  api.patch(`/events/${eventId}/registrations/${userId}`, { state });
export const checkInAllPlayers = (eventId) => api.post(`/events/${eventId}/check-in`);
export const pairRound = (eventId, { roundNumber, pairings }) =>
  api.put(`/events/${eventId}/rounds/${roundNumber}`, { pairings });
export const undoRound = (eventId, roundNumber) => api.delete(`/events/${eventId}/rounds/${roundNumber}`);
export const saveMatchResult = (eventId, { matchId, result }) =>
  api.put(`/events/${eventId}/matches/${matchId}/result`, result);
export const clearMatchResult = (eventId, matchId) => api.delete(`/events/${eventId}/matches/${matchId}/result`);
export const finishCompetition = (eventId) => api.post(`/events/${eventId}/finish`);
