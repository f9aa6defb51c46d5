import { pickPlace, pressButton } from './actions.js';

/** Fills the required fields of the open store form. */
export async function fillStoreForm(page, { name }) {
  await page.getByLabel('Store name').fill(name);
  await pressButton(page, /^Address/);
  await pickPlace(page, '12 High Street, London');
  await pressButton(page, 'Confirm place');
}

/** Gives `dayName` hours of its own in the open store form. */
export async function addDifferentHours(page, { dayName, closingTime }) {
  await pressButton(page, 'Add different hours');
  const group = page.getByRole('group', { name: 'Other hours' }).last();
  await group.getByRole('checkbox', { name: dayName }).click();
  await group.getByLabel('Closing time').fill(closingTime);
}
