export const CHAT_ROUTES = {
  Conversation: {
    path: 'conversations/:conversationId',
    getComponent: () => require('../../screens/chat/ConversationScreen').default,
  },
  NewChat: { getComponent: () => require('../../screens/chat/NewChatScreen').default },
  ChatMembers: { getComponent: () => require('../../screens/chat/ChatMembersScreen').default },
  AddChatMembers: { getComponent: () => require('../../screens/chat/AddChatMembersScreen').default },
};
