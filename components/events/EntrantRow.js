import { useRemoveEntrant } from '../../hooks/events/eventMutations';
import { requestConfirmation } from '../../state/dialogStore';
import { colors } from '../../styles/tokens';
import IconButton from '../ui/IconButton';
import Tag from '../ui/Tag';
import UserRow from '../ui/UserRow';
import { TAGS_BY_REGISTRATION } from './eventLabels';

const TAGGED_STATES = ['checkedIn', 'dropped'];

export default function EntrantRow({ eventId, registration: { user, state }, canRemove }) {
  const removeEntrant = useRemoveEntrant(eventId);

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${user.displayName}?`,
      message: 'They’ll be told, and can’t register for this event again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeEntrant.mutate(user.id);
    }
  }

  return (
    <UserRow
      user={user}
      trailing={TAGGED_STATES.includes(state) ? <Tag {...TAGS_BY_REGISTRATION[state]} /> : undefined}
      actions={
        canRemove && (
          <IconButton
            icon="account-remove-outline"
            label={`Remove ${user.displayName}`}
            color={colors.muted}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}
