import { createSecretKey } from 'node:crypto';
import { z } from 'zod';
import { DEFAULT_RATE_LIMITS } from './rateLimits.js';

const rateLimitOverridesSchema = z.partialRecord(z.enum(Object.keys(DEFAULT_RATE_LIMITS)), z.int().positive());

/** Parses `name=count,name=count`. */
function parseRateLimitOverrides(text) {
  const pairs = text
    .split(',')
    .filter(Boolean)
    .map((pair) => pair.split('='));
  return Object.fromEntries(pairs.map(([name, count]) => [name.trim(), Number(count)]));
}

/** Takes `address` or `Name <address>`. */
function extractEmailAddress(mailbox) {
  return mailbox.match(/<(.+)>/)?.[1] ?? mailbox;
}

const environmentSchema = z.object({
  DATABASE_URL: z.string('is not set').min(1, 'is not set'),
  JWT_SECRET: z.string('is not set').min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('is not set').min(1, 'is not set'),
  SUPPORT_EMAIL: z.email('must be an email address').optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().default('0.0.0.0'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMITS: z.string().default('').transform(parseRateLimitOverrides).pipe(rateLimitOverridesSchema),
});

/** Throws an error that names every missing or invalid variable. */
export function readConfig(environment) {
  const { data: variables, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }

  return {
    databaseUrl: variables.DATABASE_URL,
    secretKey: createSecretKey(variables.JWT_SECRET, 'utf8'),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    supportEmail: variables.SUPPORT_EMAIL ?? extractEmailAddress(variables.MAIL_FROM),
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    port: variables.PORT,
    host: variables.HOST,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    rateLimitOverrides: variables.RATE_LIMITS,
  };
}
