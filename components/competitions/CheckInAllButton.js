import useCompetitionMutation from '../../hooks/competitions/useCompetitionMutation';
import { checkInAllPlayers } from '../../services/api/competitions';
import { requestConfirmation } from '../../state/dialogStore';
import Button from '../ui/Button';

export default function CheckInAllButton({ eventId, playerCount }) {
  const mutation = useCompetitionMutation(eventId, checkInAllPlayers);

  async function confirmCheckIn() {
    const dialog = {
      title: `Check in ${playerCount} players?`,
      message: 'You can undo anyone who isn’t here until they’re paired.',
      confirmLabel: 'Check them in',
    };
    if (await requestConfirmation(dialog)) {
      mutation.mutate();
    }
  }

  return (
    <Button
      label={`Check in all ${playerCount}`}
      icon="check-all"
      variant="secondary"
      isCompact
      isBusy={mutation.isPending}
      onPress={confirmCheckIn}
    />
  );
}
