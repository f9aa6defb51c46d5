import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

export function waitUntil(assertCondition) {
  return waitFor(assertCondition, { timeout: 20_000 });
}

/** Signs up a player through the API. Resolves to `{credentials, client}`; `client` is an authenticated axios instance. */
export async function createPlayer(backend) {
  const handle = `player_${randomUUID().slice(0, 8)}`;
  const email = `${handle}@example.com`;
  const client = axios.create({ baseURL: backend.url });
  await client.post('/auth/request-code', { email });
  const { data: inbox } = await client.get('/dev/mail', { params: { to: email } });
  const { data: credentials } = await client.post('/auth/verify', {
    email,
    code: inbox.items[0].text.match(/\d{6}/)[0],
  });
  client.defaults.headers.Authorization = `Bearer ${credentials.accessToken}`;
  await client.post('/me', { displayName: 'Test Player', handle, accountType: 'player', homeLat: 51.5, homeLng: -0.1 });
  return { credentials, client };
}

/** A new direct conversation between `player` and a new player, who acts through the returned functions. */
export async function createPeerChat(backend, player) {
  const peer = await createPlayer(backend);
  const { data: conversation } = await player.client.post('/conversations', {
    kind: 'direct',
    userId: peer.credentials.accountId,
  });
  const conversationId = conversation.id;

  async function emitEvents(name, payloads) {
    const auth = { token: peer.credentials.accessToken };
    const socket = io(backend.url, { transports: ['websocket'], auth, forceNew: true });
    const acks = await Promise.all(payloads.map((payload) => socket.emitWithAck(name, { conversationId, ...payload })));
    socket.disconnect();
    return acks;
  }

  return {
    conversationId,
    peer,
    emitEvents,
    sendTexts: (texts) =>
      emitEvents(
        'message:send',
        texts.map((text) => ({ clientId: randomUUID(), text })),
      ),
    async listStoredTexts() {
      const [{ items }] = await emitEvents('history:get', [{}]);
      return items.map((message) => message.text);
    },
  };
}
