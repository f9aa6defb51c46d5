import { useCancelSession } from '../../hooks/sessions/sessionMutations';
import { requestConfirmation } from '../../state/dialogStore';
import MenuButton from '../ui/MenuButton';

export default function SessionMenu({ session }) {
  const cancelSession = useCancelSession(session.id);

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this session?',
      message: 'Everyone who is going will be told. This can’t be undone.',
      confirmLabel: 'Cancel session',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelSession.mutate();
    }
  }

  const actions = [
    session.canEdit && {
      label: 'Cancel session',
      icon: 'calendar-remove',
      isDestructive: true,
      onPress: confirmCancellation,
    },
  ];
  return <MenuButton title={session.gameName} actions={actions} variant="overlay" />;
}
