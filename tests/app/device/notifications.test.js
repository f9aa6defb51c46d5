import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { registerBackgroundTask } from '../../../device/backgroundTask';
import { notifications } from '../../../device/notifications';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');

// Registered on import, before the mocks are cleared for the first test.
const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;

const TARGET = { id: 'id', targetKind: 'session', targetId: 'azul' };
const NOTIFICATION = { ...TARGET, key: 'invite:azul', category: 'invites', title: 'Tom invited you', body: 'Azul' };
const TAP_RESPONSE = {
  actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
  notification: { request: { content: { data: TARGET } } },
};

test('shows a banner while the app is in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('presents at once, under its key, with the target', async () => {
  await notifications.present(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'invite:azul',
    content: { title: 'Tom invited you', body: 'Azul', sound: true, data: TARGET },
    trigger: { channelId: 'invites' },
  });
});

test('schedules a reminder for its date', async () => {
  const date = new Date('2027-03-04T18:00:00Z');

  await notifications.schedule({ ...NOTIFICATION, category: 'reminders' }, date);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { type: 'date', date, channelId: 'reminders' } }),
  );
});

test('creates the channels before the permission prompt, on Android only', async () => {
  let channelCountAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true, canAskAgain: true };
  });

  await notifications.requestPermission();

  expect(channelCountAtPrompt).toBe(Platform.select({ ios: 0, android: 6 }));
});

test('reports a permission that cannot be requested again', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await notifications.getPermission()).toEqual({ isGranted: false, canAskAgain: false });
});

test('lists the keys of the scheduled reminders', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'reminder:azul' }]);

  expect(await notifications.listScheduledKeys()).toEqual(['reminder:azul']);
});

test('clearAll removes reminders, presented notifications and the badge', async () => {
  await notifications.clearAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.setBadgeCountAsync).toHaveBeenCalledWith(0);
});

describe('taps', () => {
  test('reports the tap that launched the app, and consumes it', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
    const listener = jest.fn();

    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[TARGET]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('reports a tap while the app runs', () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    const [[handleResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;

    handleResponse(TAP_RESPONSE);

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });
});

describe('background task', () => {
  test('registers the task that it defined', async () => {
    await registerBackgroundTask(jest.fn());

    const [[taskName]] = TaskManager.defineTask.mock.calls;
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });

  test.each([
    ['Success', () => Promise.resolve()],
    ['Failed', () => Promise.reject(new Error('Request timed out'))],
  ])('reports %s to the system', async (resultName, runTask) => {
    await registerBackgroundTask(runTask);
    const [[, executeTask]] = TaskManager.defineTask.mock.calls;

    expect(await executeTask()).toBe(BackgroundTask.BackgroundTaskResult[resultName]);
  });
});
