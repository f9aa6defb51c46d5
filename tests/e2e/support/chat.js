import { fileURLToPath } from 'node:url';
import { getHistory } from '../../../backend/tests/support/chat.js';
import { pressButton } from './actions.js';

const PHOTO_PATH = fileURLToPath(new URL('../../../assets/icon.png', import.meta.url));

export function getMessageInput(page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function sendText(page, text) {
  await getMessageInput(page).fill(text);
  await pressButton(page, 'Send');
}

export async function sendPhoto(page) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(PHOTO_PATH);
  await pressButton(page, 'Send photo');
}

export async function listStoredMessages({ recipientSocket, conversation }) {
  return (await getHistory(recipientSocket, conversation)).items;
}
