import { useNavigation } from '@react-navigation/native';
import useSafetyActions from '../../hooks/safety/useSafetyActions';
import { useCancelSession } from '../../hooks/sessions/sessionMutations';
import { requestConfirmation } from '../../state/dialogStore';
import MenuButton from '../ui/MenuButton';
import hasFollowingDates from './hasFollowingDates';

const CANCEL_DIALOGS_BY_SCOPE = {
  single: { title: 'Cancel this session?', confirmLabel: 'Cancel session', cancelLabel: 'Keep it' },
  following: { title: 'Cancel this and following dates?', confirmLabel: 'Cancel dates', cancelLabel: 'Keep them' },
};

export default function SessionMenu({ session }) {
  const navigation = useNavigation();
  const cancelSession = useCancelSession(session.id);
  const safetyActions = useSafetyActions({ targetKind: 'session', targetId: session.id, user: session.host });
  const isRepeating = hasFollowingDates(session);
  const openScreen = (routeName) => navigation.push(routeName, { sessionId: session.id });

  async function confirmCancellation(scope) {
    const message = 'Everyone who is going will be told. This can’t be undone.';
    if (await requestConfirmation({ ...CANCEL_DIALOGS_BY_SCOPE[scope], message, isDestructive: true })) {
      cancelSession.mutate(scope);
    }
  }

  function buildCancelAction(label, scope) {
    return { label, icon: 'calendar-remove', isDestructive: true, onPress: () => confirmCancellation(scope) };
  }

  // Chat and Edit are listed here only while the footer shows the result actions instead.
  const actions = [
    session.canConfirmResults && {
      label: 'Chat',
      icon: 'forum',
      onPress: () => navigation.push('Conversation', { conversationId: session.conversationId }),
    },
    session.canEdit &&
      session.canRecordResults && { label: 'Edit session', icon: 'pencil', onPress: () => openScreen('EditSession') },
    session.canDisputeResults &&
      !session.canConfirmResults &&
      !session.isHost && {
        label: 'Dispute results',
        icon: 'flag',
        onPress: () => openScreen('DisputeResults'),
      },
    session.viewerRsvp === 'going' && {
      label: session.isHost ? 'Host again' : 'Host one like this',
      icon: 'repeat',
      onPress: () => openScreen('HostAgain'),
    },
    session.canEdit && buildCancelAction(isRepeating ? 'Cancel this one' : 'Cancel session', 'single'),
    session.canEdit && isRepeating && buildCancelAction('Cancel this and following', 'following'),
    ...safetyActions,
  ];
  return <MenuButton title={session.gameName} actions={actions} variant="overlay" />;
}
