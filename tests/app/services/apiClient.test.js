import { once } from 'node:events';
import { createServer } from 'node:http';
import { api, setApiUrl } from '../../../services/apiClient';
import { getCredentials, restoreCredentials } from '../../../services/credentials';
import { NetworkError, RefusalError, ServerError } from '../../../services/errors';

const STORED_CREDENTIALS = { accountId: 'account', accessToken: 'expired', refreshToken: 'first' };

let server;

function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' }).end(JSON.stringify(body));
}

/** Serves an API that accepts only the access token "fresh". Resolves to the mock that answers refreshes. */
async function startApi(respondToRefresh) {
  const handleRefresh = jest.fn(respondToRefresh);
  server = createServer((request, response) => {
    if (request.url === '/auth/refresh') {
      handleRefresh(response);
    } else if (request.headers.authorization === 'Bearer fresh') {
      sendJson(response, 200, { path: request.url });
    } else {
      sendJson(response, 401, { error: 'token_expired' });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  setApiUrl(`http://127.0.0.1:${server.address().port}`);
  await restoreCredentials({ getItem: async () => JSON.stringify(STORED_CREDENTIALS), setItem() {}, deleteItem() {} });
  return handleRefresh;
}

afterEach(() => once(server.close(), 'close'));

test('refreshes once for concurrent requests and repeats them', async () => {
  const handleRefresh = await startApi((response) =>
    sendJson(response, 200, { accessToken: 'fresh', refreshToken: 'second' }),
  );

  expect(await Promise.all([api.get('/a'), api.get('/b')])).toEqual([{ path: '/a' }, { path: '/b' }]);
  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

test('signs out when the refresh is refused', async () => {
  await startApi((response) => sendJson(response, 401, { error: 'unauthenticated' }));

  await expect(api.get('/a')).rejects.toBeInstanceOf(RefusalError);
  expect(getCredentials()).toBeNull();
});

test('stays signed in when the refresh gets no response', async () => {
  await startApi((response) => response.destroy());

  await expect(api.get('/a')).rejects.toBeInstanceOf(NetworkError);
  expect(getCredentials()).toEqual(STORED_CREDENTIALS);
});

test('stays signed in when a captive portal answers the refresh with 401', async () => {
  await startApi((response) => sendJson(response, 401, 'Sign in to the Wi-Fi'));

  await expect(api.get('/a')).rejects.toBeInstanceOf(ServerError);
  expect(getCredentials()).toEqual(STORED_CREDENTIALS);
});
