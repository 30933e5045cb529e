const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines EBBA_API_URL, so a cached module is valid for one value only.
  cacheVersion: `api:${process.env.EBBA_API_URL ?? ''}`,
  resolver: { blockList: [/[/\\]server[/\\]\.(venv|mypy_cache)[/\\].*/] },
});
