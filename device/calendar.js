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
        location: address,
        notes,
      });
    }
    return { isDenied: !granted };
  },
};
