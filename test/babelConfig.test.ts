import createBabelConfig from '../babel.config';

function loadConfig(environmentName: string, apiUrl: string | undefined) {
  jest.replaceProperty(process, 'env', { ...process.env, EBBA_API_URL: apiUrl });
  return createBabelConfig({ env: (name) => name === environmentName });
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'http://api.ebba.example'])(
  'refuses a release bundle with EBBA_API_URL %p',
  (apiUrl) => {
    expect(() => loadConfig('production', apiUrl)).toThrow('requires an HTTPS URL');
  },
);

test('accepts a debug bundle without EBBA_API_URL', () => {
  expect(() => loadConfig('development', undefined)).not.toThrow();
});
