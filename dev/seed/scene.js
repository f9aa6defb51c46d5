import { TZDate } from '@date-fns/tz';
import { addDays, addHours, format } from 'date-fns';

const LOCAL_TIME_FORMAT = "yyyy-MM-dd'T'HH:mm";

/** The state that the seed functions share. Each adds what it creates, keyed by a short name. */
export function createScene(context) {
  const seedTime = context.clock.getNow();

  return {
    context,
    /** Users by handle. */
    players: {},
    /** Session details by name. */
    sessions: {},

    /** Sets the clock to `dayOffset` days from the time of seeding; a negative offset creates history. */
    setClock(dayOffset) {
      context.clock.setNow(addHours(seedTime, dayOffset * 24));
    },

    /** `startLocal` and `endLocal` for `time` ("19:00") on the day `dayOffset` days from today in `timezone`. */
    getLocalTimes({ dayOffset, time, hourCount = 3, timezone = 'Europe/London' }) {
      const start = addDays(new TZDate(seedTime, timezone), dayOffset);
      start.setHours(...time.split(':').map(Number));
      return {
        startLocal: format(start, LOCAL_TIME_FORMAT),
        endLocal: format(addHours(start, hourCount), LOCAL_TIME_FORMAT),
      };
    },
  };
}
