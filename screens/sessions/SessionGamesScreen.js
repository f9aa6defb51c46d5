import Screen from '../../components/layout/Screen';
import AvatarStack from '../../components/ui/AvatarStack';
import EmptyState from '../../components/ui/EmptyState';
import GameCover from '../../components/ui/GameCover';
import ListRow from '../../components/ui/ListRow';
import QueryList, { insertHeadings } from '../../components/ui/QueryList';
import useSessionGames from '../../hooks/sessions/useSessionGames';
import { formatCount, formatPlayerRange, getFirstName, joinParts } from '../../utils/text';

const MAX_NAMED_OWNER_COUNT = 3;

function getRows({ items, playerCount }) {
  const headingsByRank = [`Good for ${formatCount(playerCount, 'player')}`, 'Check the box', 'For another table size'];
  const games = items.map((game) => ({ ...game, id: game.nameKey }));
  return insertHeadings(games, (game) => headingsByRank[game.rank]);
}

function GameRow({ game }) {
  const namedOwners = game.owners.slice(0, MAX_NAMED_OWNER_COUNT);
  const names = namedOwners.map((owner) => getFirstName(owner.displayName)).join(', ');
  const otherCount = game.owners.length - namedOwners.length;

  return (
    <ListRow
      leading={<GameCover name={game.name} gameType={game.gameType} size={52} />}
      title={game.name}
      subtitle={joinParts(formatPlayerRange(game), otherCount > 0 ? `${names} and ${otherCount} more` : names)}
      trailing={<AvatarStack users={namedOwners} />}
    />
  );
}

export default function SessionGamesScreen({ navigation, route }) {
  const gamesQuery = useSessionGames(route.params.sessionId);

  return (
    <Screen title="What can we play?">
      <QueryList
        query={gamesQuery}
        getRows={getRows}
        renderRow={(game) => <GameRow game={game} />}
        emptyState={
          <EmptyState
            icon="bookshelf"
            title="No games on the shelves yet"
            message="The collections of everyone going show up here."
            action={{ label: 'Add your games', onPress: () => navigation.push('Collection') }}
          />
        }
      />
    </Screen>
  );
}
