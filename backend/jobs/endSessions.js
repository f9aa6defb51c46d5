import { markEndedSessions } from '../models/results.js';
import { notifyAboutSession } from '../services/sessions/notifications.js';
import { processInBatches } from './processInBatches.js';

export function endSessions(context) {
  return processInBatches(context.database, {
    claimRows: (transaction, limit) => markEndedSessions(transaction, { now: context.clock.getNow(), limit }),
    async processRow(transaction, session) {
      if (!session.resultsSavedAt) {
        await notifyAboutSession(context, transaction, { session, kind: 'resultsDue', userIds: [session.hostId] });
      }
    },
  });
}
