import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

/** Resolves with the standard output. A non-zero exit code rejects, with the standard error. */
export async function runCommand(
  executable: string,
  args: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(executable, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  return stdout;
}

export function runReactNativeCli(
  args: string[],
  environment?: Record<string, string>,
): Promise<string> {
  const cliPath = path.join(getPackageDirectory('react-native'), 'cli.js');
  return runCommand(process.execPath, [cliPath, ...args], environment);
}
