/**
 * Takes the page's device offline and restarts the app, at `path` if given. A phone holds the app's own files, so the
 * preview's files are still served. `page.context().setOffline(false)` restores the connection.
 */
export async function restartOffline(page, path = '/') {
  const context = page.context();
  await context.route(`${process.env.PREVIEW_URL}/**`, async (route) => {
    const response = await fetch(route.request().url());
    const body = Buffer.from(await response.arrayBuffer());
    await route.fulfill({ status: response.status, contentType: response.headers.get('content-type'), body });
  });
  // Chromium treats a fulfilled document as public, so it needs this permission to call the backend on loopback.
  await context.grantPermissions(['local-network-access']);
  await context.setOffline(true);
  await page.goto(process.env.PREVIEW_URL + path);
}

/** Resolves to everything that the page's device has stored, as one string. */
export function readDeviceStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
