import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useNearbyStores from '../../hooks/sessions/useNearbyStores';
import useStore from '../../hooks/stores/useStore';
import { colors, spacing } from '../../styles/tokens';
import { formatDistance, joinParts } from '../../utils/text';
import SearchField from '../form/SearchField';
import SelectField from '../form/SelectField';
import Column from '../ui/Column';
import EmptyState from '../ui/EmptyState';
import ListRow from '../ui/ListRow';
import QueryList from '../ui/QueryList';
import Sheet from '../ui/Sheet';

function NearbyStoreList({ onSelect }) {
  const storesQuery = useNearbyStores();
  const [text, setText] = useState('');
  const matchesText = ({ name, address }) => `${name} ${address}`.toLowerCase().includes(text.trim().toLowerCase());

  return (
    <Column isFlexible style={styles.list}>
      <SearchField value={text} onChange={setText} label="Search nearby stores" />
      <QueryList
        query={storesQuery}
        getRows={({ pins }) => pins.filter(matchesText)}
        renderRow={(store) => (
          <ListRow
            icon="storefront"
            iconColor={colors.notice}
            title={store.name}
            subtitle={joinParts(formatDistance(store.distanceKm), store.address)}
            onPress={() => onSelect(store.id)}
          />
        )}
        emptyState={
          <EmptyState icon="storefront" title="No stores found nearby" message="Choose “An address” for any venue." />
        }
      />
    </Column>
  );
}

function SelectedStoreField({ storeId, ...fieldProps }) {
  const { data: store } = useStore(storeId);
  return <SelectField {...fieldProps} text={store?.name ?? 'Store chosen'} />;
}

/** Picks a nearby store. `value` is its id. */
export default function StoreSelect({ value, onChange, label, hasError }) {
  const [isOpen, setIsOpen] = useState(false);
  const fieldProps = { label, hasError, icon: 'storefront', onPress: () => setIsOpen(true) };

  function selectStore(storeId) {
    setIsOpen(false);
    onChange(storeId);
  }

  return (
    <>
      {value ? (
        <SelectedStoreField storeId={value} {...fieldProps} />
      ) : (
        <SelectField placeholder="Choose a store" {...fieldProps} />
      )}
      {isOpen && (
        <Sheet isTall title="Choose a store" onClose={() => setIsOpen(false)}>
          <NearbyStoreList onSelect={selectStore} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The search field and the list bring their own gutters.
  list: { marginHorizontal: -spacing.lg },
});
