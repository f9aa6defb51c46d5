const WIN_POINTS = 3;
const DRAW_POINTS = 1;
const MIN_OPPONENT_RATE = 1 / 3;
const BYE_GAME_WINS = 2;
const SORT_FIELDS = ['points', 'opponentMatchWinRate', 'gameWinRate', 'opponentGameWinRate'];

// Means that are equal as fractions can differ in the last bits of a float.
const RATE_TOLERANCE = 1e-9;

export const isBye = (match) => match.playerBId === null;
export const hasResult = (match) => match.winsA !== null;

function createRecord() {
  return { wins: 0, losses: 0, draws: 0, byeCount: 0, gamePoints: 0, gameCount: 0, opponentIds: [] };
}

function addGames(record, { wins, losses, draws }) {
  record.gamePoints += WIN_POINTS * wins + DRAW_POINTS * draws;
  record.gameCount += wins + losses + draws;
}

function addMatch(record, opponentId, games) {
  addGames(record, games);
  record.opponentIds.push(opponentId);
  if (games.wins > games.losses) {
    record.wins += 1;
  } else if (games.wins < games.losses) {
    record.losses += 1;
  } else {
    record.draws += 1;
  }
}

function buildRecords(playerIds, matches) {
  const recordsById = new Map(playerIds.map((playerId) => [playerId, createRecord()]));
  for (const match of matches) {
    const { playerAId, playerBId, winsA, winsB, draws } = match;
    if (isBye(match)) {
      recordsById.get(playerAId).byeCount += 1;
      addGames(recordsById.get(playerAId), { wins: BYE_GAME_WINS, losses: 0, draws: 0 });
    } else if (hasResult(match)) {
      addMatch(recordsById.get(playerAId), playerBId, { wins: winsA, losses: winsB, draws });
      addMatch(recordsById.get(playerBId), playerAId, { wins: winsB, losses: winsA, draws });
    }
  }
  return recordsById;
}

const divideOrZero = (numerator, denominator) => (denominator === 0 ? 0 : numerator / denominator);
const getPoints = (record) => WIN_POINTS * (record.wins + record.byeCount) + DRAW_POINTS * record.draws;
const getGameWinRate = (record) => divideOrZero(record.gamePoints, WIN_POINTS * record.gameCount);

function getMatchWinRate(record) {
  return divideOrZero(getPoints(record), WIN_POINTS * (record.opponentIds.length + record.byeCount));
}

function getMeanOpponentRate(opponentRecords, getRate) {
  const rateSum = opponentRecords.reduce((sum, record) => sum + Math.max(MIN_OPPONENT_RATE, getRate(record)), 0);
  return divideOrZero(rateSum, opponentRecords.length);
}

function compareStandings(first, second) {
  const differences = SORT_FIELDS.map((field) => second[field] - first[field]);
  return differences.find((difference) => Math.abs(difference) > RATE_TOLERANCE) ?? 0;
}

/**
 * Best first; a complete tie keeps the order of `playerIds`, which must include every player in `matches`.
 * `wins`, `losses` and `draws` count matches and exclude byes. A match without a result counts for nothing.
 */
export function computeStandings(playerIds, matches) {
  const recordsById = buildRecords(playerIds, matches);
  const standings = [...recordsById].map(([playerId, record]) => {
    const { wins, losses, draws, byeCount, opponentIds } = record;
    const opponentRecords = opponentIds.map((opponentId) => recordsById.get(opponentId));
    return {
      playerId,
      points: getPoints(record),
      wins,
      losses,
      draws,
      byeCount,
      opponentIds,
      opponentMatchWinRate: getMeanOpponentRate(opponentRecords, getMatchWinRate),
      gameWinRate: getGameWinRate(record),
      opponentGameWinRate: getMeanOpponentRate(opponentRecords, getGameWinRate),
    };
  });
  return standings.sort(compareStandings);
}
