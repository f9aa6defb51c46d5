import { draftStore } from '../../state/draftStore';
import { getCredentials, subscribeToAccount } from '../credentials';
import { eraseOutbox, openOutbox } from '../outbox';
import { openSocket } from '../socket';
import { watchChatEvents } from './watchChatEvents';

/** Runs the socket, the outbox and the drafts of whichever account is signed in. Returns a function that stops them. */
export function startChat({ device, apiUrl }) {
  let stopFunctions = [];

  function switchAccount(accountId) {
    stopFunctions.forEach((stop) => stop());
    draftStore.load(accountId);
    stopFunctions = accountId
      ? [watchChatEvents(accountId), openOutbox({ accountId, device }), openSocket(apiUrl)]
      : [];
  }

  switchAccount(getCredentials()?.accountId);
  const unsubscribe = subscribeToAccount(switchAccount);
  return () => {
    unsubscribe();
    switchAccount(null);
  };
}

/** Erases the outbox, its photos and the drafts of `accountId`, which may already be signed out. */
export async function eraseUnsentData(accountId) {
  await Promise.all([eraseOutbox(accountId), draftStore.erase(accountId)]);
}
