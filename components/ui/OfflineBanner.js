import useIsOnline from '../../hooks/useIsOnline';
import Banner from './Banner';

export default function OfflineBanner({ message = "You're offline. Showing what was saved.", isFullWidth = true }) {
  const isOnline = useIsOnline();
  return isOnline ? null : <Banner icon="cloud-off-outline" message={message} isFullWidth={isFullWidth} />;
}
