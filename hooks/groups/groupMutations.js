import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import * as groupsApi from '../../services/api/groups';
import { showToast } from '../../state/toastStore';
import { getGroupKey } from './useGroup';

/** A mutation whose `mutationFn` resolves to a group's detail, which then shows without a refetch. */
function useGroupMutation(mutationFn, getToastMessage) {
  const queryClient = useQueryClient();
  const { haptics } = useDevice();
  return useMutation({
    mutationFn,
    onSuccess(group) {
      queryClient.setQueryData(getGroupKey(group.id), group);
      haptics.playCommit();
      if (getToastMessage) {
        showToast(getToastMessage(group));
      }
    },
  });
}

/** One `clientId` for the life of the form, so that a retry after a lost response creates no second group. */
export function useCreateGroup() {
  const [clientId] = useState(randomUUID);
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
