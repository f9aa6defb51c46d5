import { getVisibleText, openTab, pressButton } from '../support/actions.js';
import { getMessageInput, sendPhoto, sendText } from '../support/chat.js';
import { captureScreen, test } from './fixtures.js';

test('Inbox, Conversation and new chats', async ({ demo, openApp }) => {
  const page = await openApp({ player: await demo.signInAs('mira') });
  await openTab(page, 'Inbox');
  await getVisibleText(page, 'Sunday heavy games').waitFor();
  await captureScreen(page, 'chat-inbox');

  await pressButton(page, /^Call of Cthulhu/);
  await getVisibleText(page, 'I can, see you at 18:00').waitFor();
  await captureScreen(page, 'chat-conversation');

  await page.context().setOffline(true);
  await sendText(page, 'Leaving now, save me a seat');
  await getVisibleText(page, 'Not sent · Tap to retry').waitFor();
  await captureScreen(page, 'chat-offline');
  await page.context().setOffline(false);

  await getVisibleText(page, 'I can, see you at 18:00').click();
  await captureScreen(page, 'chat-message-menu');

  await pressButton(page, 'Close');
  await pressButton(page, 'More options');
  await pressButton(page, 'Members');
  await page.getByRole('heading', { name: /members$/ }).waitFor();
  await captureScreen(page, 'chat-members');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Asha/);
  await sendText(page, 'Yes please! Rules are at https://example.com/oceania if anyone asks.');
  await sendPhoto(page);
  await page.getByRole('button', { name: 'Photo from you' }).locator('img').first().waitFor();
  await getMessageInput(page).fill('That was the board after round four, just before everything went wrong for me');
  await captureScreen(page, 'chat-direct');

  await pressButton(page, 'Photo from you');
  await page.getByRole('img', { name: 'Full-screen photo' }).first().waitFor();
  await captureScreen(page, 'chat-photo');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'New chat');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'chat-new');
});
