import { subHours } from 'date-fns';
import { roundPositionsReportedBefore } from '../models/users.js';

const EXACT_POSITION_LIFETIME_HOURS = 24;

export function roundExpiredPositions({ database, clock }) {
  return roundPositionsReportedBefore(database, subHours(clock.getNow(), EXACT_POSITION_LIFETIME_HOURS));
}
