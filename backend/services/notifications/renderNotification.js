const MAX_PREVIEW_LENGTH = 140;

function getMessagePreview(message) {
  if (!message) {
    return 'Message deleted';
  }
  const characters = [...(message.text ?? 'Sent a photo')];
  return characters.slice(0, MAX_PREVIEW_LENGTH).join('') + (characters.length > MAX_PREVIEW_LENGTH ? '…' : '');
}

// By category (a key of `notificationSettings`), then kind. Each function returns `[title, body]`.
const TEMPLATES_BY_CATEGORY = {
  messages: {
    message: ({ name, subject, message }) =>
      subject ? [subject, `${name}: ${getMessagePreview(message)}`] : [name, getMessagePreview(message)],
  },
  invites: {
    invite: ({ name, subject }) => [`${name} invited you`, `Join the table for ${subject}.`],
    joinRequest: ({ name, subject }) => [`${name} asked to join`, `Approve or decline their request for ${subject}.`],
    joinApproved: ({ subject }) => ['You’re in', `The host approved your request for ${subject}.`],
    joinDeclined: ({ subject }) => ['Request declined', `The host declined your request for ${subject}.`],
    membershipApproved: ({ subject }) => [`Welcome to ${subject}`, 'Your request was approved. Say hello in the chat.'],
    waitlistPromoted: ({ subject }) => ['You’re off the waitlist', `A place opened up for you at ${subject}.`],
  },
  reminders: {
    reminder: ({ subject, detail }) => [`${subject} is coming up`, `Starts ${detail}.`],
  },
  results: {
    resultsDue: ({ subject }) => ['How did it go?', `Record the results of ${subject}.`],
    resultConfirm: ({ subject }) => ['Confirm your result', `The results of ${subject} are in.`],
    resultDisputed: ({ name, subject }) => [`${name} disputed a result`, `Check the results of ${subject}.`],
    resultFinal: ({ subject }) => ['Results are final', `${subject} now counts in your stats.`],
    roundPaired: ({ actor, subject, detail }) => [subject, actor ? `${detail} · against ${actor.displayName}` : detail],
    competitionFinished: ({ subject }) => [`${subject} has finished`, 'See the final standings.'],
  },
  friends: {
    friendRequest: ({ name }) => ['Friend request', `${name} wants to be friends.`],
    friendAccepted: ({ name }) => ['New friend', `${name} accepted your friend request.`],
  },
  updates: {
    attendeeJoined: ({ name, subject }) => [`${name} joined`, `They have a seat at ${subject}.`],
    attendeeRemoved: ({ subject }) => ['Seat removed', `The host removed you from ${subject}.`],
    sessionChanged: ({ subject }) => [`${subject} has changed`, 'Check the new time or place.'],
    sessionCancelled: ({ subject }) => [`${subject} is cancelled`, 'This session is no longer going ahead.'],
    eventPublished: ({ subject, detail }) => [`New event: ${subject}`, `${detail} has opened registration.`],
    eventChanged: ({ subject }) => [`${subject} has changed`, 'Check the new time or place.'],
    eventCancelled: ({ subject }) => [`${subject} is cancelled`, 'This event is no longer going ahead.'],
    registrationRemoved: ({ subject }) => ['Entry removed', `The organiser removed your entry for ${subject}.`],
    membershipPromoted: ({ subject }) => ['You’re an organiser', `You can now help run ${subject}.`],
    membershipRemoved: ({ subject }) => ['Membership ended', `An organiser removed you from ${subject}.`],
  },
};

const TEMPLATES_BY_KIND = new Map(
  Object.entries(TEMPLATES_BY_CATEGORY).flatMap(([category, templates]) =>
    Object.entries(templates).map(([kind, renderText]) => [kind, { category, renderText }]),
  ),
);

export function renderNotificationText({ kind, actor, ...fields }) {
  const template = TEMPLATES_BY_KIND.get(kind);
  if (!template) {
    throw new Error(`No notification template for kind ${kind}`);
  }
  const [title, body] = template.renderText({ ...fields, actor, name: actor?.displayName ?? 'Someone' });
  return { category: template.category, title, body };
}

/** Turns a row of `selectNotifications` into a Notification. */
export function renderNotification(row) {
  const { id, userId, key, kind, targetKind, targetId, actor, read } = row;
  const text = renderNotificationText(row);
  const shouldPresent = !read && !row.isMuted && row.settings[text.category] !== false;
  const createdAt = new Date(row.createdAt).toISOString();
  return { id, userId, key, kind, targetKind, targetId, actor, ...text, read, shouldPresent, createdAt };
}
