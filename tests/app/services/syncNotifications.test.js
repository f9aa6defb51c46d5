import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setApiUrl } from '../../../services/apiClient';
import { clearOnSignOut } from '../../../services/notifications/clearOnSignOut';
import { syncInBackground } from '../../../services/notifications/syncInBackground';
import { syncNotifications } from '../../../services/notifications/syncNotifications';
import { useAuthStore } from '../../../state/authStore';

const CREDENTIALS = { accountId: 'mira', accessToken: 'token' };
const PAGE_SIZE = 2;
const HOUR_MS = 3_600_000;
const SERVER_TIME = Date.parse('2020-03-04T12:00:00Z');
const REMINDER = { key: 'reminder:azul', remindAt: new Date(SERVER_TIME + HOUR_MS).toISOString() };

let server;
let apiUrl;
let account;
let notifications;

/** GET /notifications/sync over `account`. The cursor is an index into `account.items`. */
function handleRequest(request, response) {
  const cursor = new URL(request.url, apiUrl).searchParams.get('cursor');
  const startIndex = cursor === null ? account.items.length : Number(cursor);
  const items = account.items.slice(startIndex, startIndex + PAGE_SIZE);
  const endIndex = startIndex + items.length;
  const page = { ...account, items, cursor: String(endIndex), hasMore: endIndex < account.items.length };
  const isCursorValid = startIndex <= account.items.length;
  account.onRequest?.();
  response
    .writeHead(isCursorValid ? 200 : 400, { Connection: 'close', 'X-Server-Time': SERVER_TIME })
    .end(JSON.stringify(isCursorValid ? page : { error: 'invalid_request' }));
}

function createFakeAdapter() {
  const scheduledDates = new Map();
  return {
    scheduledDates,
    getPermission: jest.fn(async () => ({ isGranted: true })),
    present: jest.fn(),
    setBadgeCount: jest.fn(),
    schedule: async ({ key }, date) => scheduledDates.set(key, date),
    cancel: async (key) => scheduledDates.delete(key),
    listScheduledKeys: async () => [...scheduledDates.keys()],
    clearAll: async () => scheduledDates.clear(),
  };
}

const runSync = (options) => syncNotifications({ notifications, ...options });
const listPresentedKeys = () => notifications.present.mock.calls.map(([item]) => item.key);
const addItems = (...keys) => account.items.push(...keys.map((key) => ({ key, shouldPresent: true })));

beforeEach(async () => {
  server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  apiUrl = `http://127.0.0.1:${server.address().port}`;
  setApiUrl(apiUrl);
  await AsyncStorage.clear();
  useAuthStore.setState({ credentials: CREDENTIALS });
  account = { items: [{ key: 'history', shouldPresent: true }], reminders: [REMINDER], unreadCount: 1 };
  notifications = createFakeAdapter();
  await runSync();
});

afterEach(() => once(server.close(), 'close'));

test('presents no history on a new device', () => {
  expect(listPresentedKeys()).toEqual([]);
});

test('sets the badge to the unread count', () => {
  expect(notifications.setBadgeCount).toHaveBeenCalledWith(1);
});

test('presents each new item once, in order, across pages', async () => {
  addItems('a', 'b', 'c');

  await runSync();
  await runSync();

  expect(listPresentedKeys()).toEqual(['a', 'b', 'c']);
});

test('presents an item once when a signal arrives during a sync', async () => {
  addItems('a');
  let overlappingSync;
  account.onRequest = () => (overlappingSync ??= runSync());

  await runSync();
  await overlappingSync;

  expect(listPresentedKeys()).toEqual(['a']);
});

test('skips an item that the server silenced', async () => {
  account.items.push({ key: 'muted', shouldPresent: false });

  await runSync();

  expect(listPresentedKeys()).toEqual([]);
});

test('skips an item that is on screen', async () => {
  addItems('open', 'other');

  await runSync({ isOnScreen: ({ key }) => key === 'open' });

  expect(listPresentedKeys()).toEqual(['other']);
});

test('presents an item on the next sync after a failure', async () => {
  addItems('a');
  notifications.getPermission.mockRejectedValueOnce(new Error('Module unavailable'));
  await expect(runSync()).rejects.toThrow('Module unavailable');

  await runSync();

  expect(listPresentedKeys()).toEqual(['a']);
});

test('takes a new cursor when the server refuses the stored one', async () => {
  account.items = [];
  await runSync();
  addItems('a');

  await runSync();

  expect(listPresentedKeys()).toEqual(['a']);
});

test('presents and schedules nothing without the permission', async () => {
  notifications.getPermission.mockResolvedValue({ isGranted: false });
  addItems('a');

  await runSync();

  expect([...listPresentedKeys(), ...notifications.scheduledDates.keys()]).toEqual([]);
});

test('works from the background task, which loads the credentials itself', async () => {
  useAuthStore.setState({ credentials: null });
  setApiUrl(undefined);
  addItems('a');
  const secureStorage = { getItem: async () => JSON.stringify(CREDENTIALS) };

  await syncInBackground({ device: { notifications, secureStorage }, apiUrl });

  expect(listPresentedKeys()).toEqual(['a']);
});

describe('reminders', () => {
  test('are scheduled by the device clock when it differs from the server', () => {
    expect((notifications.scheduledDates.get(REMINDER.key) - Date.now()) / HOUR_MS).toBeCloseTo(1, 1);
  });

  test('are replaced by the list from the server', async () => {
    account.reminders = [{ ...REMINDER, key: 'reminder:brass' }];

    await runSync();

    expect(await notifications.listScheduledKeys()).toEqual(['reminder:brass']);
  });

  test('are not repeated by the server copy after the device fired them', async () => {
    notifications.scheduledDates.delete(REMINDER.key);
    account.reminders = [];
    await runSync();
    addItems(REMINDER.key);

    await runSync();

    expect(listPresentedKeys()).toEqual([]);
  });

  test('are presented from the server copy when the device is late', async () => {
    account.reminders = [];
    await runSync();
    addItems(REMINDER.key);

    await runSync();

    expect(listPresentedKeys()).toEqual([REMINDER.key]);
  });
});

describe('sign-out', () => {
  test('removes the reminders and the cursor', async () => {
    const stop = clearOnSignOut(notifications);

    useAuthStore.setState({ credentials: null });

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
    expect(await notifications.listScheduledKeys()).toEqual([]);
    stop();
  });

  test('discards a response that arrives afterwards', async () => {
    addItems('a');
    account.onRequest = () => useAuthStore.setState({ credentials: null });

    await runSync();

    expect(listPresentedKeys()).toEqual([]);
  });
});
