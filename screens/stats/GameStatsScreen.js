import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Screen from '../../components/layout/Screen';
import SessionCard from '../../components/sessions/SessionCard';
import DateRangeFilter from '../../components/stats/DateRangeFilter';
import OpponentsSection from '../../components/stats/OpponentsSection';
import StatsEmptyState from '../../components/stats/StatsEmptyState';
import StatsOverview from '../../components/stats/StatsOverview';
import Column from '../../components/ui/Column';
import IconButton from '../../components/ui/IconButton';
import QueryBoundary from '../../components/ui/QueryBoundary';
import QueryList from '../../components/ui/QueryList';
import QueryRefreshControl from '../../components/ui/QueryRefreshControl';
import SectionHeading from '../../components/ui/SectionHeading';
import { useStats, useStatsHistory } from '../../hooks/stats/statsQueries';
import useNow from '../../hooks/useNow';
import { spacing } from '../../styles/tokens';
import { getRangeInstants } from '../../utils/statsRange';

export default function GameStatsScreen({ navigation, route }) {
  const { gameName } = route.params;
  const now = useNow();
  const [range, setRange] = useState(route.params.range);
  const filters = { ...getRangeInstants(range, now), gameName };
  const statsQuery = useStats(filters);
  const historyQuery = useStatsHistory(filters);
  const refetch = () => Promise.all([statsQuery.refetch(), historyQuery.refetch()]);
  const gameType = statsQuery.data?.games[0]?.gameType;

  const hostButton = gameType && (
    <IconButton
      icon="calendar-plus"
      label={`Host ${gameName}`}
      onPress={() => navigation.push('HostSession', { gameName, gameType })}
    />
  );

  const renderHeader = (stats) =>
    stats.games.length === 0 ? null : (
      <Column gap="lg" style={styles.header}>
        <StatsOverview stats={stats} />
        <OpponentsSection opponents={stats.opponents} filters={filters} />
        <SectionHeading title="History" />
      </Column>
    );

  return (
    <Screen title={gameName} actions={hostButton}>
      <DateRangeFilter range={range} onChange={setRange} />
      <QueryBoundary query={statsQuery}>
        {(stats) => (
          <QueryList
            query={historyQuery}
            header={renderHeader(stats)}
            refreshControl={<QueryRefreshControl query={{ refetch }} />}
            renderRow={(session) => <SessionCard session={session} />}
            emptyState={<StatsEmptyState range={range} onChangeRange={setRange} />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
