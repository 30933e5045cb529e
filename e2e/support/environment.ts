import { createServerEnvironment } from '../../dev/serverEnvironment';

export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8100);
export const API_PORT = PREVIEW_PORT + 1;
export const SMTP_PORT = PREVIEW_PORT + 2;

export const SERVER_ENVIRONMENT = {
  ...createServerEnvironment(`ebba_e2e_${PREVIEW_PORT}`, process.env.E2E_REDIS_DATABASE ?? '15'),
  EMAIL_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
};
