import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@tablemoot/schemas/auth';
import { addMinutes, formatDistanceStrict } from 'date-fns';
import { runInTransaction } from '../../adapters/database.js';
import { RateLimitError, RefusalError, ValidationError } from '../../errors.js';
import {
  deleteSignInCode,
  findSignInLockout,
  incrementFailureCount,
  lockSignInCode,
  setSignInLockout,
  upsertAccount,
  upsertSignInCode,
} from '../../models/auth.js';
import { findOwnProfile } from '../../models/users.js';
import { renderSignInEmail } from '../../templates/signInEmail.js';
import { registerDevice } from './tokens.js';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MINUTES = 15;

function computeKeyedHash({ secretKey }, text) {
  return createHmac('sha256', secretKey).update(text).digest('base64url');
}

function createLockoutError({ lockedUntil, now }) {
  const remainingTime = formatDistanceStrict(lockedUntil, now, { unit: 'minute', roundingMethod: 'ceil' });
  return new RateLimitError(`Too many wrong codes. Try again in ${remainingTime}.`, 'sign_in_locked');
}

export async function requestSignInCode(
  { config, database, clock, mailer, rateLimiter, logger },
  { email, ipAddress },
) {
  const emailHash = computeKeyedHash(config, email);
  await rateLimiter.consume('codesPerAddress', computeKeyedHash(config, ipAddress));
  await rateLimiter.consume('codesPerEmail', emailHash);
  await rateLimiter.consume('dailyCodesPerEmail', emailHash);

  const now = clock.getNow();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHash = computeKeyedHash(config, `${email} ${code}`);
  const expiresAt = addMinutes(now, SIGN_IN_CODE_LIFETIME_MINUTES);
  if (!(await upsertSignInCode(database, { emailHash, codeHash, expiresAt, now }))) {
    const { lockedUntil } = await findSignInLockout(database, emailHash);
    throw createLockoutError({ lockedUntil, now });
  }

  try {
    await mailer.sendMail({ to: email, ...renderSignInEmail({ code }) });
  } catch (error) {
    // The error's message can quote the recipient's address.
    logger.error({ code: error.code, responseCode: error.responseCode }, 'SMTP delivery failed');
    throw new RefusalError(503, 'mail_unavailable', 'We couldn’t send the email. Try again in a moment.');
  }
}

/** Returns the refusal instead of throwing it, because the transaction must commit the failure count. */
async function consumeSignInCode(transaction, { emailHash, codeHash, now }) {
  const signInCode = await lockSignInCode(transaction, emailHash);
  if (signInCode?.lockedUntil > now) {
    return createLockoutError({ lockedUntil: signInCode.lockedUntil, now });
  }
  if (!signInCode?.codeHash || signInCode.expiresAt <= now) {
    return new ValidationError({ code: 'That code has expired. Ask for a new one.' }, 'code_expired');
  }
  if (signInCode.codeHash === codeHash) {
    await deleteSignInCode(transaction, emailHash);
    return null;
  }
  if (signInCode.failureCount + 1 >= MAX_FAILURE_COUNT) {
    const lockedUntil = addMinutes(now, LOCKOUT_MINUTES);
    await setSignInLockout(transaction, { emailHash, lockedUntil });
    return createLockoutError({ lockedUntil, now });
  }
  await incrementFailureCount(transaction, emailHash);
  return new ValidationError({ code: 'That code isn’t right. Check the latest email.' }, 'wrong_code');
}

export async function verifySignInCode(context, { email, code }) {
  const { config, database, clock } = context;
  const now = clock.getNow();
  const emailHash = computeKeyedHash(config, email);
  const codeHash = computeKeyedHash(config, `${email} ${code}`);

  const refusal = await runInTransaction(database, (transaction) =>
    consumeSignInCode(transaction, { emailHash, codeHash, now }),
  );
  if (refusal) {
    throw refusal;
  }

  const account = await upsertAccount(database, { email, now });
  const tokens = await registerDevice(context, { accountId: account.id });
  return { ...tokens, accountId: account.id, user: (await findOwnProfile(database, account.id)) ?? null };
}
