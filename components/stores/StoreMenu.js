import useSafetyActions from '../../hooks/safety/useSafetyActions';
import MenuButton from '../ui/MenuButton';

export default function StoreMenu({ store }) {
  const safetyActions = useSafetyActions({ targetKind: 'store', targetId: store.id });
  return <MenuButton title={store.name} actions={store.isOwner ? [] : safetyActions} variant="overlay" />;
}
