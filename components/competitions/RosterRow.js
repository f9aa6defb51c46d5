import useCompetitionMutation from '../../hooks/competitions/useCompetitionMutation';
import { setPlayerState } from '../../services/api/competitions';
import { requestConfirmation } from '../../state/dialogStore';
import Button from '../ui/Button';
import UserRow from '../ui/UserRow';

const STATE_LABELS = { registered: 'Not checked in', checkedIn: 'Checked in', dropped: 'Dropped' };

function getAction({ state, isPaired }) {
  if (state !== 'checkedIn') {
    return { label: isPaired ? 'Bring back' : 'Check in', variant: 'primary', nextState: 'checkedIn' };
  }
  return isPaired
    ? { label: 'Drop', variant: 'danger', nextState: 'dropped' }
    : { label: 'Undo', icon: 'check', variant: 'secondary', nextState: 'registered' };
}

function confirmDrop(user) {
  return requestConfirmation({
    title: `Drop ${user.displayName}?`,
    message: 'They stay in the standings but aren’t paired again. Their current match still needs a score.',
    confirmLabel: 'Drop player',
    cancelLabel: 'Keep them',
    isDestructive: true,
  });
}

export default function RosterRow({ eventId, entry }) {
  const { user, state } = entry;
  const mutation = useCompetitionMutation(eventId, setPlayerState);
  const { nextState, ...buttonProps } = getAction(entry);

  async function changeState() {
    if (nextState !== 'dropped' || (await confirmDrop(user))) {
      mutation.mutate({ userId: user.id, state: nextState });
    }
  }

  return (
    <UserRow
      user={user}
      subtitle={STATE_LABELS[state]}
      actions={
        <Button
          {...buttonProps}
          aria-label={`${buttonProps.label}: ${user.displayName}`}
          isCompact
          // The list recycles rows, so the pending change can be another player's.
          isBusy={mutation.isPending && mutation.variables.userId === user.id}
          onPress={changeState}
        />
      }
    />
  );
}
