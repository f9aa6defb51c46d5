import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { deleteAccount, exportAccount } from '../../services/api/account';
import { eraseUnsentData } from '../../services/chat/startChat';
import { clearCredentials, getCredentials, subscribeToAccount } from '../../services/credentials';
import { showToast } from '../../state/toastStore';

const EXPORT_FILE_NAME = 'tablemoot-data.json';

export function useExportAccount() {
  const { fileSharing } = useDevice();
  // The exported file must not stay on the device after sign-out or deletion.
  useEffect(() => subscribeToAccount(() => fileSharing.deleteSharedFile(EXPORT_FILE_NAME)), [fileSharing]);
  return useMutation({
    mutationFn: async () => fileSharing.shareJsonFile({ fileName: EXPORT_FILE_NAME, data: await exportAccount() }),
    meta: { skipsInvalidation: true },
  });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: deleteAccount,
    // The deletion closes the socket, whose refused token refresh can sign the device out before the response arrives.
    onMutate: () => getCredentials().accountId,
    async onSuccess(result, variables, accountId) {
      await eraseUnsentData(accountId);
      await clearCredentials();
      showToast('Your account is deleted');
    },
    async onError(error, variables, accountId) {
      // A sign-out during the request means that only the response was lost.
      if (!getCredentials()) {
        await eraseUnsentData(accountId);
      }
    },
    meta: { skipsInvalidation: true },
  });
}
