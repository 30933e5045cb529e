const UNLIMITED_RATE = '100000/minute';

function replaceUrlPath(url: string, path: string): string {
  return Object.assign(new URL(url), { pathname: path }).href;
}

/** Selects separate databases on the configured PostgreSQL and Redis, without rate limits. */
export function createServerEnvironment(databaseName: string, redisDatabase: string) {
  return {
    DATABASE_URL: replaceUrlPath(
      process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432',
      databaseName,
    ),
    REDIS_URL: replaceUrlPath(process.env.REDIS_URL ?? 'redis://localhost:6379', redisDatabase),
    THROTTLE_RATE_CODE_CHECK: UNLIMITED_RATE,
    THROTTLE_RATE_SIGN_UP: UNLIMITED_RATE,
    THROTTLE_RATE_SIGN_IN: UNLIMITED_RATE,
    THROTTLE_RATE_PASSWORD_RESET: UNLIMITED_RATE,
  };
}
