import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GAME_TYPE_OPTIONS } from '../../constants/gameTypes';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import { spacing } from '../../styles/tokens';
import { getCollectionRows } from '../../utils/collectionItems';
import ChipGroup from '../form/ChipGroup';
import SearchField from '../form/SearchField';
import EmptyState from '../ui/EmptyState';
import QueryList from '../ui/QueryList';
import Skeleton from '../ui/Skeleton';
import CollectionRow from './CollectionRow';

const ALL_TYPES_OPTION = { value: null, label: 'All' };
const NO_ITEMS = [];

/** A query's collection, grouped by type, with a search and a type filter. `onSelect(item)` makes rows pressable. */
export default function CollectionList({ query, emptyState, onSelect }) {
  const [text, setText] = useState('');
  const [selectedType, setSelectedType] = useState(null);
  const searchText = useDebouncedValue(text);
  const items = query.data?.items ?? NO_ITEMS;

  const typeOptions = GAME_TYPE_OPTIONS.filter(({ value }) => items.some((item) => item.gameType === value));
  // Deleting the last game of the selected type removes its chip.
  const gameType = typeOptions.some(({ value }) => value === selectedType) ? selectedType : null;
  const rows = useMemo(() => getCollectionRows(items, { searchText, gameType }), [items, searchText, gameType]);

  function clearFilters() {
    setText('');
    setSelectedType(null);
  }

  const noMatchesState = (
    <EmptyState
      icon="magnify"
      title="No games match"
      message="Check the spelling, or try part of the name."
      action={{ label: 'Show all games', onPress: clearFilters }}
    />
  );

  return (
    <>
      {items.length > 0 && (
        <SearchField value={text} onChange={setText} label="Search the collection" placeholder="Search games" />
      )}
      {typeOptions.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.types}
          contentContainerStyle={styles.typeChips}
        >
          <ChipGroup
            label="Filter by type"
            options={[ALL_TYPES_OPTION, ...typeOptions]}
            value={gameType}
            onChange={setSelectedType}
          />
        </ScrollView>
      )}
      <QueryList
        // A new filter starts at the top.
        key={`${gameType}:${searchText}`}
        query={query}
        getRows={() => rows}
        renderRow={(item) => <CollectionRow item={item} onSelect={onSelect} />}
        skeleton={<Skeleton heights={[54, 52, 52, 52, 52, 52]} />}
        emptyState={items.length > 0 ? noMatchesState : emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  types: { flexGrow: 0, flexShrink: 0 },
  typeChips: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
