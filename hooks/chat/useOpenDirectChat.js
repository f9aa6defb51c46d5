import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { createConversation } from '../../services/api/chat';
import { findInboxConversation } from '../../services/chat/findInboxConversation';
import { NetworkError } from '../../services/errors';

/** Without a connection, it falls back to the cached Inbox. */
async function getDirectConversation(userId) {
  try {
    return await createConversation({ kind: 'direct', userId });
  } catch (error) {
    const cachedConversation = findInboxConversation((conversation) => conversation.otherUser?.id === userId);
    if (error instanceof NetworkError && cachedConversation) {
      return cachedConversation;
    }
    throw error;
  }
}

/** `mutate(userId)` opens the direct conversation with that user. `replacesScreen` takes the current screen's place. */
export default function useOpenDirectChat({ replacesScreen = false } = {}) {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: getDirectConversation,
    onSuccess({ id }) {
      const openScreen = replacesScreen ? navigation.replace : navigation.push;
      openScreen('Conversation', { conversationId: id });
    },
  });
}
