import { fileURLToPath } from 'node:url';

const PHOTO_PATH = fileURLToPath(new URL('../../../assets/icon.png', import.meta.url));

/** Presses the button named `name`: an exact string or a pattern. `scope` is a page or a locator. */
export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Text on the screen in front. Screens below it in the stack stay mounted but hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function signIn(page, { backend, email }) {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Email me a code');
  const codeInput = page.getByLabel('6-digit code');
  await codeInput.waitFor();
  await codeInput.fill(backend.inbox.listMails(email)[0].text.match(/\d{6}/)[0]);
}

export async function choosePhoto(page) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(PHOTO_PATH);
}

/** Picks the first result for `text` in the open place search. */
export async function pickPlace(page, text) {
  await page.getByLabel('Search places').fill(text);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /London/ })
    .first()
    .click();
}

export async function completeProfileSetup(page, { displayName, handle }) {
  await page.getByLabel('Display name').fill(displayName);
  await page.getByLabel('Handle').fill(handle);
  await pressButton(page, /^Home area/);
  await pickPlace(page, 'London');
  await pressButton(page, 'Continue');
}

/** Fills the open Host form with a public session at an address in London. */
export async function fillSessionForm(page, { gameName }) {
  await page.getByRole('textbox', { name: 'Game', exact: true }).fill(gameName);
  await page.getByRole('radio', { name: 'An address' }).click();
  await pressButton(page, /^Address/);
  await pickPlace(page, '12 High Street, London');
  await pressButton(page, 'Confirm place');
}

/** Drags the Map tab's map to the left by `distance` points. */
export async function dragMap(page, { distance = 340 } = {}) {
  await page.mouse.move(370, 220);
  await page.mouse.down();
  await page.mouse.move(370 - distance, 220, { steps: 10 });
  await page.mouse.up();
}
