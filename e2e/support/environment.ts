export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8100);
export const API_PORT = PREVIEW_PORT + 1;
export const SMTP_PORT = PREVIEW_PORT + 2;

function replaceUrlPath(url: string, path: string) {
  return Object.assign(new URL(url), { pathname: path }).href;
}

/** The tests use the configured PostgreSQL and Redis servers, with databases of their own. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: replaceUrlPath(
    process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432',
    `ebba_e2e_${PREVIEW_PORT}`,
  ),
  REDIS_URL: replaceUrlPath(
    process.env.REDIS_URL ?? 'redis://localhost:6379',
    process.env.E2E_REDIS_DATABASE ?? '15',
  ),
  EMAIL_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
};
