import { api } from '../apiClient';

export const getEvent = (eventId) => api.get(`/events/${eventId}`);
export const createEvent = (fields) => api.post('/events', fields);
export const updateEvent = (eventId, changes) => api.patch(`/events/${eventId}`, changes);
export const cancelEvent = (eventId) => api.post(`/events/${eventId}/cancel`);
export const createRegistration = (eventId) => api.put(`/events/${eventId}/registration`);
export const deleteRegistration = (eventId) => api.delete(`/events/${eventId}/registration`);
export const joinWaitlist = (eventId) => api.post(`/events/${eventId}/waitlist`);
export const listRegistrations = (eventId, params) => api.get(`/events/${eventId}/registrations`, params);
export const removeEntrant = (eventId, userId) => api.delete(`/events/${eventId}/registrations/${userId}`);
