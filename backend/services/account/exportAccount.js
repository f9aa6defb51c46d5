import { findAccount, findExportLists } from '../../models/accountExport.js';
import { findOwnProfile } from '../../models/users.js';

export async function exportAccount({ database, clock, rateLimiter }, { userId }) {
  await rateLimiter.consume('exports', userId);
  return {
    exportedAt: clock.getNow(),
    account: await findAccount(database, userId),
    profile: (await findOwnProfile(database, userId)) ?? null,
    ...(await findExportLists(database, userId)),
  };
}
