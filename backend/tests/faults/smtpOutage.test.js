import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startSmtpInbox } from '../../../dev/backend/smtpInbox.js';
import { useDeployment } from '../support/faults.js';
import { createHttpClient, requireSuccess } from '../support/httpClient.js';

const { startServer } = await useDeployment();

test('asks for a retry while SMTP is down, and signs in once it is back', async (testContext) => {
  const email = 'player@example.com';
  const stoppedInbox = await startSmtpInbox({});
  const { post } = createHttpClient(await startServer({ smtpUrl: stoppedInbox.url }));
  await stoppedInbox.close();

  const refusal = await post('/auth/request-code', { email });
  const inbox = await startSmtpInbox({ port: Number(new URL(stoppedInbox.url).port) });
  testContext.after(() => inbox.close());
  await requireSuccess(post('/auth/request-code', { email }));
  const [code] = inbox.listMails(email)[0].text.match(/\d{6}/);

  assert.deepEqual([refusal.status, refusal.body.error], [503, 'mail_unavailable']);
  assert.equal((await post('/auth/verify', { email, code })).status, 200);
});
