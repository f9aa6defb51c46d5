import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderHook, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import useSignOut from '../../hooks/auth/useSignOut';
import { useDialogStore } from '../../state/dialogStore';
import { startBackendProcess } from './support/backendProcess';
import { createPeerChat, createPlayer } from './support/chat';
import { createMemoryStorage, enterText, pressButton, renderApp } from './support/renderApp';

let backend;

beforeAll(async () => {
  backend = await startBackendProcess();
});

afterAll(() => backend.close());

/** Renders the app on a direct conversation in which the other player sent `text`. */
async function openConversation(text, adapters) {
  const player = await createPlayer(backend);
  const chat = await createPeerChat(backend, player);
  await chat.sendTexts([text]);
  const secureStorage = createMemoryStorage();
  await secureStorage.setItem('tablemoot.credentials', JSON.stringify(player.credentials));
  onlineManager.setOnline(true);

  renderApp({ backend, adapters: { secureStorage, ...adapters } });
  await userEvent.press(await screen.findByRole('tab', { name: /Inbox/ }));
  await pressButton(/^Test Player · 1 unread/);
  return chat;
}

async function sendText(text) {
  await enterText('Message', text);
  await pressButton('Send');
}

test('a player replies from the Inbox', async () => {
  const chat = await openConversation('Azul tonight?');

  await sendText('Yes');

  expect(await screen.findByText(/ · Sent$/)).toBeOnTheScreen();
  expect(await chat.listStoredTexts()).toEqual(['Azul tonight?', 'Yes']);
});

test('a web address in a message opens in the browser', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openConversation('Rules: example.com/azul.');

  await userEvent.press(await screen.findByRole('link', { name: 'example.com/azul' }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/azul');
});

test('Copy puts the text of a message on the clipboard', async () => {
  const clipboard = { copyText: jest.fn() };
  await openConversation('Rules: example.com/azul', { clipboard });
  fireEvent(await screen.findByRole('link', { name: 'example.com/azul' }), 'longPress');

  await pressButton('Copy');

  expect(clipboard.copyText).toHaveBeenCalledWith('Rules: example.com/azul');
});

test('signing out warns about an unsent message', async () => {
  await openConversation('Azul tonight?');
  act(() => onlineManager.setOnline(false));
  await sendText('Yes');
  await screen.findByText('Not sent · Tap to retry');
  const signOut = renderHook(useSignOut).result.current;

  act(() => void signOut());

  expect(useDialogStore.getState().dialog.message).toBe('1 unsent message or change will be deleted from this phone.');
});
