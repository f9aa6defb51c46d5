import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext';
import { deleteAccount, exportAccount } from '../../services/api/account';
import { eraseUnsentData } from '../../services/chat/startChat';
import { clearCredentials } from '../../services/credentials';
import { showToast } from '../../state/toastStore';

const EXPORT_FILE_NAME = 'tablemoot-data.json';

export function useExportAccount() {
  const { fileSharing } = useDevice();
  return useMutation({
    mutationFn: async () => fileSharing.shareJsonFile({ fileName: EXPORT_FILE_NAME, data: await exportAccount() }),
    meta: { skipsInvalidation: true },
  });
}

export function useDeleteAccount() {
  const { fileSharing } = useDevice();
  return useMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      await eraseUnsentData();
      await clearCredentials();
      fileSharing.deleteSharedFile(EXPORT_FILE_NAME);
      showToast('Your account is deleted');
    },
    meta: { skipsInvalidation: true },
  });
}
