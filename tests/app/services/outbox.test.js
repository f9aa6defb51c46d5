import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';
import { sendMessage } from '../../../services/api/chat';
import { setApiUrl } from '../../../services/apiClient';
import { getMessagesQueryOptions } from '../../../services/chat/messageCache';
import { eraseUnsentData, startChat } from '../../../services/chat/startChat';
import { clearCredentials, restoreCredentials, saveCredentials } from '../../../services/credentials';
import { enqueueEdit, enqueuePhoto, enqueueText } from '../../../services/outbox';
import { queryClient } from '../../../services/queryClient';
import { subscribeToSocketEvent } from '../../../services/socket';
import { useDialogStore } from '../../../state/dialogStore';
import { draftStore, saveDraft } from '../../../state/draftStore';
import { listEntries } from '../../../state/outboxStore';
import { buildMessageRows } from '../../../utils/messageRows';
import { startBackendProcess } from '../support/backendProcess';
import { createPeerChat, createPlayer, waitUntil } from '../support/chat';

// Every photo upload fails, as it does on a connection too weak for one.
const device = {
  images: { createUploadPart: () => Promise.reject(new Error('Upload timed out')) },
  outboxFiles: { saveFile: jest.fn(), getFileUri: jest.fn(), deleteFile: jest.fn() },
};

let backend;
let player;
let chat;
let stopFunctions;

beforeAll(async () => {
  backend = await startBackendProcess();
  setApiUrl(backend.url);
});

afterAll(() => backend.close());

beforeEach(async () => {
  player = await createPlayer(backend);
  chat = await createPeerChat(backend, player);
  onlineManager.setOnline(true);
  await restoreCredentials({ getItem: async () => JSON.stringify(player.credentials), setItem() {}, deleteItem() {} });
  stopFunctions = [startChat({ device, apiUrl: backend.url })];
});

afterEach(() => {
  stopFunctions.forEach((stop) => stop());
  queryClient.clear();
});

const queueText = (text, { conversationId } = chat) => enqueueText({ conversationId, text });
const waitUntilOutboxEmpty = () => waitUntil(() => expect(listEntries()).toEqual([]));

/** Observes the chat's messages as its screen does. Resolves to a function that lists the bubbles' texts. */
async function openConversation() {
  const options = getMessagesQueryOptions(chat.conversationId);
  const observer = new QueryObserver(queryClient, options);
  stopFunctions.push(observer.subscribe(() => {}));
  await waitUntil(() => expect(observer.getCurrentResult()).toMatchObject({ status: 'success', isFetching: false }));

  return () =>
    buildMessageRows({
      messages: queryClient.getQueryData(options.queryKey),
      entries: listEntries(),
      accountId: player.credentials.accountId,
      readPositions: [],
    }).map((row) => row.message.text);
}

test('shows one bubble when the echo arrives before the ack', async () => {
  const listBubbleTexts = await openConversation();
  const stateAtEcho = new Promise((resolve) => {
    const handleEcho = () => resolve({ entryCount: listEntries().length, texts: listBubbleTexts() });
    stopFunctions.push(subscribeToSocketEvent('message:new', handleEcho));
  });

  await queueText('Hello');

  expect(await stateAtEcho).toEqual({ entryCount: 1, texts: ['Hello'] });
});

test('stores one message when its ack was lost', async () => {
  onlineManager.setOnline(false);
  await queueText('Hello');
  const [{ id: clientId }] = listEntries();

  onlineManager.setOnline(true);
  await sendMessage({ conversationId: chat.conversationId, clientId, text: 'Hello' });
  await waitUntilOutboxEmpty();

  expect(await chat.listStoredTexts()).toEqual(['Hello']);
});

test('shows each of 120 missed messages once, in order', async () => {
  await queueText('Back soon');
  await waitUntilOutboxEmpty();
  const listBubbleTexts = await openConversation();
  const missedTexts = Array.from({ length: 120 }, (_, index) => `Message ${index + 1}`);
  onlineManager.setOnline(false);
  await chat.sendTexts(missedTexts);

  onlineManager.setOnline(true);

  await waitUntil(() => expect(listBubbleTexts()).toEqual(['Back soon', ...missedTexts]));
});

