import { useDevice } from '../../context/DeviceContext';
import IconButton from '../ui/IconButton';

export default function ShareButton({ text, url, variant = 'overlay' }) {
  const { links } = useDevice();
  return (
    <IconButton icon="share-variant" label="Share" variant={variant} onPress={() => links.shareLink({ text, url })} />
  );
}
