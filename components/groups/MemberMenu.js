import { usePromoteMember, useRemoveMember } from '../../hooks/groups/groupMutations';
import { requestConfirmation } from '../../state/dialogStore';
import MenuButton from '../ui/MenuButton';

/** An organiser's actions on another active member. */
export default function MemberMenu({ group, member: { user, role } }) {
  const promoteMember = usePromoteMember(group.id, user);
  const removeMember = useRemoveMember(group.id, user);

  async function confirmPromotion() {
    const dialog = {
      title: `Make ${user.displayName} an organiser?`,
      message: `They’ll be able to manage members, post events, and edit or delete the ${group.kind}.`,
      confirmLabel: 'Promote',
    };
    if (await requestConfirmation(dialog)) {
      promoteMember.mutate();
    }
  }

  async function confirmRemoval() {
    const dialog = {
      title: `Remove ${user.displayName}?`,
      message: 'They’ll lose the chat at once, and need approval to come back.',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    if (await requestConfirmation(dialog)) {
      removeMember.mutate();
    }
  }

  const actions = [
    role === 'member' && { label: 'Make organiser', icon: 'crown', onPress: confirmPromotion },
    { label: `Remove from ${group.kind}`, icon: 'account-remove', isDestructive: true, onPress: confirmRemoval },
  ];
  return <MenuButton title={user.displayName} label={`Manage ${user.displayName}`} actions={actions} />;
}
