import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { setServerTime } from '../state/clockStore';
import { clearCredentials, getCredentials, saveCredentials } from './credentials';
import { NetworkError, RefusalError, ServerError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

const http = axios.create({ timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

const suspensionListeners = new Set();

let pendingRefresh = null;

export function setApiUrl(apiUrl) {
  http.defaults.baseURL = apiUrl;
}

/** Resolves a server path, such as an image's `url`, against the API's address. */
export function resolveApiUrl(path) {
  return http.defaults.baseURL + path;
}

/** Calls `listener` when a request is refused because the account is suspended. Returns a function that unsubscribes. */
export function subscribeToSuspension(listener) {
  suspensionListeners.add(listener);
  return () => suspensionListeners.delete(listener);
}

async function sendRequest(config, accessToken) {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  const response = await http.request({ ...config, headers }).catch(() => {
    throw new NetworkError({ isOffline: !onlineManager.isOnline() });
  });

  const { status, data } = response;
  if (response.headers['x-server-time']) {
    setServerTime(Number(response.headers['x-server-time']));
  }
  if (status < 300) {
    return data;
  }
  if (data?.error === 'account_suspended') {
    suspensionListeners.forEach((listener) => listener());
  }
  // A 4xx without our error body came from a proxy or a captive portal, so it is no refusal.
  throw status < 500 && data?.error ? new RefusalError({ ...data, status }) : new ServerError(data?.message);
}

async function exchangeRefreshToken() {
  const credentials = getCredentials();
  const data = { refreshToken: credentials?.refreshToken };
  try {
    const tokens = await sendRequest({ method: 'post', url: '/auth/refresh', data });
    if (getCredentials() === credentials) {
      await saveCredentials({ ...credentials, ...tokens });
    }
  } catch (error) {
    if (error.status === 401 && getCredentials() === credentials) {
      await clearCredentials();
    }
    throw error;
  }
}

/** Concurrent callers share one refresh. Only a refused refresh signs the user out. */
export function refreshAccessToken() {
  pendingRefresh ??= exchangeRefreshToken().finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}

async function sendAuthenticatedRequest(config) {
  const credentials = getCredentials();
  // A request must never repeat with the token of an account that signed in meanwhile.
  const isSameAccount = () => credentials && getCredentials()?.accountId === credentials.accountId;
  try {
    return await sendRequest(config, credentials?.accessToken);
  } catch (error) {
    if (error.status === 401 && getCredentials() === credentials && credentials) {
      await refreshAccessToken();
    }
    if (error.status !== 401 || !isSameAccount()) {
      throw error;
    }
    return sendRequest(config, getCredentials().accessToken);
  }
}

/** Each method resolves to the response's body, or rejects with an error from errors.js. */
export const api = {
  get: (url, params) => sendAuthenticatedRequest({ method: 'get', url, params }),
  post: (url, data) => sendAuthenticatedRequest({ method: 'post', url, data }),
  put: (url, data) => sendAuthenticatedRequest({ method: 'put', url, data }),
  patch: (url, data) => sendAuthenticatedRequest({ method: 'patch', url, data }),
  delete: (url) => sendAuthenticatedRequest({ method: 'delete', url }),

  /** `parts` maps multipart field names to strings or to file parts from a device adapter. */
  upload(url, parts, { onUploadProgress } = {}) {
    const data = new FormData();
    Object.entries(parts).forEach(([name, part]) => data.append(name, part));
    return sendAuthenticatedRequest({ method: 'post', url, data, timeout: UPLOAD_TIMEOUT_MS, onUploadProgress });
  },
};
