import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { enqueueMessageEdit, enqueueText } from '../../services/outbox';
import { saveDraft, useDraft } from '../../state/draftStore';
import { colors } from '../../styles/tokens';
import Footer from '../layout/Footer';
import IconButton from '../ui/IconButton';
import Typography from '../ui/Typography';
import MessageInput from './MessageInput';
import PhotoButton from './PhotoButton';

function NewMessageInput({ conversationId }) {
  const { haptics } = useDevice();
  const draft = useDraft(conversationId);
  // The draft store updates asynchronously, which would move a controlled input's caret.
  const [typedText, setTypedText] = useState(null);

  function changeText(text) {
    setTypedText(text);
    saveDraft(conversationId, text);
  }

  function sendText(text) {
    enqueueText({ conversationId, text });
    changeText('');
    haptics.playCommit();
  }

  return (
    <MessageInput
      value={typedText ?? draft}
      onChange={changeText}
      leading={<PhotoButton conversationId={conversationId} />}
      submitIcon="send"
      submitLabel="Send"
      onSubmit={sendText}
    />
  );
}

function EditMessageInput({ message, onClose }) {
  const [editedText, setEditedText] = useState(message.text);

  function saveEdit(text) {
    if (text !== message.text) {
      enqueueMessageEdit({ conversationId: message.conversationId, messageId: message.id, text });
    }
    onClose();
  }

  return (
    <>
      <Typography variant="captionStrong" color={colors.link} numberOfLines={1}>
        Editing: {message.text}
      </Typography>
      <MessageInput
        value={editedText}
        onChange={setEditedText}
        leading={<IconButton icon="close" label="Cancel edit" variant="filled" onPress={onClose} />}
        submitIcon="check"
        submitLabel="Save edit"
        onSubmit={saveEdit}
        autoFocus
      />
    </>
  );
}

/** Holds the typed text, so that typing renders nothing outside it. */
export default function Composer({ conversation, editedMessage, onEditEnd }) {
  if (!conversation.canSend) {
    return (
      <Footer>
        <Typography color={colors.muted} align="center">
          This player has left Tablemoot.
        </Typography>
      </Footer>
    );
  }
  return (
    <Footer>
      {editedMessage ? (
        <EditMessageInput key={editedMessage.id} message={editedMessage} onClose={onEditEnd} />
      ) : (
        <NewMessageInput conversationId={conversation.id} />
      )}
    </Footer>
  );
}
