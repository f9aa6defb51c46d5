import { useQuery } from '@tanstack/react-query';
import { getUserCollection } from '../../services/api/collection';

export default function useUserCollection(userId) {
  return useQuery({ queryKey: ['userCollection', userId], queryFn: () => getUserCollection(userId) });
}
