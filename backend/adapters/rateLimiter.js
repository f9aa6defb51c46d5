import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DEFAULT_RATE_LIMITS } from '../config/rateLimits.js';
import { RateLimitError } from '../errors.js';

/** Counters live in PostgreSQL, so that all backend processes share them. */
export function createRateLimiter({ config, database }) {
  const limitersByName = new Map(
    Object.entries(DEFAULT_RATE_LIMITS).map(([name, limit]) => [
      name,
      new RateLimiterPostgres({
        storeClient: database.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: config.rateLimitOverrides[name] ?? limit.count,
        duration: limit.durationSeconds,
      }),
    ]),
  );

  return {
    /** Call outside a transaction: it takes a pool connection of its own. */
    async consume(limitName, key) {
      const limiter = limitersByName.get(limitName);
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        const { itemLabel, periodLabel } = DEFAULT_RATE_LIMITS[limitName];
        throw new RateLimitError(`The limit is ${limiter.points} ${itemLabel} ${periodLabel}. Try again later.`);
      }
    },
  };
}
