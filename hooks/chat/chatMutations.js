import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext';
import {
  addMembers,
  createConversation,
  deleteMessage,
  leaveConversation,
  muteConversation,
  unmuteConversation,
} from '../../services/api/chat';
import { storeMessage } from '../../services/chat/messageCache';
import { discardEntries } from '../../services/outbox';
import { saveDraft } from '../../state/draftStore';
import { showToast } from '../../state/toastStore';
import useDeniedPermissionToast from '../useDeniedPermissionToast';

const MAX_PHOTO_DIMENSION = 1600;

export function useCreateGroupChat() {
  return useMutation({ mutationFn: createConversation });
}

export function useAddMembers(conversationId) {
  return useMutation({ mutationFn: (fields) => addMembers(conversationId, fields) });
}

export function useLeaveConversation(conversationId) {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: () => leaveConversation(conversationId),
    onSuccess() {
      navigation.popToTop();
      showToast('You left the chat');
      saveDraft(conversationId, '');
      discardEntries((entry) => entry.queueKey === conversationId);
    },
  });
}

/** `mutate` takes the new value of `isMuted`. */
export function useSetMuted(conversationId) {
  return useMutation({
    mutationFn: (isMuted) => (isMuted ? muteConversation(conversationId) : unmuteConversation(conversationId)),
    onSuccess: ({ isMuted }) => showToast(isMuted ? 'Chat muted' : 'Chat unmuted'),
  });
}

export function useDeleteMessage() {
  return useMutation({
    mutationFn: deleteMessage,
    meta: { skipsInvalidation: true },
    onSuccess(message) {
      storeMessage(message);
      discardEntries((entry) => entry.messageId === message.id);
    },
  });
}

/** `data.uri` is the picked photo. */
export function usePickPhoto() {
  const { images } = useDevice();
  const showDeniedToast = useDeniedPermissionToast();
  return useMutation({
    mutationFn: () => images.pickImage({ maxDimension: MAX_PHOTO_DIMENSION }),
    meta: { skipsInvalidation: true },
    onSuccess({ isDenied }) {
      if (isDenied) {
        showDeniedToast('Allow photo access to send a picture.');
      }
    },
  });
}
