import { markEndedEventsPast } from '../models/events.js';

export function endEvents({ database, clock }) {
  return markEndedEventsPast(database, clock.getNow());
}
