import useDetailMutation from '../useDetailMutation';
import { getSessionKey } from './useSession';

export default function useSessionMutation(mutationFn, { onSuccess } = {}) {
  return useDetailMutation({ getKey: getSessionKey, mutationFn, onSuccess });
}
