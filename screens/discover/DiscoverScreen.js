import { DEFAULT_RADIUS_KM } from '@tablemoot/schemas/map';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DiscoverEmptyState from '../../components/discover/DiscoverEmptyState';
import PlayerCard from '../../components/discover/PlayerCard';
import RadiusChip from '../../components/discover/RadiusChip';
import SearchField from '../../components/form/SearchField';
import CreateGroupButton from '../../components/groups/CreateGroupButton';
import GroupCard from '../../components/groups/GroupCard';
import TabScreen from '../../components/layout/TabScreen';
import Column from '../../components/ui/Column';
import QueryList from '../../components/ui/QueryList';
import Row from '../../components/ui/Row';
import SectionHeading from '../../components/ui/SectionHeading';
import SegmentedControl from '../../components/ui/SegmentedControl';
import useDiscoverSearch from '../../hooks/discover/useDiscoverSearch';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import { sizes, spacing } from '../../styles/tokens';

const KIND_OPTIONS = [
  { value: 'player', label: 'Players' },
  { value: 'group', label: 'Groups' },
  { value: 'club', label: 'Clubs' },
];

function renderResult(result) {
  return result.kind === 'player' ? <PlayerCard player={result} /> : <GroupCard group={result} />;
}

export default function DiscoverScreen({ navigation, route }) {
  const kind = route.params?.kind ?? 'player';
  const [text, setText] = useState('');
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const searchText = useDebouncedValue(text.trim());
  const discoverQuery = useDiscoverSearch({ kind, q: searchText, radiusKm });

  return (
    <TabScreen title="Discover" createButton={<CreateGroupButton variant="filled" />}>
      <SearchField value={text} onChange={setText} label="Search Discover" placeholder="Name, handle or game" />
      <Column gap="xs" style={styles.filters}>
        <SegmentedControl
          options={KIND_OPTIONS}
          value={kind}
          onChange={(value) => navigation.setParams({ kind: value })}
        />
        <Row style={styles.scope}>
          <SectionHeading title={searchText ? 'Worldwide, nearest first' : 'Nearest first'} />
          {!searchText && <RadiusChip radiusKm={radiusKm} onChange={setRadiusKm} />}
        </Row>
      </Column>
      <QueryList
        // A new search starts at the top of the list.
        key={`${kind} ${searchText}`}
        query={discoverQuery}
        renderRow={renderResult}
        emptyState={<DiscoverEmptyState searchText={searchText} radiusKm={radiusKm} onRadiusChange={setRadiusKm} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  scope: { justifyContent: 'space-between', minHeight: sizes.touchTarget + spacing.xs },
});
