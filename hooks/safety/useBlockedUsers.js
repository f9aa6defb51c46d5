import { listBlockedUsers } from '../../services/api/safety';
import usePagedQuery from '../usePagedQuery';

export default function useBlockedUsers() {
  return usePagedQuery({ queryKey: ['blocks'], fetchPage: listBlockedUsers, meta: { isPersisted: true } });
}
