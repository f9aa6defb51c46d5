export const INBOX_KEY = ['inbox'];

const CONVERSATION_KEY = ['conversation'];
const MESSAGES_KEY = ['messages'];

export const CHAT_KEYS = [INBOX_KEY, CONVERSATION_KEY, MESSAGES_KEY];

export const getConversationKey = (conversationId) => [...CONVERSATION_KEY, conversationId];
export const getMembersKey = (conversationId) => [...getConversationKey(conversationId), 'members'];
export const getMessagesKey = (conversationId) => [...MESSAGES_KEY, conversationId];