test('applies an edit that was missed while offline', async () => {
  const [message] = await chat.sendTexts(['At six']);
  const listBubbleTexts = await openConversation();
  onlineManager.setOnline(false);
  await chat.emitEvents('message:edit', [{ messageId: message.id, text: 'At seven' }]);

  onlineManager.setOnline(true);

  await waitUntil(() => expect(listBubbleTexts()).toEqual(['At seven']));
});

test('sends queued messages in order', async () => {
  const texts = ['One', 'Two', 'Three', 'Four', 'Five'];
  onlineManager.setOnline(false);
  await Promise.all(texts.map((text) => queueText(text)));

  onlineManager.setOnline(true);
  await waitUntilOutboxEmpty();

  expect(await chat.listStoredTexts()).toEqual(texts);
});

test('holds back only its own conversation when a photo cannot upload', async () => {
  const otherChat = await createPeerChat(backend, player);
  await enqueuePhoto({ conversationId: chat.conversationId, uri: 'file:///photo.jpg' });

  await queueText('Behind the photo');
  await queueText('Elsewhere', otherChat);

  await waitUntil(() => expect(listEntries().map((entry) => entry.status)).toEqual(['delayed', 'delayed']));
  expect([await chat.listStoredTexts(), await otherChat.listStoredTexts()]).toEqual([[], ['Elsewhere']]);
});

test('keeps a refused message with its reason', async () => {
  await queueText('Hello', { conversationId: randomUUID() });

  await waitUntil(() => expect(listEntries()).toMatchObject([{ status: 'refused', errorMessage: 'Not available' }]));
});

test('replaces a queued edit with a later one for the same key', async () => {
  onlineManager.setOnline(false);

  await enqueueEdit({ key: 'profile:bio', method: 'patch', url: '/me', data: { bio: 'First' } });
  await enqueueEdit({ key: 'profile:bio', method: 'patch', url: '/me', data: { bio: 'Second' } });

  expect(listEntries()).toMatchObject([{ data: { bio: 'Second' } }]);
});

test('keeps a refused edit until the user discards it', async () => {
  await enqueueEdit({ key: 'profile:displayName', method: 'patch', url: '/me', data: { displayName: 'x' } });
  await waitUntil(() => expect(useDialogStore.getState().dialog).not.toBeNull());
  expect(listEntries()).toHaveLength(1);

  useDialogStore.getState().dialog.close(false);

  await waitUntilOutboxEmpty();
});

test('lets the next account see and send nothing of the first', async () => {
  onlineManager.setOnline(false);
  await queueText('From the first account');
  await saveDraft(chat.conversationId, 'Private draft');
  await clearCredentials();

  // The peer is a member of the conversation, so the server would accept the first account's entry from it.
  await saveCredentials(chat.peer.credentials);
  onlineManager.setOnline(true);
  await queueText('From the second account');
  await waitUntilOutboxEmpty();

  expect(await chat.listStoredTexts()).toEqual(['From the second account']);
  expect(draftStore.useStore.getState().drafts).toEqual({});
});

test('sends an entry when its account signs in again after a forced sign-out', async () => {
  onlineManager.setOnline(false);
  await queueText('Hello');
  await clearCredentials();

  onlineManager.setOnline(true);
  await saveCredentials(player.credentials);

  await waitUntil(async () => expect(await chat.listStoredTexts()).toEqual(['Hello']));
});

test.each([
  ['the signed-in account', () => {}],
  ['an account that is already signed out', clearCredentials],
])('erases the entries, photos and drafts of %s', async (description, changeAuthState) => {
  onlineManager.setOnline(false);
  await enqueuePhoto({ conversationId: chat.conversationId, uri: 'file:///photo.jpg' });
  await saveDraft(chat.conversationId, 'Private draft');
  const [{ fileName }] = listEntries();
  await changeAuthState();

  await eraseUnsentData(player.credentials.accountId);

  const storageKeys = await AsyncStorage.getAllKeys();
  expect(storageKeys.filter((key) => key.includes(player.credentials.accountId))).toEqual([]);
  expect(device.outboxFiles.deleteFile).toHaveBeenCalledWith(fileName);
});
