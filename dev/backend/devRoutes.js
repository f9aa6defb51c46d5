import { Router } from 'express';
import { z } from 'zod';
import { NotAvailableError } from '../../backend/errors.js';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const advanceSchema = z.object({ advanceMs: z.int().nonnegative() });
const mailQuerySchema = z.object({ to: z.string().optional() });
const pushQuerySchema = z.object({ userId: z.string().optional() });

function requireLoopbackClient(request, response, next) {
  const origin = request.get('Origin');
  if (!LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress) || (origin && !LOOPBACK_ORIGIN_PATTERN.test(origin))) {
    throw new NotAvailableError();
  }
  next();
}

export function createDevRouter({ inbox, listPushes, clock, advanceClock }) {
  const router = Router();
  router.use('/dev', requireLoopbackClient);

  router.get('/dev/mail', (request, response) => {
    response.json({ items: inbox.listMails(mailQuerySchema.parse(request.query).to) });
  });

  router.get('/dev/pushes', (request, response) => {
    response.json({ items: listPushes(pushQuerySchema.parse(request.query).userId) });
  });

  router.get('/dev/clock', (request, response) => {
    response.json({ now: clock.getNow() });
  });

  router.post('/dev/clock', async (request, response) => {
    await advanceClock(advanceSchema.parse(request.body).advanceMs);
    response.json({ now: clock.getNow() });
  });

  return router;
}
