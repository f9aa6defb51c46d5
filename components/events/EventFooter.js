import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCreateRegistration, useDeleteRegistration, useJoinEventWaitlist } from '../../hooks/events/eventMutations';
import useNow from '../../hooks/useNow';
import { requestConfirmation } from '../../state/dialogStore';
import { spacing } from '../../styles/tokens';
import Footer from '../layout/Footer';
import Button from '../ui/Button';
import Row from '../ui/Row';
import { getEventStatus } from './eventLabels';

const UNREGISTER_DIALOG = {
  title: 'Give up your place?',
  message: 'It goes to the next player who wants it.',
  confirmLabel: 'Unregister',
};

const LEAVE_WAITLIST_DIALOG = {
  title: 'Leave the waitlist?',
  message: 'If you join again, you start at the back.',
  confirmLabel: 'Leave waitlist',
};

/** Register stays enabled when the event is full: the server answers "Event full", or admits to an entry freed since. */
function RegisterButtons({ event }) {
  const createRegistration = useCreateRegistration(event.id);
  const joinWaitlist = useJoinEventWaitlist(event.id);
  return (
    <>
      <Button
        variant={event.canJoinWaitlist ? 'secondary' : 'commit'}
        label="Register"
        isBusy={createRegistration.isPending}
        onPress={() => createRegistration.mutate()}
        style={styles.button}
      />
      {event.canJoinWaitlist && (
        <Button
          label="Join waitlist"
          isBusy={joinWaitlist.isPending}
          onPress={() => joinWaitlist.mutate()}
          style={styles.button}
        />
      )}
    </>
  );
}

function UnregisterButton({ event }) {
  const deleteRegistration = useDeleteRegistration(event.id);
  const dialog = event.viewerRegistration === 'waitlisted' ? LEAVE_WAITLIST_DIALOG : UNREGISTER_DIALOG;

  async function confirmUnregistration() {
    if (await requestConfirmation({ ...dialog, cancelLabel: 'Keep my place', isDestructive: true })) {
      deleteRegistration.mutate();
    }
  }

  return (
    <Button
      variant="secondary"
      label={dialog.confirmLabel}
      isBusy={deleteRegistration.isPending}
      onPress={confirmUnregistration}
      style={styles.button}
    />
  );
}

function OrganiserButton({ event }) {
  const navigation = useNavigation();
  const [label, routeName] = event.canEdit ? ['Edit event', 'EditEvent'] : ['Run it again', 'RepeatEvent'];
  return (
    <Button label={label} onPress={() => navigation.push(routeName, { eventId: event.id })} style={styles.button} />
  );
}

/** The pinned action. A group's organiser can enter its events, and then finds "Edit event" in the menu only. */
export default function EventFooter({ event }) {
  const status = getEventStatus(event, useNow());
  const hasEntryAction = event.canRegister || event.canUnregister;
  // During the rounds, "Run competition" is the organiser's main action.
  const hasOrganiserAction = event.isOrganiser && status !== 'running';
  if (!hasEntryAction && !hasOrganiserAction) {
    return null;
  }
  return (
    <Footer>
      <Row gap="md">
        {event.canRegister && <RegisterButtons event={event} />}
        {event.canUnregister && <UnregisterButton event={event} />}
        {!hasEntryAction && <OrganiserButton event={event} />}
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
