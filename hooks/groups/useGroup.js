import { useQuery } from '@tanstack/react-query';
import { getGroup } from '../../services/api/groups';

export const getGroupKey = (groupId) => ['group', groupId];

export default function useGroup(groupId) {
  return useQuery({ queryKey: getGroupKey(groupId), queryFn: () => getGroup(groupId), meta: { isPersisted: true } });
}
