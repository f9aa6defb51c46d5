import useIsOnline from '../../hooks/useIsOnline';
import useIsServerUnreachable from '../../hooks/useIsServerUnreachable';
import Banner from './Banner';

const UNREACHABLE_MESSAGE = 'Can’t reach Tablemoot. Still trying…';

/** Shows `message` while the device is offline, and a notice of its own while requests get no response. */
export default function OfflineBanner({ message = "You're offline. Showing what was saved.", isFullWidth = true }) {
  const isOnline = useIsOnline();
  const isServerUnreachable = useIsServerUnreachable();
  if (isOnline && !isServerUnreachable) {
    return null;
  }
  return (
    <Banner icon="cloud-off-outline" message={isOnline ? UNREACHABLE_MESSAGE : message} isFullWidth={isFullWidth} />
  );
}
