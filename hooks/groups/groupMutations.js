import { useMutation } from '@tanstack/react-query';
import * as groupsApi from '../../services/api/groups';
import { showToast } from '../../state/toastStore';
import useClientId from '../useClientId';
import useDetailMutation from '../useDetailMutation';
import { getGroupKey } from './useGroup';

function useGroupMutation(mutationFn, getToastMessage) {
  const onSuccess = getToastMessage && ((group) => showToast(getToastMessage(group)));
  return useDetailMutation({ getKey: getGroupKey, mutationFn, onSuccess });
}

export function useCreateGroup() {
  const clientId = useClientId();
  return useGroupMutation((fields) => groupsApi.createGroup({ ...fields, clientId }));
}

export function useUpdateGroup(groupId) {
  return useGroupMutation((changes) => groupsApi.updateGroup(groupId, changes));
}

export function useDeleteGroup(group) {
  return useMutation({
    mutationFn: () => groupsApi.deleteGroup(group.id),
    onSuccess: () => showToast(`${group.name} was deleted`),
  });
}

export function useJoinGroup(groupId) {
  return useGroupMutation(
    () => groupsApi.joinGroup(groupId),
    ({ viewerState, name }) => (viewerState === 'active' ? `Welcome to ${name}` : 'Request sent to the organisers'),
  );
}

export function useLeaveGroup(groupId) {
  return useGroupMutation(() => groupsApi.leaveGroup(groupId));
}

export function useApproveMember(groupId, user) {
  return useGroupMutation(
    () => groupsApi.approveMember(groupId, user.id),
    () => `${user.displayName} is now a member`,
  );
}

export function useApproveAllRequests(groupId) {
  return useGroupMutation(
    () => groupsApi.approveAllRequests(groupId),
    () => 'They’re all members now',
  );
}

export function usePromoteMember(groupId, user) {
  return useGroupMutation(
    () => groupsApi.promoteMember(groupId, user.id),
    () => `${user.displayName} is now an organiser`,
  );
}

/** Also declines a request. */
export function useRemoveMember(groupId, user) {
  return useGroupMutation(() => groupsApi.removeMember(groupId, user.id));
}
