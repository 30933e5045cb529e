import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { getPackageDirectory, PROJECT_DIRECTORY, runCommand, runReactNativeCli } from './commands';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export type ReleaseBundle = {
  /** The bundled modules, relative to the project directory and with forward slashes. */
  sourcePaths: string[];
  /** In bytes. Null on a host for which hermes-compiler has no binary, such as Linux on Arm. */
  bytecodeSize: number | null;
};

const API_URL = 'https://api.ebba.example';

const HERMES_COMPILER_BY_HOST: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Bundles index.js for `platform` into build/phone/ and compiles it to Hermes bytecode. */
export async function buildReleaseBundle(platform: Platform): Promise<ReleaseBundle> {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', 'phone', platform);
  const bundlePath = path.join(outputDirectory, 'index.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });

  await runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=true',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    { EBBA_API_URL: API_URL },
  );

  return {
    sourcePaths: await readSourcePaths(sourceMapPath),
    bytecodeSize: await compileBytecode(bundlePath),
  };
}

async function readSourcePaths(sourceMapPath: string): Promise<string[]> {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map((source) =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
}

async function compileBytecode(bundlePath: string): Promise<ReleaseBundle['bytecodeSize']> {
  const compiler = HERMES_COMPILER_BY_HOST[`${process.platform}-${process.arch}`];
  if (compiler === undefined) {
    return null;
  }
  const compilerPath = path.join(getPackageDirectory('hermes-compiler'), 'hermesc', compiler);
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  await runCommand(compilerPath, [...flags, '-out', bytecodePath, bundlePath]);
  return (await stat(bytecodePath)).size;
}
