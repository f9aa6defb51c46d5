import { onlineManager } from '@tanstack/react-query';
import { requestConfirmation } from '../../state/dialogStore';
import { listEntries, updateEntries } from '../../state/outboxStore';
import { getBackoffDelay } from '../../utils/backoff';
import { editMessage, sendMessage } from '../api/chat';
import { uploadImage } from '../api/media';
import { api } from '../apiClient';
import { storeMessage } from '../chat/messageCache';
import { RefusalError } from '../errors';
import { refreshScreens } from '../queryClient';
import { subscribeToSocketEvent } from '../socket';

const RETRIED_REFUSAL_CODES = ['token_expired', 'rate_limited'];

const matchEntry = (expectedEntry) => (entry) => entry.id === expectedEntry.id;
const matchSendable = (queueKey) => (entry) => entry.queueKey === queueKey && entry.status !== 'refused';

function isRetryable(error) {
  return !(error instanceof RefusalError) || RETRIED_REFUSAL_CODES.includes(error.code);
}

/** Delivers one account's outbox. Each queue sends one entry at a time, independently of the other queues. */
export function createProcessor({ device, discardEntries }) {
  const activeQueueKeys = new Set();
  const backoffEndFunctions = new Set();
  let isStopped = false;

  // The stored URL lets a resend skip the upload.
  async function uploadPhoto(entry) {
    const part = await device.images.createUploadPart(device.outboxFiles.getFileUri(entry.fileName));
    if (!isStopped) {
      const { url } = await uploadImage(part);
      await updateEntries(matchEntry(entry), { imageUrl: url });
    }
  }

  async function sendEntry(entry) {
    const { id, kind, queueKey, text, imageUrl } = entry;
    if (kind === 'message') {
      storeMessage(await sendMessage({ conversationId: queueKey, clientId: id, text, imageUrl }));
    } else if (kind === 'messageEdit') {
      storeMessage(await editMessage({ messageId: entry.messageId, text }));
    } else {
      await api[entry.method](entry.url, entry.data);
    }
    await completeEntry(entry);
  }

  async function completeEntry(entry) {
    await discardEntries(matchEntry(entry));
    // An earlier refetch would hide the changes that are still queued.
    if (entry.kind === 'request' && !listEntries().some(matchSendable(entry.queueKey))) {
      refreshScreens();
    }
  }

  // A message shows its refusal under its bubble. A request has no row of its own, so a dialog asks.
  async function handleRefusal(entry, error) {
    if (entry.kind !== 'request') {
      await updateEntries(matchEntry(entry), { status: 'refused', errorMessage: error.message });
      return;
    }
    const shouldRetry = await requestConfirmation({
      title: 'A change you made offline wasn’t saved',
      message: error.message,
      confirmLabel: 'Try again',
      cancelLabel: 'Discard it',
    });
    if (!shouldRetry) {
      await completeEntry(entry);
    }
  }

  /** Resolves to whether the queue must back off. */
  async function attemptEntry(entry) {
    try {
      await (entry.fileName && !entry.imageUrl ? uploadPhoto(entry) : sendEntry(entry));
      return false;
    } catch (error) {
      if (isStopped) {
        return false;
      }
      if (isRetryable(error)) {
        await updateEntries(matchSendable(entry.queueKey), { status: 'delayed' });
        return true;
      }
      await handleRefusal(entry, error);
      return false;
    }
  }

  function waitForBackoff(failureCount) {
    return new Promise((resolve) => {
      const timeoutId = setTimeout(endBackoff, getBackoffDelay(failureCount));
      function endBackoff() {
        clearTimeout(timeoutId);
        backoffEndFunctions.delete(endBackoff);
        resolve();
      }
      backoffEndFunctions.add(endBackoff);
    });
  }

  async function drainQueue(queueKey) {
    const isSendable = matchSendable(queueKey);
    let failureCount = 0;
    activeQueueKeys.add(queueKey);
    while (!isStopped && onlineManager.isOnline() && listEntries().some(isSendable)) {
      const hasFailed = await attemptEntry(listEntries().find(isSendable));
      failureCount = hasFailed ? failureCount + 1 : 0;
      if (hasFailed && !isStopped) {
        await waitForBackoff(failureCount);
      }
    }
    activeQueueKeys.delete(queueKey);
  }

  /** Starts every idle queue and ends every backoff. */
  function flush() {
    backoffEndFunctions.forEach((endBackoff) => endBackoff());
    for (const { queueKey } of listEntries()) {
      if (!activeQueueKeys.has(queueKey)) {
        drainQueue(queueKey);
      }
    }
  }

  const unsubscribeFunctions = [subscribeToSocketEvent('connect', flush), onlineManager.subscribe(flush)];

  function stop() {
    isStopped = true;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    backoffEndFunctions.forEach((endBackoff) => endBackoff());
  }

  return { flush, stop };
}
