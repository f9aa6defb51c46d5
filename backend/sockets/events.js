import {
  deleteMessageSchema,
  editMessageSchema,
  historySchema,
  readMessagesSchema,
  sendMessageSchema,
} from '@tablemoot/schemas/chat';
import { watchCompetitionSchema } from '@tablemoot/schemas/competitions';
import { z } from 'zod';
import { deleteMessage, editMessage, getHistory, markMessagesRead, sendMessage } from '../services/chat/messages.js';
import { watchCompetition } from '../services/competitions/liveUpdates.js';
import { registerPushDevice } from '../services/notifications/registerPushDevice.js';

/**
 * Every event that a client may emit. `handle` receives the parsed payload with the caller's `userId` and `deviceId`.
 * `checksUserStatus` marks a handler whose own statement refuses an inactive user, which saves a round trip.
 */
export const SOCKET_EVENTS = {
  'message:send': { schema: sendMessageSchema, handle: sendMessage, checksUserStatus: true },
  'message:edit': { schema: editMessageSchema, handle: editMessage },
  'message:delete': { schema: deleteMessageSchema, handle: deleteMessage },
  'message:read': { schema: readMessagesSchema, handle: markMessagesRead },
  'history:get': { schema: historySchema, handle: getHistory },
  'competition:watch': { schema: watchCompetitionSchema, handle: watchCompetition },
  'push:register': { schema: z.object({}).nullish(), handle: registerPushDevice },
};
