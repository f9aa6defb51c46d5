import { getHistory } from '../../../backend/tests/support/chat.js';
import { choosePhoto, pressButton } from './actions.js';

export function getMessageInput(page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function sendText(page, text) {
  await getMessageInput(page).fill(text);
  await pressButton(page, 'Send');
}

export async function sendPhoto(page) {
  await choosePhoto(page);
  await pressButton(page, 'Send photo');
}

export async function listStoredMessages({ recipientSocket, conversation }) {
  return (await getHistory(recipientSocket, conversation)).items;
}
