import { useState } from 'react';
import { StyleSheet } from 'react-native';
import OrganiserFooter from '../../components/competitions/OrganiserFooter';
import PairingsTab from '../../components/competitions/PairingsTab';
import RosterTab from '../../components/competitions/RosterTab';
import StandingsTab from '../../components/competitions/StandingsTab';
import QueryScreen from '../../components/layout/QueryScreen';
import Screen from '../../components/layout/Screen';
import Celebration from '../../components/results/Celebration';
import Banner from '../../components/ui/Banner';
import Column from '../../components/ui/Column';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { useCompetition } from '../../hooks/competitions/competitionQueries';
import useCompetitionUpdates from '../../hooks/competitions/useCompetitionUpdates';
import { colors, spacing } from '../../styles/tokens';

const ROSTER_TAB = { value: 'roster', label: 'Players', Content: RosterTab };
const PUBLIC_TABS = [
  { value: 'pairings', label: 'Pairings', Content: PairingsTab },
  { value: 'standings', label: 'Standings', Content: StandingsTab },
];

function getDefaultTabValue({ status, canManage }) {
  if (status === 'finished') {
    return 'standings';
  }
  return status === 'checkIn' && canManage ? 'roster' : 'pairings';
}

function CompetitionContent({ competition }) {
  // Null follows the competition's stage.
  const [selectedTabValue, setSelectedTabValue] = useState(null);
  const { status, canManage, leaders, viewerStanding } = competition;
  const tabs = canManage ? [ROSTER_TAB, ...PUBLIC_TABS] : PUBLIC_TABS;
  const findTab = (tabValue) => tabs.find((tab) => tab.value === tabValue);
  const { value, Content } = findTab(selectedTabValue) ?? findTab(getDefaultTabValue(competition));

  return (
    <Screen title={competition.title}>
      {status === 'cancelled' && (
        <Banner icon="cancel" color={colors.danger} message="This event was cancelled" isFullWidth />
      )}
      <SegmentedControl options={tabs} value={value} onChange={setSelectedTabValue} style={styles.tabs} />
      <Column isFlexible>
        {/* The key returns the list to the top of the latest round when one is paired. */}
        <Content key={competition.roundCount} competition={competition} />
      </Column>
      {canManage && <OrganiserFooter competition={competition} onProgress={() => setSelectedTabValue(null)} />}
      {status === 'finished' && viewerStanding?.rank <= leaders.length && <Celebration />}
    </Screen>
  );
}

export default function CompetitionScreen({ route }) {
  const { eventId } = route.params;
  const query = useCompetition(eventId);
  useCompetitionUpdates(eventId);

  return (
    <QueryScreen query={query} title="Competition">
      {(competition) => <CompetitionContent competition={competition} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
