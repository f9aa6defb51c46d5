import { startOfDay } from 'date-fns/startOfDay';

const MAX_GROUP_INTERVAL_MS = 5 * 60_000;

// Each new message rebuilds every row, and date parsing dominates that in a long conversation.
const timesByMessage = new WeakMap();

function getMessageTimes(message) {
  if (!timesByMessage.has(message)) {
    const createdAtMs = Date.parse(message.createdAt);
    timesByMessage.set(message, { createdAtMs, dayStartMs: startOfDay(createdAtMs).getTime() });
  }
  return timesByMessage.get(message);
}

function belongToOneGroup(row, nextRow) {
  return (
    Boolean(row?.senderId) &&
    row.senderId === nextRow?.senderId &&
    row.times.dayStartMs === nextRow.times.dayStartMs &&
    nextRow.times.createdAtMs - row.times.createdAtMs <= MAX_GROUP_INTERVAL_MS
  );
}

/**
 * Lists the stored `messages`, then the unsent ones among the outbox `entries`. A row's `entry` is its unsent message
 * or edit. Rows hold only primitives and their input objects, so that an unchanged row skips rendering.
 */
export function buildMessageRows({ messages, entries, accountId, readPositions }) {
  const storedClientIds = new Set(messages.map((message) => message.clientId));
  const storedRows = messages.map((message) => ({
    // A `clientId` is unique only per sender. As the key of an own message, it keeps the bubble mounted on the ack.
    key: message.sender?.id === accountId ? message.clientId : message.id,
    senderId: message.sender?.id,
    message,
    times: getMessageTimes(message),
    entry: entries.find((entry) => entry.messageId === message.id),
  }));
  // The echo of a sent message arrives before its ack removes the entry.
  const unsentRows = entries
    .filter((entry) => entry.kind === 'message' && !storedClientIds.has(entry.id))
    .map((entry) => ({ key: entry.id, senderId: accountId, message: entry, times: getMessageTimes(entry), entry }));

  return [...storedRows, ...unsentRows].map((row, index, rows) => {
    const { key, senderId, message, entry } = row;
    const previousRow = rows[index - 1];
    const nextRow = rows[index + 1];
    const isOwn = senderId === accountId;
    const isGroupEnd = !belongToOneGroup(row, nextRow) || Boolean(nextRow.entry && !entry);
    const readers = isOwn && isGroupEnd ? readPositions.filter(({ sequence }) => sequence >= message.sequence) : [];
    return {
      key,
      message,
      entry,
      isOwn,
      isDayStart: previousRow?.times.dayStartMs !== row.times.dayStartMs,
      isGroupStart: !belongToOneGroup(previousRow, row),
      isGroupEnd,
      readerCount: readers.length,
    };
  });
}
