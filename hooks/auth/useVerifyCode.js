import { useMutation } from '@tanstack/react-query';
import { verifyCode } from '../../services/api/auth';
import { saveCredentials } from '../../services/credentials';

export default function useVerifyCode() {
  return useMutation({
    mutationFn: async (body) => saveCredentials(await verifyCode(body)),
    meta: { showsOwnError: true, skipsInvalidation: true },
  });
}
