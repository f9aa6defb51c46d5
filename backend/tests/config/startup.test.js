import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { readConfig } from '../../config/readConfig.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres:///tablemoot',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://mail.example.com',
  MAIL_FROM: 'hello@example.com',
  PUBLIC_URL: 'https://example.com/',
};

test('exits the production server with a message that names every missing variable', () => {
  const serverPath = fileURLToPath(new URL('../../server.js', import.meta.url));

  // The working directory has no .env file for dotenv to load.
  const { status, stderr } = spawnSync(process.execPath, [serverPath], { env: {}, cwd: import.meta.dirname });

  assert.equal(status, 1);
  assert.match(String(stderr), /DATABASE_URL.*JWT_SECRET.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL/);
});

test('refuses a short JWT_SECRET', () => {
  assert.throws(() => readConfig({ ...ENVIRONMENT, JWT_SECRET: 'secret' }), /JWT_SECRET must have at least 32/);
});

test('refuses an unknown rate limit name', () => {
  assert.throws(() => readConfig({ ...ENVIRONMENT, RATE_LIMITS: 'typo=5' }), /RATE_LIMITS/);
});

test('drops the trailing slash of PUBLIC_URL', () => {
  assert.equal(readConfig(ENVIRONMENT).publicUrl, 'https://example.com');
});

test('takes the support address from MAIL_FROM by default', () => {
  const config = readConfig({ ...ENVIRONMENT, MAIL_FROM: 'Tablemoot <codes@example.com>' });

  assert.equal(config.supportEmail, 'codes@example.com');
});

test('prefers SUPPORT_EMAIL as the support address', () => {
  assert.equal(readConfig({ ...ENVIRONMENT, SUPPORT_EMAIL: 'help@example.com' }).supportEmail, 'help@example.com');
});
