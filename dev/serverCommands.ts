const RUN_IN_SERVER =
  'DJANGO_SETTINGS_MODULE=config.settings.development PYTHONUNBUFFERED=1 poetry -C server run';

export const PREPARE_COMMAND = `${RUN_IN_SERVER} python ../dev/server/prepare.py`;

export const WORKER_COMMAND = `${RUN_IN_SERVER} celery --app config worker --pool solo --without-mingle`;

export function getApiCommand(port: number | string): string {
  return `${RUN_IN_SERVER} uvicorn config.asgi:application --port ${port}`;
}
