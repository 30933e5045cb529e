import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

const START_TIMEOUT_MS = 60_000;

interface ServerProcessOptions {
  command: string;
  environment?: Record<string, string>;
  /** `output` is what the process has printed since its start. */
  isReady: (output: string) => boolean | Promise<boolean>;
}

/** A server that a test can kill and start again. */
export class ServerProcess {
  private child: ChildProcess | null = null;

  constructor(private readonly options: ServerProcessOptions) {}

  /** Does nothing if the process is running. */
  async start() {
    if (this.child !== null) {
      return;
    }
    const { command, environment, isReady } = this.options;
    let output = '';
    // `detached` creates a process group, so that `kill` also reaches the children of the shell.
    this.child = spawn(command, {
      shell: true,
      detached: true,
      env: { ...process.env, ...environment },
    });
    this.child.stdout.on('data', (chunk) => (output += chunk));
    this.child.stderr.on('data', (chunk) => (output += chunk));
    this.child.on('close', () => (this.child = null));
    await expect
      .poll(() => this.child === null || isReady(output), {
        message: `readiness of ${command}`,
        intervals: [100],
        timeout: START_TIMEOUT_MS,
      })
      .toBe(true);
    if (this.child === null) {
      throw new Error(`"${command}" exited during start-up:\n${output}`);
    }
  }

  /** Ends the process as a crash does, without a graceful shutdown. */
  async kill() {
    if (this.child !== null) {
      process.kill(-this.child.pid, 'SIGKILL');
      await once(this.child, 'close');
    }
  }
}
