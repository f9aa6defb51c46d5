/* global jest */
// Jest applies this to every test. jest-expo lacks the package's Android modules, so the package fails on import.
export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove() {} }));
export const cancelAllScheduledNotificationsAsync = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const getAllScheduledNotificationsAsync = jest.fn(async () => []);
export const getLastNotificationResponse = jest.fn(() => null);
export const getPermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }));
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setBadgeCountAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
