import { useNavigation } from '@react-navigation/native';
import { useCompetition, useCurrentMatches } from '../../hooks/competitions/competitionQueries';
import useCompetitionUpdates from '../../hooks/competitions/useCompetitionUpdates';
import { colors } from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import { formatCheckInProgress, formatOutstandingTables, formatRank, formatRoundProgress } from './competitionLabels';
import CurrentMatchCard from './CurrentMatchCard';
import Podium from './Podium';
import StandingRow from './StandingRow';

function ProgressCard({ competition, onOpen }) {
  const { status, canManage, viewerStanding } = competition;
  const isRunning = status === 'running';
  const viewerSummary =
    viewerStanding && `You’re ${formatRank(viewerStanding.rank)} with ${formatCount(viewerStanding.points, 'point')}`;
  return (
    <Card>
      <ListRow
        icon={isRunning ? 'tournament' : 'account-check'}
        iconColor={colors.notice}
        title={isRunning ? formatRoundProgress(competition) : 'Check-in is open'}
        subtitle={
          isRunning
            ? [formatOutstandingTables(competition), viewerSummary].filter(Boolean).join('\n')
            : formatCheckInProgress(competition)
        }
      />
      <Button
        label={canManage ? 'Run competition' : 'Pairings and standings'}
        variant={canManage ? 'primary' : 'secondary'}
        isCompact
        onPress={onOpen}
      />
    </Card>
  );
}

export default function CompetitionSection({ event }) {
  const navigation = useNavigation();
  const competition = useCompetition(event.id).data;
  const match = useCurrentMatches().data?.items.find(({ eventId }) => eventId === event.id);
  useCompetitionUpdates(event.id);
  const openCompetition = () => navigation.push('Competition', { eventId: event.id });

  if (!competition || competition.status === 'cancelled') {
    return null;
  }
  const { status, leaders, viewerStanding } = competition;
  if (status === 'finished') {
    return (
      <Section title="Final standings" action={{ label: 'All standings', onPress: openCompetition }}>
        <Podium leaders={leaders} viewerId={viewerStanding?.user.id} />
        {viewerStanding?.rank > leaders.length && (
          <StandingRow standing={viewerStanding} isViewer onPress={openCompetition} />
        )}
      </Section>
    );
  }
  if (status === 'checkIn' && !competition.canManage) {
    return (
      competition.viewerRegistration === 'checkedIn' && (
        <Banner icon="check-circle" color={colors.success} message="You’re checked in. Your table will appear here." />
      )
    );
  }
  return (
    <Column gap="sm">
      {match && <CurrentMatchCard match={match} overline="Your match" />}
      <ProgressCard competition={competition} onOpen={openCompetition} />
    </Column>
  );
}
