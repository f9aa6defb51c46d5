import AxeBuilder from '@axe-core/playwright';
import { test } from './screenshots/fixtures.js';
import { openTab, pressButton } from './support/actions.js';
import { expect } from './support/fixtures.js';

const WCAG_A_AND_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Checks the loaded screen. The assertion is soft, so that one run reports every screen. */
async function expectNoViolations(page, screenName, { disabledRules = [] } = {}) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_A_AND_AA_TAGS)
    .disableRules(disabledRules)
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')} ${node.failureSummary}`),
  );
  expect.soft(descriptions, screenName).toEqual([]);
}

test('the sign-in screens meet WCAG A and AA', async ({ openApp }) => {
  const page = await openApp();
  await page.getByLabel('Email address').fill('mira@example.com');
  await expectNoViolations(page, 'Welcome');

  await pressButton(page, 'Email me a code');
  await page.getByLabel('6-digit code').waitFor();
  await expectNoViolations(page, 'Enter Code');
});

test('the tabs, a form and a sheet meet WCAG A and AA', async ({ demo, openApp }) => {
  const page = await openApp({ player: await demo.signInAs('mira') });
  await page.getByRole('heading', { name: /\d+ near you/ }).waitFor();
  // WCAG exempts map pins from the target size, because their position is essential.
  await expectNoViolations(page, 'Map', { disabledRules: ['target-size'] });

  for (const tabName of ['Discover', 'Plans', 'Inbox', 'Profile']) {
    await openTab(page, tabName);
    await page.getByRole('tab', { name: tabName, selected: true }).waitFor();
    await expectNoViolations(page, tabName);
  }

  await openTab(page, 'Map');
  await pressButton(page, 'Host a session');
  await page.getByRole('radio', { name: 'An address' }).click();
  await expectNoViolations(page, 'Host a session');

  await pressButton(page, /^Address/);
  await page.getByLabel('Search places').waitFor();
  await expectNoViolations(page, 'Place search');
});

test('the detail screens meet WCAG A and AA', async ({ demo, openApp }) => {
  const player = await demo.signInAs('mira');
  const { body: inbox } = await player.get('/conversations');
  const paths = [
    `/sessions/${demo.sessions.cthulhu.id}`,
    `/events/${demo.events.catanQualifier.id}`,
    `/stores/${demo.stores.dicehall.id}`,
    `/groups/${demo.groups.northernDice.id}`,
    `/conversations/${inbox.items[0].id}`,
    '/stats',
    '/settings',
  ];
  const page = await openApp({ player });

  for (const path of paths) {
    await page.goto(process.env.PREVIEW_URL + path);
    await page.getByRole('button', { name: 'Back', exact: true }).waitFor();
    await expectNoViolations(page, path);
  }
});
