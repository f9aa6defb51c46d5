import * as Calendar from 'expo-calendar/legacy';

export const calendar = {
  /** Opens the system's event form, filled in. */
  async addEntry({ title, startAt, endAt, timezone, address, notes }) {
    const { granted } = await Calendar.requestCalendarPermissionsAsync();
    if (granted) {
      await Calendar.createEventInCalendarAsync({
        title,
        startDate: new Date(startAt),
        endDate: new Date(endAt),
        timeZone: timezone,
        // The iOS record rejects null for these two fields.
        location: address ?? '',
        notes: notes ?? '',
      });
    }
    return { isDenied: !granted };
  },
};
