import { createDirectChat, sendMessage } from '../../backend/tests/support/chat.js';
import { getVisibleText, openTab, pressButton } from './support/actions.js';
import { listStoredMessages, sendPhoto, sendText } from './support/chat.js';
import { expect, test } from './support/fixtures.js';
import { restartOffline } from './support/offline.js';

const getRetryTag = (page) => getVisibleText(page, 'Not sent · Tap to retry');

async function openChatOffline({ backend, openApp }) {
  const chat = await createDirectChat(backend);
  await sendMessage(chat.recipientSocket, chat.conversation, { text: 'Are you coming?' });
  const page = await openApp({ player: chat.sender, path: chat.path });
  await getVisibleText(page, 'Are you coming?').waitFor();
  await page.context().setOffline(true);
  await getVisibleText(page, "You're offline. Messages send when you’re back.").waitFor();
  return { chat, page };
}

async function reconnectAndListSentMessages({ chat, page }) {
  await page.context().setOffline(false);
  await expect(page.getByText(/^\d\d:\d\d · Sent$/)).toBeVisible();
  await expect(getRetryTag(page)).toHaveCount(0);
  return (await listStoredMessages(chat)).filter((message) => message.sender.id === chat.sender.id);
}

test('acceptance 8: a message sent offline is delivered once and its retry tag clears', async ({
  backend,
  openApp,
}) => {
  const { chat, page } = await openChatOffline({ backend, openApp });

  await sendText(page, 'On my way');
  await expect(getRetryTag(page)).toBeVisible();

  expect(await reconnectAndListSentMessages({ chat, page })).toMatchObject([{ text: 'On my way' }]);
  await expect(getVisibleText(page, 'On my way')).toHaveCount(1);
});

test('acceptance 8: a message survives a restart while offline', async ({ backend, openApp }) => {
  const { chat, page } = await openChatOffline({ backend, openApp });
  await sendText(page, 'On my way');
  await getRetryTag(page).waitFor();

  await restartOffline(page, chat.path);
  await expect(getVisibleText(page, 'Are you coming?')).toBeVisible();
  await expect(getRetryTag(page)).toBeVisible();

  expect(await reconnectAndListSentMessages({ chat, page })).toMatchObject([{ text: 'On my way' }]);
});

test('acceptance 8: a photo survives a restart while offline and is delivered once', async ({ backend, openApp }) => {
  const { chat, page } = await openChatOffline({ backend, openApp });
  await sendPhoto(page);
  await getRetryTag(page).waitFor();

  await restartOffline(page, chat.path);
  await expect(getRetryTag(page)).toBeVisible();

  const sentMessages = await reconnectAndListSentMessages({ chat, page });
  expect(sentMessages).toMatchObject([{ imageUrl: expect.stringMatching(/^\/media\//) }]);
  await expect(page.getByRole('button', { name: 'Photo from you' }).locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});

async function openProfileFormOffline({ backend, openApp }) {
  const { sender: player } = await createDirectChat(backend);
  const page = await openApp({ player });
  await openTab(page, 'Profile');
  await pressButton(page, /^Edit profile/);
  await page.getByLabel('Bio').waitFor();
  await page.context().setOffline(true);
  return { player, page };
}

test('a bio edited offline is saved after the reconnect', async ({ backend, openApp }) => {
  const { player, page } = await openProfileFormOffline({ backend, openApp });

  await page.getByLabel('Bio').fill('Euros on weeknights');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Saved. Others see it once you’re back online.').waitFor();
  await page.context().setOffline(false);

  await expect.poll(async () => (await player.get('/me')).body.bio).toBe('Euros on weeknights');
});

test('a handle change does not queue offline', async ({ backend, openApp }) => {
  const { page } = await openProfileFormOffline({ backend, openApp });

  await page.getByRole('textbox', { name: 'Handle' }).fill('new_handle');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Handle' })).toHaveValue('new_handle');
});
