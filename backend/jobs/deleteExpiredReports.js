import { subDays } from 'date-fns';
import { deleteReportsClosedBefore } from '../models/reports.js';

const CLOSED_REPORT_RETENTION_DAYS = 90;

export function deleteExpiredReports({ database, clock }) {
  return deleteReportsClosedBefore(database, subDays(clock.getNow(), CLOSED_REPORT_RETENTION_DAYS));
}
