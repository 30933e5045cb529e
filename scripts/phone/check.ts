/** Checks the parts of a release that need neither the Android SDK nor Xcode. */
import assert from 'node:assert/strict';

import { findNativeLibraries, listAutolinkedLibraries } from './autolinking';
import { buildReleaseBundle, type Platform, PLATFORMS } from './releaseBundle';

const DEVELOPMENT_DIRECTORIES = ['dev/', 'e2e/', 'test/', 'node_modules/react-native-web/'];

function isDevelopmentSource(sourcePath: string): boolean {
  return DEVELOPMENT_DIRECTORIES.some((directory) => sourcePath.startsWith(directory));
}

function assertEmpty(items: string[], message: string): void {
  if (items.length > 0) {
    throw new Error([`${message}:`, ...items].join('\n  '));
  }
}

async function checkPlatform(platform: Platform): Promise<void> {
  const { sourcePaths, bytecodeSize } = await buildReleaseBundle(platform);
  // The checks below match path prefixes, and would pass for paths in any other format.
  assert(sourcePaths.includes('index.js'), `The ${platform} source map does not list index.js`);
  assertEmpty(
    sourcePaths.filter(isDevelopmentSource),
    `The ${platform} release bundle contains development code`,
  );

  const nativeLibraries = findNativeLibraries(sourcePaths);
  const autolinkedLibraries = await listAutolinkedLibraries(platform);
  assertEmpty(
    nativeLibraries.filter((library) => !autolinkedLibraries.includes(library)),
    `These native libraries do not autolink on ${platform}`,
  );

  const bytecodeSummary =
    bytecodeSize === null
      ? `not compiled (no Hermes compiler for ${process.platform} on ${process.arch})`
      : `${bytecodeSize.toLocaleString('en')} bytes of Hermes bytecode`;
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${bytecodeSummary}, ` +
      `${nativeLibraries.length} native libraries autolinked`,
  );
}

async function checkPlatforms(): Promise<void> {
  for (const platform of PLATFORMS) {
    await checkPlatform(platform);
  }
}

checkPlatforms().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
