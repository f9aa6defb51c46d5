import { useDevice } from '../../context/DeviceContext';
import { useDeleteMessage } from '../../hooks/chat/chatMutations';
import useSafetyActions from '../../hooks/safety/useSafetyActions';
import { discardEntries, retryEntry } from '../../services/outbox';
import { requestConfirmation } from '../../state/dialogStore';
import { showToast } from '../../state/toastStore';
import ActionSheet from '../ui/ActionSheet';
import { describeContent } from './chatLabels';

const DELETE_DIALOG = {
  title: 'Delete this message?',
  message: 'It’s removed for everyone in the chat.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

function listUnsentActions(entry) {
  return [
    { label: 'Try again', icon: 'refresh', onPress: () => retryEntry(entry.id) },
    {
      label: entry.kind === 'messageEdit' ? 'Discard edit' : 'Delete',
      icon: 'delete',
      isDestructive: true,
      onPress: () => discardEntries(({ id }) => id === entry.id),
    },
  ];
}

export default function MessageMenu({ message, entry, isOwn, onEdit, onClose }) {
  const { clipboard } = useDevice();
  const deleteMessage = useDeleteMessage();
  const safetyActions = useSafetyActions({ targetKind: 'message', targetId: message.id, user: message.sender });
  const text = entry?.text ?? message.text;

  async function copyText() {
    await clipboard.copyText(text);
    showToast('Copied');
  }

  async function confirmDelete() {
    if (await requestConfirmation(DELETE_DIALOG)) {
      deleteMessage.mutate(message.id);
    }
  }

  function listActions() {
    if (entry) {
      return listUnsentActions(entry);
    }
    if (!isOwn) {
      return safetyActions;
    }
    return [
      text && { label: 'Edit', icon: 'pencil', onPress: () => onEdit(message) },
      { label: 'Delete', icon: 'delete', isDestructive: true, onPress: confirmDelete },
    ];
  }

  return (
    <ActionSheet
      title={entry?.status === 'refused' ? `Not sent: ${entry.errorMessage}` : describeContent({ text })}
      actions={[text && { label: 'Copy', icon: 'content-copy', onPress: copyText }, ...listActions()]}
      onClose={onClose}
    />
  );
}
