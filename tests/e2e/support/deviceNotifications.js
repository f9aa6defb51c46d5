// The state of dev/adapters/notifications.js.
const STORAGE_KEY = 'preview.notifications';

/** Resolves to the notifications that the device has `'presented'` or `'scheduled'`. */
export function listDeviceNotifications(page, listName) {
  const readList = ([key, name]) => Object.values(JSON.parse(localStorage.getItem(key))?.[name] ?? {});
  return page.evaluate(readList, [STORAGE_KEY, listName]);
}

/** Applies `changes` (`permission` or `tappedKey`) to the device's notification state and restarts the app. */
export async function restartWithNotificationState(page, changes) {
  await page.evaluate(
    ([key, fields]) =>
      localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), ...fields })),
    [STORAGE_KEY, changes],
  );
  await page.reload();
}
