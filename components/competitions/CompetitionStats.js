import { useNavigation } from '@react-navigation/native';
import { useCompetitionStats } from '../../hooks/competitions/competitionQueries';
import { colors, sizes } from '../../styles/tokens';
import { formatCount, joinParts } from '../../utils/text';
import { formatLocalDate } from '../../utils/timeFormats';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import GameCover from '../ui/GameCover';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import Typography from '../ui/Typography';
import { formatMatchRecord, formatRank, getRankColor } from './competitionLabels';

function GameTotalsRow({ game }) {
  const name = game.gameName ?? 'Other games';
  return (
    <ListRow
      leading={<GameCover name={name} gameType={game.gameType ?? 'other'} size={sizes.touchTarget} />}
      title={name}
      subtitle={joinParts(formatCount(game.competitionCount, 'competition'), `Best: ${formatRank(game.bestRank)}`)}
      trailing={<Typography variant="captionStrong">{formatMatchRecord(game)}</Typography>}
    />
  );
}

function PlacingRow({ placing }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={placing.title}
      subtitle={joinParts(formatLocalDate(placing.startLocal), formatMatchRecord(placing))}
      trailing={
        <Column>
          <Typography variant="heading" color={getRankColor(placing.rank)} align="right">
            {formatRank(placing.rank)}
          </Typography>
          <Typography variant="caption" color={colors.muted} align="right">
            of {placing.playerCount}
          </Typography>
        </Column>
      }
      onPress={() => navigation.push('Competition', { eventId: placing.eventId })}
    />
  );
}

/** The props are the filters of `GET /me/stats/competitions`. */
export default function CompetitionStats({ from, to, gameName }) {
  const query = useCompetitionStats({ from, to, gameName });
  if (query.isError && !query.data) {
    const action = { label: 'Retry', onPress: () => query.refetch() };
    return <Banner icon="alert-circle" message="Your competitions didn’t load" action={action} />;
  }
  if (!query.data?.items.length) {
    return null;
  }
  return (
    <Section title="Competitions">
      {query.data.games.map((game) => (
        <GameTotalsRow key={game.gameName} game={game} />
      ))}
      <Card>
        {query.data.items.map((placing) => (
          <PlacingRow key={placing.eventId} placing={placing} />
        ))}
        {query.hasNextPage && (
          <Button
            variant="link"
            label="Show earlier"
            isBusy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </Card>
    </Section>
  );
}
