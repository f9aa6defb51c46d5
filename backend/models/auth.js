import sql from 'sql-template-tag';

/** Replaces any earlier code and keeps the failure count. Resolves to false while sign-in is locked. */
export async function upsertSignInCode(database, { emailHash, codeHash, expiresAt, now }) {
  const rowCount = await database.execute(sql`
    INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES (${emailHash}, ${codeHash}, ${expiresAt})
    ON CONFLICT (email_hash) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at
    WHERE sign_in_codes.locked_until IS NULL OR sign_in_codes.locked_until <= ${now}`);
  return rowCount === 1;
}

export function lockSignInCode(transaction, emailHash) {
  return transaction.queryRow(sql`
    SELECT code_hash AS "codeHash", expires_at AS "expiresAt", failure_count AS "failureCount",
      locked_until AS "lockedUntil"
    FROM sign_in_codes WHERE email_hash = ${emailHash} FOR UPDATE`);
}

export function incrementFailureCount(transaction, emailHash) {
  return transaction.execute(sql`
    UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE email_hash = ${emailHash}`);
}

export function findSignInLockout(database, emailHash) {
  return database.queryRow(
    sql`SELECT locked_until AS "lockedUntil" FROM sign_in_codes WHERE email_hash = ${emailHash}`,
  );
}

export function setSignInLockout(transaction, { emailHash, lockedUntil }) {
  return transaction.execute(sql`
    UPDATE sign_in_codes SET code_hash = NULL, failure_count = 0, locked_until = ${lockedUntil}
    WHERE email_hash = ${emailHash}`);
}

export function deleteSignInCode(transaction, emailHash) {
  return transaction.execute(sql`DELETE FROM sign_in_codes WHERE email_hash = ${emailHash}`);
}

export function upsertAccount(database, { email, now }) {
  return database.queryRow(sql`
    INSERT INTO accounts (email, created_at) VALUES (${email}, ${now})
    ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id`);
}

export function insertDevice(database, { accountId, tokenHash, expiresAt }) {
  return database.queryRow(sql`
    INSERT INTO devices (account_id, refresh_token_hash, expires_at) VALUES (${accountId}, ${tokenHash}, ${expiresAt})
    RETURNING id, account_id AS "accountId"`);
}

function matchesRefreshToken(tokenHash) {
  return sql`(refresh_token_hash = ${tokenHash} OR previous_refresh_token_hash = ${tokenHash})`;
}

/** The presented token stays valid as the previous one, so that a lost response signs nobody out. */
export function rotateRefreshToken(database, { presentedHash, tokenHash, expiresAt, now }) {
  return database.queryRow(sql`
    UPDATE devices
    SET refresh_token_hash = ${tokenHash}, previous_refresh_token_hash = ${presentedHash}, expires_at = ${expiresAt}
    WHERE ${matchesRefreshToken(presentedHash)} AND expires_at > ${now}
    RETURNING id, account_id AS "accountId"`);
}

export function deleteDeviceByToken(database, tokenHash) {
  return database.queryRow(sql`DELETE FROM devices WHERE ${matchesRefreshToken(tokenHash)} RETURNING id`);
}

export function findDeviceUser(database, deviceId) {
  return database.queryRow(sql`
    SELECT devices.id AS "deviceId", devices.account_id AS "userId", users.status AS "userStatus"
    FROM devices LEFT JOIN users ON users.id = devices.account_id WHERE devices.id = ${deviceId}`);
}
