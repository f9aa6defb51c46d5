import { useNavigation } from '@react-navigation/native';
import { useCancelEvent } from '../../hooks/events/eventMutations';
import useSafetyActions from '../../hooks/safety/useSafetyActions';
import { requestConfirmation } from '../../state/dialogStore';
import MenuButton from '../ui/MenuButton';

const CANCEL_DIALOG = {
  title: 'Cancel this event?',
  message: 'The entrants and the waitlist will be told. This can’t be undone.',
  confirmLabel: 'Cancel event',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

export default function EventMenu({ event }) {
  const navigation = useNavigation();
  const cancelEvent = useCancelEvent(event.id);
  const safetyActions = useSafetyActions({ targetKind: 'event', targetId: event.id });

  async function confirmCancellation() {
    if (await requestConfirmation(CANCEL_DIALOG)) {
      cancelEvent.mutate();
    }
  }

  const editActions = [
    { label: 'Edit event', icon: 'pencil', onPress: () => navigation.push('EditEvent', { eventId: event.id }) },
    { label: 'Cancel event', icon: 'calendar-remove', isDestructive: true, onPress: confirmCancellation },
  ];
  const repeatAction = {
    label: 'Run it again',
    icon: 'repeat',
    onPress: () => navigation.push('RepeatEvent', { eventId: event.id }),
  };
  const organiserActions = [repeatAction, ...(event.canEdit ? editActions : [])];
  const actions = event.isOrganiser ? organiserActions : safetyActions;
  return <MenuButton title={event.title} actions={actions} variant="overlay" />;
}
