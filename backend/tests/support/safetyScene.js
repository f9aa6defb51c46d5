import { randomUUID } from 'node:crypto';
import { connectSocket, sendMessage } from './chat.js';
import { buildGroup, buildStore, publishEvent } from './community.js';
import { requireSuccess } from './httpClient.js';
import { uploadImage } from './images.js';
import { createPlayer } from './players.js';
import { hostSession } from './sessions.js';

const PRIVATE_PLACE = { address: '7 Marker Mews', lat: 51.514321, lng: -0.134321 };
const OWNER_POSITION = { lat: 51.518765, lng: -0.138765 };
const PRIVATE_PHONE = '+44 20 7946 0987';

function listCoordinates({ lat, lng }) {
  return [String(lat), String(lng)];
}

async function createOwner(backend) {
  const owner = await createPlayer(backend, {
    accountType: 'store',
    displayName: `Owner ${randomUUID().slice(0, 8)}`,
    locationSharing: 'approximate',
  });
  await requireSuccess(owner.patch('/me', { avatarUrl: await uploadImage(owner) }));
  await requireSuccess(owner.put('/me/location', OWNER_POSITION));
  await requireSuccess(owner.put(`/me/collection/${randomUUID()}`, { name: 'Azul', gameType: 'board' }));
  return owner;
}

async function createListings(owner, member) {
  const storeFields = buildStore({ name: owner.profile.displayName, privatePhone: PRIVATE_PHONE });
  const store = await requireSuccess(owner.post('/stores', storeFields));
  await requireSuccess(member.put(`/stores/${store.id}/follow`));

  const event = await publishEvent(owner, store);
  await requireSuccess(member.put(`/events/${event.id}/registration`));

  const group = await requireSuccess(owner.post('/groups', buildGroup()));
  await requireSuccess(member.post(`/groups/${group.id}/join`));

  const session = await hostSession(owner, {
    ...PRIVATE_PLACE,
    placeKind: 'private',
    groupId: group.id,
    recurrence: { intervalWeeks: 1, occurrenceCount: 2 },
  });
  await requireSuccess(member.post(`/sessions/${session.id}/join`));
  await requireSuccess(owner.post(`/sessions/${session.id}/attendees/${member.id}/approve`));
  return { store, event, group, session };
}

/**
 * An `owner` with one of everything, and a `member` who takes part in all of it: a store, its competition, an open
 * group, a public series at a private place, and a direct conversation. `markers` lists the owner's private values.
 */
export async function createSafetyScene(backend) {
  const [owner, member] = await Promise.all([createOwner(backend), createPlayer(backend)]);
  const listings = await createListings(owner, member);

  const conversation = await requireSuccess(owner.post('/conversations', { kind: 'direct', userId: member.id }));
  const ownerSocket = await connectSocket(backend, owner);
  const imageMessage = await sendMessage(ownerSocket, conversation, { imageUrl: await uploadImage(owner) });
  const message = await sendMessage(ownerSocket, conversation, { text: `Hello from ${owner.profile.displayName}` });

  const markers = {
    privatePlace: [PRIVATE_PLACE.address, ...listCoordinates(PRIVATE_PLACE)],
    contact: [owner.email, PRIVATE_PHONE],
    position: listCoordinates(OWNER_POSITION),
  };
  return { owner, member, ownerSocket, ...listings, conversation, message, imageMessage, markers };
}
