import { queryClient } from '../queryClient';
import { emitSocketEvent, subscribeToSocketEvents } from '../socket';
import { storeMessage } from './messageCache';
import { CHAT_KEYS, getConversationKey, INBOX_KEY } from './queryKeys';

const INBOX_REFRESH_DELAY_MS = 300;

function applyReadPosition(conversation, { userId, sequence }, accountId) {
  if (userId === accountId) {
    return { ...conversation, readSequence: sequence };
  }
  const otherPositions = conversation.readPositions.filter((position) => position.userId !== userId);
  return { ...conversation, readPositions: [{ userId, sequence }, ...otherPositions] };
}

/** Keeps the chat queries of `accountId` in step with the socket's events. Returns a function that stops it. */
export function watchChatEvents(accountId) {
  let inboxTimeoutId = null;

  // A burst of events costs one request.
  function scheduleInboxRefresh() {
    inboxTimeoutId ??= setTimeout(() => {
      inboxTimeoutId = null;
      queryClient.invalidateQueries({ queryKey: INBOX_KEY });
    }, INBOX_REFRESH_DELAY_MS);
  }

  function handleMessage(message) {
    storeMessage(message);
    scheduleInboxRefresh();
  }

  const listenersByEvent = {
    connect() {
      // A failed registration is repeated on the next connect.
      emitSocketEvent('push:register').catch(() => {});
      // Events are delivered at most once, so anything may have been missed.
      CHAT_KEYS.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
      // An accepted handshake shows that an outage or a suspension is over.
      queryClient.invalidateQueries({ predicate: (query) => query.state.status === 'error' });
    },
    connect_error(refusal) {
      // The profile query's refusal shows the suspension screen.
      if (refusal?.error === 'account_suspended') {
        queryClient.invalidateQueries({ queryKey: ['me'] });
      }
    },
    'message:new': handleMessage,
    'message:updated': handleMessage,
    'message:read'(position) {
      queryClient.setQueryData(
        getConversationKey(position.conversationId),
        (conversation) => conversation && applyReadPosition(conversation, position, accountId),
      );
      if (position.userId === accountId) {
        scheduleInboxRefresh();
      }
    },
    'conversation:updated'({ conversationId }) {
      queryClient.invalidateQueries({ queryKey: getConversationKey(conversationId) });
      scheduleInboxRefresh();
    },
  };
  const unsubscribe = subscribeToSocketEvents(listenersByEvent);

  return () => {
    unsubscribe();
    clearTimeout(inboxTimeoutId);
  };
}
