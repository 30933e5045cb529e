import { spawnSync } from 'node:child_process';

import { concurrently } from 'concurrently';

import { getApiCommand, PREPARE_COMMAND, WORKER_COMMAND } from './serverCommands';

/** Delay between SIGTERM and SIGKILL. Uvicorn's reloader can deadlock on repeated signals. */
const KILL_TIMEOUT_MS = 3000;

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

const commands = {
  api: `${getApiCommand(apiPort)} --reload`,
  worker: `${WORKER_COMMAND} --beat`,
  metro: `react-native start --no-interactive --port ${metroPort}`,
  preview: `API_PORT=${apiPort} vite dev/preview --port ${previewPort}`,
};

const { result } = concurrently(
  // Without `exec`, a process would outlive its shell, and `killTimeout` could not reach it.
  Object.entries(commands).map(([name, command]) => ({ name, command: `exec env ${command}` })),
  { killOthersOn: ['failure', 'success'], killTimeout: KILL_TIMEOUT_MS, prefixColors: 'auto' },
);

// The pending `killTimeout` timer would otherwise delay the exit.
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
