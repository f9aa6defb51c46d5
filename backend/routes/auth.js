import { refreshTokenSchema, requestCodeSchema, verifyCodeSchema } from '@tablemoot/schemas/auth';
import { requestSignInCode, verifySignInCode } from '../services/auth/signIn.js';
import { refreshTokens, signOut } from '../services/auth/tokens.js';

export function addAuthRoutes(router, context) {
  router.post('/auth/request-code', async (request, response) => {
    const { email } = requestCodeSchema.parse(request.body);
    await requestSignInCode(context, { email, ipAddress: request.ip });
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    response.json(await verifySignInCode(context, verifyCodeSchema.parse(request.body)));
  });

  router.post('/auth/refresh', async (request, response) => {
    response.json(await refreshTokens(context, refreshTokenSchema.parse(request.body)));
  });

  router.post('/auth/sign-out', async (request, response) => {
    await signOut(context, refreshTokenSchema.parse(request.body));
    response.status(204).end();
  });
}
