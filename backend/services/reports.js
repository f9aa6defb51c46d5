import { runInTransaction } from '../adapters/database.js';
import { ConflictError, requireAvailable } from '../errors.js';
import { findReportTarget, upsertReport } from '../models/reports.js';
import { applyBlock } from './blocks.js';

/** With `shouldBlock`, also blocks the content's author. */
export async function createReport(context, { reporterId, targetKind, targetId, reason, shouldBlock }) {
  await context.rateLimiter.consume('contacts', reporterId);
  return runInTransaction(context.database, async (transaction) => {
    const ids = { reporterId, targetKind, targetId };
    const target = requireAvailable(await findReportTarget(transaction, ids));
    if (target.authorId === reporterId) {
      throw new ConflictError('cannot_report_self', 'You can’t report yourself');
    }
    if (shouldBlock) {
      await applyBlock(context, transaction, { blockerId: reporterId, blockedId: target.authorId });
    }
    return upsertReport(transaction, { ...ids, reason, target, now: context.clock.getNow() });
  });
}
