import { randomUUID } from 'expo-crypto';
import { getServerNow } from '../../state/clockStore';
import { addEntry, listEntries, outboxStore, removeEntries, updateEntries } from '../../state/outboxStore';
import { createProcessor } from './createProcessor';

const REQUEST_QUEUE_KEY = 'requests';

let device = null;
let processor = null;

/** Loads the outbox of `accountId` and starts to deliver it. Returns a function that stops and unloads it. */
export function openOutbox(options) {
  device = options.device;
  const accountProcessor = createProcessor({ device, discardEntries });
  processor = accountProcessor;
  outboxStore.load(options.accountId).then(accountProcessor.flush);

  return () => {
    accountProcessor.stop();
    outboxStore.load(null);
  };
}

async function enqueueEntry(fields) {
  await addEntry({ id: randomUUID(), status: 'pending', ...fields });
  processor.flush();
}

function enqueueMessage(conversationId, content) {
  const createdAt = getServerNow().toISOString();
  return enqueueEntry({ kind: 'message', queueKey: conversationId, createdAt, ...content });
}

export function enqueueText({ conversationId, text }) {
  return enqueueMessage(conversationId, { text });
}

/** Copies the photo at `uri` first, because the OS may purge the picker's cache before it is sent. */
export async function enqueuePhoto({ conversationId, uri }) {
  const accountProcessor = processor;
  const fileName = `${randomUUID()}.jpg`;
  await device.outboxFiles.saveFile(fileName, uri);
  if (processor === accountProcessor) {
    await enqueueMessage(conversationId, { fileName });
  }
}

export function enqueueMessageEdit({ conversationId, messageId, text }) {
  return enqueueEntry({ kind: 'messageEdit', queueKey: conversationId, key: `message:${messageId}`, messageId, text });
}

/** Queues an idempotent API request. It replaces a queued request with the same `key`. */
export function enqueueEdit({ key, method, url, data }) {
  return enqueueEntry({ kind: 'request', queueKey: REQUEST_QUEUE_KEY, key, method, url, data });
}

function deletePhotos(entries) {
  entries.filter((entry) => entry.fileName).forEach((entry) => device.outboxFiles.deleteFile(entry.fileName));
}

/** Removes the matching entries and their photos. */
export async function discardEntries(isMatch) {
  const discardedEntries = listEntries().filter(isMatch);
  await removeEntries(isMatch);
  deletePhotos(discardedEntries);
}

/** Drops the queued request with `key`, so that it cannot overwrite a newer change that was saved directly. */
export function discardEdit(key) {
  return discardEntries((entry) => entry.key === key);
}

export async function retryEntry(entryId) {
  await updateEntries((entry) => entry.id === entryId, { status: 'pending' });
  processor.flush();
}

export async function eraseOutbox(accountId) {
  const { entries } = await outboxStore.erase(accountId);
  deletePhotos(entries);
}
