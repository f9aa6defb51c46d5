import findMaximumWeightMatching from 'edmonds-blossom-fixed';

const UNMATCHED = -1;

/** Enough rounds to leave at most one player with only wins. */
export function suggestRoundCount(playerCount) {
  return Math.ceil(Math.log2(Math.max(2, playerCount)));
}

function shuffleItems(items, getRandom) {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** One `[vertex, vertex, weight]` for each pair that has not met. Squaring prefers two small point gaps to a large one. */
function listMatchEdges(players, maxWeight) {
  const edges = [];
  players.forEach((player, vertex) => {
    const opponentIds = new Set(player.opponentIds);
    for (let otherVertex = vertex + 1; otherVertex < players.length; otherVertex += 1) {
      const { playerId, points } = players[otherVertex];
      if (!opponentIds.has(playerId)) {
        edges.push([vertex, otherVertex, maxWeight - (player.points - points) ** 2]);
      }
    }
  });
  return edges;
}

/** The bye is one more vertex. A step in `byeOrder` outweighs all match edges together, so the bye is decided first. */
function listByeEdges(players, { byeOrder, maxWeight }) {
  const stepWeight = maxWeight * players.length;
  return byeOrder.map((player, index) => [
    players.indexOf(player),
    players.length,
    (players.length - index) * stepWeight,
  ]);
}

/**
 * Returns `{playerAId, playerBId}` for each table, leaders first, or null when every pairing holds a rematch.
 *
 * @param standings The active players' rows of `computeStandings`, best first.
 * @param options.getRandom Returns a number in [0, 1), as `Math.random` does.
 */
export function computePairings(standings, { isFirstRound, getRandom = Math.random }) {
  // The vertex order decides between matchings of equal weight.
  const players = shuffleItems(standings, getRandom);
  const rankedPlayers = isFirstRound ? players : standings;
  const maxWeight = Math.max(...players.map((player) => player.points)) ** 2 + 1;
  const byeOrder = rankedPlayers.toReversed().sort((first, second) => first.byeCount - second.byeCount);
  const byeEdges = players.length % 2 === 1 ? listByeEdges(players, { byeOrder, maxWeight }) : [];

  const mates = findMaximumWeightMatching(listMatchEdges(players, maxWeight).concat(byeEdges), true);
  if (players.some((player, vertex) => (mates[vertex] ?? UNMATCHED) === UNMATCHED)) {
    return null;
  }

  const opponentsByPlayer = new Map(players.map((player, vertex) => [player, players[mates[vertex]]]));
  return rankedPlayers
    .filter((player, index) => !rankedPlayers.slice(0, index).includes(opponentsByPlayer.get(player)))
    .map((player) => ({ playerAId: player.playerId, playerBId: opponentsByPlayer.get(player)?.playerId ?? null }));
}
