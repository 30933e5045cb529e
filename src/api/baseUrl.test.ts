import { resolveBaseUrl } from './baseUrl';

test.each([undefined, '', 'http://api.ebba.example', 'api.ebba.example'])(
  'a release build refuses %p',
  (url) => {
    expect(() => resolveBaseUrl(url, false)).toThrow('EBBA_API_URL must be an HTTPS URL');
  },
);

test('removes surrounding spaces and a trailing slash', () => {
  expect(resolveBaseUrl(' https://api.ebba.example/ ', false)).toBe('https://api.ebba.example');
});

test('a development build accepts the address of the emulator host', () => {
  expect(resolveBaseUrl('http://10.0.2.2:8000', true)).toBe('http://10.0.2.2:8000');
});
