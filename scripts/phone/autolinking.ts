import { existsSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { getPackageDirectory, runReactNativeCli } from './commands';
import { type Platform, PLATFORMS } from './releaseBundle';

type CliConfig = {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
};

const PACKAGE_NAME_PATTERN = /^node_modules\/((?:@[^/]+\/)?[^/]+)\//;

function hasNativeProject(packageName: string): boolean {
  const packageDirectory = getPackageDirectory(packageName);
  return PLATFORMS.some((platform) => existsSync(path.join(packageDirectory, platform)));
}

/**
 * Returns the packages with native code among the direct dependencies and in `sourcePaths`.
 * The latter reveals a transitive dependency, which Metro bundles but autolinking ignores.
 */
export function findNativeLibraries(sourcePaths: string[]): string[] {
  const bundledPackages = sourcePaths.flatMap(
    (sourcePath) => PACKAGE_NAME_PATTERN.exec(sourcePath)?.[1] ?? [],
  );
  const packageNames = new Set([...Object.keys(dependencies), ...bundledPackages]);
  return [...packageNames].filter(hasNativeProject);
}

export async function listAutolinkedLibraries(platform: Platform): Promise<string[]> {
  const config = JSON.parse(await runReactNativeCli(['config'])) as CliConfig;
  return Object.entries(config.dependencies)
    .filter(([, library]) => library.platforms[platform] !== null)
    .map(([packageName]) => packageName);
}
