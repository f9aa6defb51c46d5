import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext';
import useDeniedPermissionToast from './useDeniedPermissionToast';

/** `mutate` takes `{title, startAt, endAt, timezone, address, notes}`. */
export default function useAddToCalendar() {
  const { calendar } = useDevice();
  const showDeniedToast = useDeniedPermissionToast();

  return useMutation({
    mutationFn: (entry) => calendar.addEntry(entry),
    meta: { skipsInvalidation: true },
    onSuccess({ isDenied }) {
      if (isDenied) {
        showDeniedToast('Allow calendar access to add this to your calendar.');
      }
    },
  });
}
