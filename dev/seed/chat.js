import { randomUUID } from 'node:crypto';
import { startConversation } from '../../backend/services/chat/membership.js';
import { markMessagesRead, sendMessage } from '../../backend/services/chat/messages.js';

const MINUTES_PER_DAY = 24 * 60;

// Columns: minutes before the time of seeding, sender's handle, text.
const SESSION_MESSAGES = [
  [1420, 'tom', 'We left off at the lighthouse door. Bring your character sheets!'],
  [1419, 'tom', 'Noor, I have a ready-made journalist for you if you want her.'],
  [1407, 'noor', 'Yes please. How likely is she to survive?'],
  [1405, 'tom', 'She has a very good camera.'],
  [1390, 'lena', 'I still say we burn the book.'],
  [1388, 'mira', 'We are not burning the book.'],
  [1387, 'lena', 'A light singe, then.'],
  [95, 'noor', 'Can anyone give me a lift from the station?'],
  [88, 'mira', 'I can, see you at 18:00'],
  [41, 'lena', 'I’m bringing crisps and a spare set of dice.'],
  [38, 'tom', 'Perfect. The kettle goes on at six.'],
];

const READ_DIRECT_MESSAGES = [
  [2990, 'dan', 'Finished painting the kommandos. Only took four months.'],
  [2975, 'mira', 'They’ll look lovely being removed from the board.'],
  [2971, 'dan', 'Shall I bring the terrain?'],
  [2960, 'mira', 'Yes please. I’ve got the mat and the tokens.'],
];

const UNREAD_DIRECT_MESSAGES = [
  [310, 'mira', 'Thanks for teaching Wingspan. I dreamt about egg engines.'],
  [14, 'asha', 'Ha! That’s how it starts.'],
  [12, 'asha', 'Want to borrow the Oceania expansion? I can bring it next time.'],
];

const GROUP_MESSAGES = [
  [4400, 'mira', 'Who’s free for something long on the last Sunday of the month?'],
  [4380, 'jonas', 'Brass. The answer is always Brass.'],
  [4355, 'asha', 'I’m in if we stop for lunch this time.'],
  [4350, 'tom', 'Count me in. I’ll bring soup.'],
  [4332, 'mira', 'Brass and soup it is.'],
];

/** `readerHandles` read to the end. Other senders have read as far as their own last message. */
async function sendDemoMessages(scene, { conversation, messages, readerHandles }) {
  const { context, players } = scene;
  const conversationId = conversation.id;
  for (const [minuteCount, handle, text] of messages) {
    scene.setClock(-minuteCount / MINUTES_PER_DAY);
    const userId = players[handle].id;
    const { sequence } = await sendMessage(context, { conversationId, userId, clientId: randomUUID(), text });
    await markMessagesRead(context, { conversationId, userId, sequence });
  }
  for (const handle of readerHandles) {
    await markMessagesRead(context, { conversationId, userId: players[handle].id, sequence: messages.length });
  }
}

/** Requires the sessions, and mira's friendships with the members of the ad hoc group. */
export async function seedChat(scene) {
  const { context, players } = scene;
  const startAsMira = (fields) => startConversation(context, { ...fields, creatorId: players.mira.id });

  scene.setClock(-4);
  const userIds = ['asha', 'jonas', 'tom'].map((handle) => players[handle].id);
  const chats = [
    {
      conversation: await startAsMira({ kind: 'group', title: 'Sunday heavy games', userIds }),
      messages: GROUP_MESSAGES,
      readerHandles: ['asha', 'jonas', 'tom'],
    },
    {
      conversation: await startAsMira({ kind: 'direct', userId: players.dan.id }),
      messages: READ_DIRECT_MESSAGES,
      readerHandles: ['dan'],
    },
    {
      conversation: await startAsMira({ kind: 'direct', userId: players.asha.id }),
      messages: UNREAD_DIRECT_MESSAGES,
      readerHandles: [],
    },
    { conversation: scene.sessions.cthulhu, messages: SESSION_MESSAGES, readerHandles: ['mira', 'noor'] },
  ];
  for (const chat of chats) {
    await sendDemoMessages(scene, chat);
  }
}
