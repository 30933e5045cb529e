module.exports = (api) => {
  const apiUrl = process.env.EBBA_API_URL?.trim() ?? '';
  if (api.env('production') && !/^https:\/\/\S+$/.test(apiUrl)) {
    throw new Error(`A release bundle requires an HTTPS URL in EBBA_API_URL, received "${apiUrl}"`);
  }
  return {
    // A runtime version lets Babel import its helpers instead of inlining them in every module.
    presets: [['module:@react-native/babel-preset', { enableBabelRuntime: '^7.25.0' }]],
    plugins: [
      ['module-resolver', { alias: { '@': './src', '@test': './test' } }],
      ['transform-inline-environment-variables', { include: ['EBBA_API_URL'] }],
      './scripts/inlineIconPaths.js',
    ],
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
