import { runInTransaction } from '../adapters/database.js';

const BATCH_SIZE = 100;

/**
 * Runs one transaction per batch until no full batch is left.
 * `claimRows(transaction, limit)` locks its rows; once they are processed it must not return them again.
 */
export async function processInBatches(database, { claimRows, processRow }) {
  let rowCount;
  do {
    rowCount = await runInTransaction(database, async (transaction) => {
      const rows = await claimRows(transaction, BATCH_SIZE);
      for (const row of rows) {
        await processRow(transaction, row);
      }
      return rows.length;
    });
  } while (rowCount === BATCH_SIZE);
}
