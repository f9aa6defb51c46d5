import { hash, randomBytes } from 'node:crypto';
import { addDays, fromUnixTime, getUnixTime } from 'date-fns';
import jwt from 'jsonwebtoken';
import { ForbiddenError, UnauthenticatedError } from '../../errors.js';
import { deleteDeviceByToken, findDeviceUser, insertDevice, rotateRefreshToken } from '../../models/auth.js';

const ACCESS_TOKEN_LIFETIME = '15m';
const REFRESH_TOKEN_LIFETIME_DAYS = 90;

function hashRefreshToken(refreshToken) {
  return hash('sha256', refreshToken, 'base64url');
}

function generateRefreshToken(now) {
  const refreshToken = randomBytes(32).toString('base64url');
  const expiresAt = addDays(now, REFRESH_TOKEN_LIFETIME_DAYS);
  return { refreshToken, tokenHash: hashRefreshToken(refreshToken), expiresAt };
}

export function signAccessToken({ config, clock }, device) {
  const claims = { sub: device.accountId, deviceId: device.id, iat: getUnixTime(clock.getNow()) };
  return jwt.sign(claims, config.secretKey, { expiresIn: ACCESS_TOKEN_LIFETIME });
}

function verifyAccessToken({ config, clock }, accessToken) {
  try {
    const clockTimestamp = getUnixTime(clock.getNow());
    return jwt.verify(accessToken, config.secretKey, { algorithms: ['HS256'], clockTimestamp });
  } catch (error) {
    throw new UnauthenticatedError(error instanceof jwt.TokenExpiredError ? 'token_expired' : 'unauthenticated');
  }
}

export async function registerDevice(context, { accountId }) {
  const { refreshToken, tokenHash, expiresAt } = generateRefreshToken(context.clock.getNow());
  const device = await insertDevice(context.database, { accountId, tokenHash, expiresAt });
  return { accessToken: signAccessToken(context, device), refreshToken };
}

export async function refreshTokens(context, { refreshToken: presentedToken }) {
  const now = context.clock.getNow();
  const { refreshToken, tokenHash, expiresAt } = generateRefreshToken(now);
  const presentedHash = hashRefreshToken(presentedToken);
  const device = await rotateRefreshToken(context.database, { presentedHash, tokenHash, expiresAt, now });
  if (!device) {
    throw new UnauthenticatedError();
  }
  return { accessToken: signAccessToken(context, device), refreshToken };
}

export async function signOut({ database, realtime }, { refreshToken }) {
  const device = await deleteDeviceByToken(database, hashRefreshToken(refreshToken));
  if (device) {
    realtime.disconnectDevice(device.id);
  }
}

/** Reads the device's row on every call, so that sign-out, suspension and deletion apply at once. */
export async function authenticateAccessToken(context, accessToken) {
  const { deviceId, exp } = verifyAccessToken(context, accessToken);
  const deviceUser = await findDeviceUser(context.database, deviceId);
  if (!deviceUser) {
    throw new UnauthenticatedError();
  }
  return { ...deviceUser, tokenExpiresAt: fromUnixTime(exp) };
}

export function assertNotSuspended(userStatus) {
  if (userStatus === 'suspended') {
    throw new ForbiddenError('account_suspended', 'Your account is suspended');
  }
}

export function assertActiveProfile(userStatus) {
  assertNotSuspended(userStatus);
  if (userStatus !== 'active') {
    throw new ForbiddenError('profile_required', 'Set up your profile first');
  }
}
