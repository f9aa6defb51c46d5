import { confirmResultsSchema, disputeResultsSchema, saveResultsSchema } from '@tablemoot/schemas/results';
import { getPendingResults } from '../services/results/pending.js';
import { confirmResults, disputeResults, saveResults } from '../services/results/recording.js';
import { parseIdParams } from './parseIdParams.js';

export function addResultRoutes(router, context) {
  router.get('/me/pending-results', async (request, response) => {
    response.json(await getPendingResults(context, { viewerId: request.userId }));
  });

  router.put('/sessions/:sessionId/results', async (request, response) => {
    const { sessionId } = parseIdParams(request);
    const fields = saveResultsSchema.parse(request.body);
    response.json(await saveResults(context, { ...fields, sessionId, hostId: request.userId }));
  });

  router.post('/sessions/:sessionId/results/confirm', async (request, response) => {
    const { sessionId } = parseIdParams(request);
    const { revision } = confirmResultsSchema.parse(request.body);
    response.json(await confirmResults(context, { sessionId, userId: request.userId, revision }));
  });

  router.post('/sessions/:sessionId/results/dispute', async (request, response) => {
    const { sessionId } = parseIdParams(request);
    const dispute = disputeResultsSchema.parse(request.body);
    response.json(await disputeResults(context, { ...dispute, sessionId, userId: request.userId }));
  });
}
