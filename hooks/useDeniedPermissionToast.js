import { useDevice } from '../context/DeviceContext';
import { showToast } from '../state/toastStore';

/** Returns a function that explains a denied permission and offers the system settings. */
export default function useDeniedPermissionToast() {
  const { links } = useDevice();
  return (message) => showToast(message, { tone: 'info', action: { label: 'Settings', onPress: links.openSettings } });
}
