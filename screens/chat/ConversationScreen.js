import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Composer from '../../components/chat/Composer';
import ConversationHeader from '../../components/chat/ConversationHeader';
import MessageList from '../../components/chat/MessageList';
import QueryScreen from '../../components/layout/QueryScreen';
import OfflineBanner from '../../components/ui/OfflineBanner';
import useConversation from '../../hooks/chat/useConversation';
import { colors } from '../../styles/tokens';

function ConversationContent({ conversation }) {
  const insets = useSafeAreaInsets();
  const [editedMessage, setEditedMessage] = useState(null);

  return (
    // The open keyboard covers the home indicator, so the composer's bottom inset goes behind it.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
      <ConversationHeader conversation={conversation} />
      <OfflineBanner message="You're offline. Messages send when you’re back." />
      <MessageList conversation={conversation} onEdit={setEditedMessage} />
      <Composer conversation={conversation} editedMessage={editedMessage} onEditEnd={() => setEditedMessage(null)} />
    </KeyboardAvoidingView>
  );
}

export default function ConversationScreen({ route }) {
  const conversationQuery = useConversation(route.params.conversationId);
  return (
    <QueryScreen query={conversationQuery} title="Chat">
      {(conversation) => <ConversationContent key={conversation.id} conversation={conversation} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
