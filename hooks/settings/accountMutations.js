import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { deleteAccount, exportAccount } from '../../services/api/account';
import { eraseUnsentData } from '../../services/chat/startChat';
import { clearCredentials, subscribeToAccount } from '../../services/credentials';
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
    async onSuccess() {
      await eraseUnsentData();
      await clearCredentials();
      showToast('Your account is deleted');
    },
    meta: { skipsInvalidation: true },
  });
}
