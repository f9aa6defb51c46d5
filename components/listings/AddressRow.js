import { useDevice } from '../../context/DeviceContext';
import { colors } from '../../styles/tokens';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';

/** An address with "Directions". Other props go to `ListRow`. */
export default function AddressRow({ address, ...rowProps }) {
  const { links } = useDevice();
  return (
    <ListRow
      icon="map-marker"
      iconColor={colors.notice}
      title={address}
      actions={
        <IconButton
          icon="directions"
          label="Directions"
          color={colors.secondary}
          onPress={() => links.openDirections(address)}
        />
      }
      {...rowProps}
    />
  );
}
