import { z } from 'zod';
import { findEventView } from '../../models/eventViews.js';
import { ENTRY_STATES, listRegistrations } from '../../models/registrations.js';
import { buildPage, decodeCursor } from '../../utils/pagination.js';
import {
  isEventEditable,
  isEventFull,
  isOrganisingStoreOwner,
  isRegistrationOpen,
  requireVisibleEvent,
} from './guards.js';

const UNREGISTRABLE_STATES = [...ENTRY_STATES, 'waitlisted'];

const cursorSchema = z.tuple([z.int()]);

function buildEventDetail({ config, clock }, { isVisible, ...event }) {
  const now = clock.getNow();
  const isOpen = isRegistrationOpen(event, now);
  const canRegister = isOpen && event.viewerRegistration === null && !isOrganisingStoreOwner(event);
  return {
    ...event,
    kind: event.eventKind,
    isFull: isEventFull(event),
    isRegistrationOpen: isOpen,
    canRegister,
    canJoinWaitlist: canRegister && isEventFull(event),
    canUnregister: isOpen && UNREGISTRABLE_STATES.includes(event.viewerRegistration),
    canEdit: event.isOrganiser && isEventEditable(event, now),
    canManageEntrants: event.isOrganiser && isOpen,
    shareUrl: `${config.publicUrl}/links/events/${event.id}`,
  };
}

/** The response to a change. The caller has already checked that `viewerId` may see the event. */
export async function getEventDetail(context, transaction, { eventId, viewerId }) {
  return buildEventDetail(context, await findEventView(transaction, { eventId, viewerId }));
}

export async function getEvent(context, { eventId, viewerId }) {
  return buildEventDetail(context, await requireVisibleEvent(context.database, { eventId, viewerId }));
}

/** Everyone sees the entrants; only the organiser sees the waitlist. */
export async function getRegistrations({ database }, { eventId, viewerId, cursor, limit }) {
  const event = await requireVisibleEvent(database, { eventId, viewerId });
  const states = event.isOrganiser ? [...ENTRY_STATES, 'waitlisted'] : ENTRY_STATES;
  const [afterSequence] = decodeCursor(cursor, cursorSchema) ?? [0];
  const rows = await listRegistrations(database, { eventId, viewerId, states, afterSequence, limit: limit + 1 });
  const page = buildPage(rows, { limit, getCursorValues: (row) => [row.sequence] });
  return { ...page, items: page.items.map(({ sequence, ...registration }) => registration) };
}
