export const CHAT_KEY = ['chat'];
export const INBOX_KEY = [...CHAT_KEY, 'inbox'];

export const getConversationKey = (conversationId) => [...CHAT_KEY, 'conversation', conversationId];
export const getMembersKey = (conversationId) => [...getConversationKey(conversationId), 'members'];
export const getMessagesKey = (conversationId) => [...CHAT_KEY, 'messages', conversationId];
