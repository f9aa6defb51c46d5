import { useMutation, useQuery } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext';

/**
 * `permission` is `{isGranted, canAskAgain}` once it has loaded. `requestPermission` shows the system prompt, or opens
 * the system settings when the prompt is no longer available.
 */
export default function useNotificationPermission() {
  const { notifications, links } = useDevice();
  const { data: permission } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.getPermission,
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
  // As a mutation it refreshes the query above and repeats the sync, which schedules the reminders.
  const { mutate: requestPermission } = useMutation({
    mutationFn: async () => (permission.canAskAgain ? notifications.requestPermission() : links.openSettings()),
  });
  return { permission, requestPermission };
}
