import { spawnSync } from 'node:child_process';

import { concurrently } from 'concurrently';

import { getApiCommand, PREPARE_COMMAND, WORKER_COMMAND } from './serverCommands';

const apiPort = process.env.API_PORT ?? '8000';
const previewPort = process.env.PREVIEW_PORT ?? '5173';
const metroPort = process.env.METRO_PORT ?? '8081';

const preparation = spawnSync(PREPARE_COMMAND, { shell: true, stdio: 'inherit' });
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`
  App preview        http://localhost:${previewPort}
  API                http://localhost:${apiPort}
  Operator console   http://localhost:${apiPort}/admin/
  Metro              http://localhost:${metroPort}

  dev/README.md lists the sample code and logins. Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    { name: 'api', command: `${getApiCommand(apiPort)} --reload` },
    { name: 'worker', command: `${WORKER_COMMAND} --beat` },
    { name: 'metro', command: `react-native start --no-interactive --port ${metroPort}` },
    {
      name: 'preview',
      command: `vite dev/preview --port ${previewPort}`,
      env: { API_PORT: apiPort },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

result.catch(() => {
  process.exitCode = 1;
});
