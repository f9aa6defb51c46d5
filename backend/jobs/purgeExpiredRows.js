import { subDays } from 'date-fns';
import { runInTransaction } from '../adapters/database.js';
import {
  deleteDevicesExpiredBefore,
  deleteNotificationsCreatedBefore,
  deleteSignInCodesExpiredBefore,
  deleteUnattachedMedia,
  lockMediaCheckedBefore,
  markMediaChecked,
} from '../models/retention.js';

const BATCH_SIZE = 500;
// A backlog is spread over several runs, so that it delays neither reminders nor a shutdown.
const MAX_BATCH_COUNT = 20;

// A code's row also holds the failure count and the lock, which must outlast the code.
const SIGN_IN_CODE_RETENTION_DAYS = 1;
const NOTIFICATION_RETENTION_DAYS = 90;
// An offline phone's outbox can hold the URL of an upload that it has yet to attach.
const UPLOAD_RETENTION_DAYS = 30;

/** `processBatch(limit)` resolves to the number of rows that it processed. */
async function runBatches(processBatch) {
  for (let batchCount = 0; batchCount < MAX_BATCH_COUNT; batchCount += 1) {
    if ((await processBatch(BATCH_SIZE)) < BATCH_SIZE) {
      return;
    }
  }
}

function purgeUploadBatch(database, { now, limit }) {
  return runInTransaction(database, async (transaction) => {
    // The lock excludes a concurrent attachment, and the later statement sees every earlier one.
    const mediaIds = await lockMediaCheckedBefore(transaction, { cutoff: subDays(now, UPLOAD_RETENTION_DAYS), limit });
    await deleteUnattachedMedia(transaction, mediaIds);
    await markMediaChecked(transaction, { mediaIds, now });
    return mediaIds.length;
  });
}

export async function purgeExpiredRows({ database, clock }) {
  const now = clock.getNow();
  const codeCutoff = subDays(now, SIGN_IN_CODE_RETENTION_DAYS);
  const notificationCutoff = subDays(now, NOTIFICATION_RETENTION_DAYS);

  await runBatches((limit) => deleteSignInCodesExpiredBefore(database, { cutoff: codeCutoff, limit }));
  await runBatches((limit) => deleteDevicesExpiredBefore(database, { cutoff: now, limit }));
  await runBatches((limit) => deleteNotificationsCreatedBefore(database, { cutoff: notificationCutoff, limit }));
  await runBatches((limit) => purgeUploadBatch(database, { now, limit }));
}
