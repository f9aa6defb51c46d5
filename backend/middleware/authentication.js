import { assertActiveProfile, assertNotSuspended, authenticateAccessToken } from '../services/auth/tokens.js';

export function getBearerToken(request) {
  return request.get('Authorization')?.replace(/^Bearer /, '');
}

/** Sets `request.userId`, `request.deviceId` and `request.userStatus` (null before Profile Setup). */
export function createAuthenticator(context) {
  return async (request, response, next) => {
    const { userId, deviceId, userStatus } = await authenticateAccessToken(context, getBearerToken(request));
    Object.assign(request, { userId, deviceId, userStatus });
    next();
  };
}

export function refuseSuspendedUser(request, response, next) {
  assertNotSuspended(request.userStatus);
  next();
}

export function requireProfile(request, response, next) {
  assertActiveProfile(request.userStatus);
  next();
}
