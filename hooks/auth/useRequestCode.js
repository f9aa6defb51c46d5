import { useMutation } from '@tanstack/react-query';
import { requestCode } from '../../services/api/auth';

export default function useRequestCode() {
  return useMutation({ mutationFn: requestCode, meta: { showsOwnError: true } });
}
