import { createDirectChat, createFriends, createGroupChat, sendMessage } from '../../backend/tests/support/chat.js';
import { createPlayer } from '../../backend/tests/support/players.js';
import { getVisibleText, openTab, pressButton } from './support/actions.js';
import { getMessageInput, sendText } from './support/chat.js';
import { expect, test } from './support/fixtures.js';

const TOKEN_LIFETIME_MS = 15 * 60_000;

test('an unread message shows in the Inbox, and its sender sees it read', async ({ backend, openApp }) => {
  const chat = await createDirectChat(backend);
  const senderPage = await openApp({ player: chat.sender, path: chat.path });
  const recipientPage = await openApp({ player: chat.recipient });
  await openTab(recipientPage, 'Inbox');
  await getVisibleText(recipientPage, 'No chats yet').waitFor();

  await sendText(senderPage, 'Azul tonight?');
  await pressButton(recipientPage, /^Sender · 1 unread · Azul tonight\?/);

  await expect(senderPage.getByText(/ · Read$/)).toBeVisible();
});

test('a player starts a group chat with two friends', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  await createFriends(backend, player, 2);
  const page = await openApp({ player });
  await openTab(page, 'Inbox');

  await pressButton(page, 'New chat');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').nth(1).click();
  await page.getByLabel('Chat name').fill('Friday crew');
  await pressButton(page, 'Create chat for 3');

  await expect(getVisibleText(page, '3 members')).toBeVisible();
});

test('a member adds a friend to a group chat', async ({ backend, openApp }) => {
  const chat = await createGroupChat(backend);
  await createFriends(backend, chat.sender, 1);
  const page = await openApp({ player: chat.sender, path: chat.path });

  await pressButton(page, /^Friday crew/);
  await pressButton(page, 'Add friends');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Add 1 friend');

  await expect(page.getByRole('heading', { name: '4 members' })).toBeVisible();
});

test('leaving a group chat removes it from the Inbox', async ({ backend, openApp }) => {
  const chat = await createGroupChat(backend);
  const page = await openApp({ player: chat.recipient, path: chat.path });

  await pressButton(page, 'More options');
  await pressButton(page, 'Leave chat');
  await pressButton(page.getByRole('dialog', { name: 'Leave this chat?' }), 'Leave chat');
  await openTab(page, 'Inbox');

  await expect(getVisibleText(page, 'No chats yet')).toBeVisible();
});

test('a player edits an own message, then deletes it', async ({ backend, openApp }) => {
  const chat = await createDirectChat(backend);
  await sendMessage(chat.senderSocket, chat.conversation, { text: 'At six' });
  const page = await openApp({ player: chat.sender, path: chat.path });

  await getVisibleText(page, 'At six').click();
  await pressButton(page, 'Edit');
  await getMessageInput(page).fill('At seven');
  await pressButton(page, 'Save edit');
  await expect(page.getByText(/^Edited/)).toBeVisible();

  await getVisibleText(page, 'At seven').click();
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog', { name: 'Delete this message?' }), 'Delete');
  await expect(getVisibleText(page, 'Message removed')).toBeVisible();
});

test('a draft survives a restart', async ({ backend, openApp }) => {
  const chat = await createDirectChat(backend);
  const page = await openApp({ player: chat.sender, path: chat.path });

  await getMessageInput(page).fill('Shall we');
  await page.reload();

  await expect(getMessageInput(page)).toHaveValue('Shall we');
});

test('scrolling up loads earlier messages', async ({ backend, openApp }) => {
  const chat = await createDirectChat(backend);
  for (let index = 1; index <= 110; index += 1) {
    await sendMessage(chat.recipientSocket, chat.conversation, { text: `Turn ${index}` });
  }
  const page = await openApp({ player: chat.sender, path: chat.path });
  await expect(getVisibleText(page, 'Turn 110')).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    expect(await getVisibleText(page, 'Turn 1').count()).toBe(1);
  }).toPass({ intervals: [250] });
});

test('a message is sent after the access token has expired', async ({ backend, openApp }) => {
  const chat = await createDirectChat(backend);
  const page = await openApp({ player: chat.sender, path: chat.path });
  await getVisibleText(page, 'No messages yet').waitFor();

  backend.clock.setNow(new Date(backend.clock.getNow().getTime() + TOKEN_LIFETIME_MS + 1000));
  await sendText(page, 'Still here');

  await expect(page.getByText(/ · Sent$/)).toBeVisible();
  expect((await chat.recipient.get(chat.path)).body.lastSequence).toBe(1);
});

test('a new message appears at the end of a long conversation', async ({ backend, openApp }) => {
  const chat = await createDirectChat(backend);
  for (let index = 1; index <= 40; index += 1) {
    await sendMessage(chat.recipientSocket, chat.conversation, { text: `Turn ${index}` });
  }
  const page = await openApp({ player: chat.sender, path: chat.path });
  await expect(getVisibleText(page, 'Turn 40')).toBeInViewport();

  await sendMessage(chat.recipientSocket, chat.conversation, { text: 'Your move' });

  await expect(getVisibleText(page, 'Your move')).toBeInViewport();
});
