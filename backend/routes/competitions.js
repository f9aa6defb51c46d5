import {
  matchResultSchema,
  pairRoundSchema,
  playerStateSchema,
  roundParamsSchema,
} from '@tablemoot/schemas/competitions';
import { historyQuerySchema } from '@tablemoot/schemas/stats';
import { checkInAllPlayers, setPlayerState } from '../services/competitions/checkIn.js';
import { getCompetitionStats, getCurrentMatches } from '../services/competitions/playerRecord.js';
import { clearMatchResult, finishCompetition, saveMatchResult } from '../services/competitions/results.js';
import { pairRound, undoRound } from '../services/competitions/rounds.js';
import { getOverview, getRoster, getRounds, getStandings } from '../services/competitions/views.js';
import { parseIdParams } from './parseIdParams.js';

const parseViewerRequest = (request) => ({ ...parseIdParams(request), viewerId: request.userId });
const parseOrganiserRequest = (request) => ({ ...parseIdParams(request), organiserId: request.userId });

export function addCompetitionRoutes(router, context) {
  router.get('/events/:eventId/competition', async (request, response) => {
    response.json(await getOverview(context, parseViewerRequest(request)));
  });

  router.get('/events/:eventId/roster', async (request, response) => {
    response.json(await getRoster(context, parseViewerRequest(request)));
  });

  router.get('/events/:eventId/rounds', async (request, response) => {
    response.json(await getRounds(context, parseViewerRequest(request)));
  });

  router.get('/events/:eventId/standings', async (request, response) => {
    response.json(await getStandings(context, parseViewerRequest(request)));
  });

  router.patch('/events/:eventId/registrations/:userId', async (request, response) => {
    const { state } = playerStateSchema.parse(request.body);
    response.json(await setPlayerState(context, { ...parseOrganiserRequest(request), state }));
  });

  router.post('/events/:eventId/check-in', async (request, response) => {
    response.json(await checkInAllPlayers(context, parseOrganiserRequest(request)));
  });

  router.put('/events/:eventId/rounds/:roundNumber', async (request, response) => {
    const { roundNumber } = roundParamsSchema.parse(request.params);
    const { pairings } = pairRoundSchema.parse(request.body);
    response.json(await pairRound(context, { ...parseOrganiserRequest(request), roundNumber, pairings }));
  });

  router.delete('/events/:eventId/rounds/:roundNumber', async (request, response) => {
    const { roundNumber } = roundParamsSchema.parse(request.params);
    await undoRound(context, { ...parseOrganiserRequest(request), roundNumber });
    response.status(204).end();
  });

  router.put('/events/:eventId/matches/:matchId/result', async (request, response) => {
    const result = matchResultSchema.parse(request.body);
    response.json(await saveMatchResult(context, { ...parseOrganiserRequest(request), result }));
  });

  router.delete('/events/:eventId/matches/:matchId/result', async (request, response) => {
    response.json(await clearMatchResult(context, parseOrganiserRequest(request)));
  });

  router.post('/events/:eventId/finish', async (request, response) => {
    response.json(await finishCompetition(context, parseOrganiserRequest(request)));
  });

  router.get('/me/matches', async (request, response) => {
    response.json(await getCurrentMatches(context, { userId: request.userId }));
  });

  router.get('/me/stats/competitions', async (request, response) => {
    const query = historyQuerySchema.parse(request.query);
    response.json(await getCompetitionStats(context, { ...query, userId: request.userId }));
  });
}
