import { useNavigation } from '@react-navigation/native';
import { useDeleteGroup, useLeaveGroup } from '../../hooks/groups/groupMutations';
import useSafetyActions from '../../hooks/safety/useSafetyActions';
import { requestConfirmation } from '../../state/dialogStore';
import MenuButton from '../ui/MenuButton';

export default function GroupMenu({ group }) {
  const navigation = useNavigation();
  const leaveGroup = useLeaveGroup(group.id);
  const deleteGroup = useDeleteGroup(group);
  const safetyActions = useSafetyActions({ targetKind: 'group', targetId: group.id });
  const { id: groupId, kind } = group;

  async function confirmLeaving() {
    const dialog = {
      title: `Leave this ${kind}?`,
      message: `You’ll leave its chat too.${group.joinPolicy === 'approval' ? ' To come back, you’ll have to ask again.' : ''}`,
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    };
    if (await requestConfirmation(dialog)) {
      leaveGroup.mutate();
    }
  }

  async function offerPromotion() {
    const dialog = {
      title: 'You’re the only organiser',
      message: `Make someone else an organiser before you leave, or delete the ${kind}.`,
      confirmLabel: 'Choose an organiser',
    };
    if (await requestConfirmation(dialog)) {
      navigation.push('GroupMembers', { groupId });
    }
  }

  async function confirmDeletion() {
    const dialog = {
      title: `Delete this ${kind}?`,
      message: 'Its chat is deleted and its upcoming events are cancelled. This can’t be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    };
    if (await requestConfirmation(dialog)) {
      deleteGroup.mutate(undefined, { onSuccess: () => navigation.goBack() });
    }
  }

  const canOfferLeaving = group.viewerState === 'active' && (group.canLeave || group.memberCount > 1);
  const actions = [
    group.canEdit && {
      label: `Edit ${kind}`,
      icon: 'pencil',
      onPress: () => navigation.push('EditGroup', { groupId }),
    },
    group.canManageMembers && {
      label: 'Manage members',
      icon: 'account-cog',
      onPress: () => navigation.push('GroupMembers', { groupId }),
    },
    canOfferLeaving && {
      label: `Leave ${kind}`,
      icon: 'exit-to-app',
      onPress: group.canLeave ? confirmLeaving : offerPromotion,
    },
    ...(group.canEdit
      ? [{ label: `Delete ${kind}`, icon: 'delete', isDestructive: true, onPress: confirmDeletion }]
      : safetyActions),
  ];
  return <MenuButton title={group.name} actions={actions} variant="overlay" />;
}
