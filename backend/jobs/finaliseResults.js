import { lockSessionsDueForFinal } from '../models/results.js';
import { finaliseIfDue } from '../services/results/finalise.js';
import { processInBatches } from './processInBatches.js';

export function finaliseResults(context) {
  return processInBatches(context.database, {
    claimRows: (transaction, limit) => lockSessionsDueForFinal(transaction, { now: context.clock.getNow(), limit }),
    processRow: (transaction, session) => finaliseIfDue(context, transaction, session.id),
  });
}
