import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import QueryList, { insertHeadings } from '../../components/ui/QueryList';
import UserRow from '../../components/ui/UserRow';
import { useRemoveAttendee } from '../../hooks/sessions/sessionMutations';
import useSession from '../../hooks/sessions/useSession';
import { requestConfirmation } from '../../state/dialogStore';

const HEADINGS_BY_RSVP = { going: 'Going', waitlisted: 'Waitlist', invited: 'Invited' };

function getRows({ attendees, hostUserId }) {
  const listGuests = (rsvp) =>
    attendees.filter((attendee) => attendee.rsvp === rsvp && attendee.user.id !== hostUserId);
  const guests = Object.keys(HEADINGS_BY_RSVP)
    .flatMap(listGuests)
    .map((guest) => ({ ...guest, id: guest.user.id }));
  return insertHeadings(guests, ({ rsvp }) => HEADINGS_BY_RSVP[rsvp]);
}

function RemoveButton({ sessionId, attendee: { user, rsvp } }) {
  const removeAttendee = useRemoveAttendee(sessionId);
  const isInvitation = rsvp === 'invited';
  const label = isInvitation ? 'Revoke' : 'Remove';

  async function confirmRemoval() {
    const dialog = {
      title: `Remove ${user.displayName}?`,
      message: 'They can’t rejoin unless you invite them.',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    if (isInvitation || (await requestConfirmation(dialog))) {
      removeAttendee.mutate(user.id);
    }
  }

  return (
    <Button
      isCompact
      variant={isInvitation ? 'secondary' : 'danger'}
      label={label}
      aria-label={`${label} ${user.displayName}`}
      isBusy={removeAttendee.isPending}
      onPress={confirmRemoval}
    />
  );
}

export default function ManageAttendeesScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const sessionQuery = useSession(sessionId);

  return (
    <Screen title="Manage players">
      <QueryList
        query={sessionQuery}
        getRows={getRows}
        renderRow={(attendee) => (
          <UserRow
            user={attendee.user}
            actions={<RemoveButton key={attendee.id} sessionId={sessionId} attendee={attendee} />}
          />
        )}
        emptyState={
          <EmptyState
            icon="account-plus"
            title="Just you so far"
            message="Players who join, wait or are invited show up here."
            action={{ label: 'Invite players', onPress: () => navigation.push('InvitePlayers', { sessionId }) }}
          />
        }
      />
    </Screen>
  );
}
