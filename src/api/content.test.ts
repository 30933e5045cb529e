import { createGem } from '@test/content';

import { createPublicClient } from './client';
import { fetchContentList } from './content';

const CACHED_LIST = { items: [createGem(1)], etag: '"first"' };

function createClient({ status = 200, data = '[]', headers = {} } = {}) {
  const sendRequest = jest.fn(async (config) => ({ status, data, headers, config }));
  const client = createPublicClient({ baseUrl: 'https://api.ebba.example', sendRequest }, 'en');
  return { client, getSentHeaders: () => sendRequest.mock.lastCall[0].headers.toJSON() };
}

test('returns the list with its ETag', async () => {
  const { client } = createClient({ headers: { etag: '"second"' } });

  const list = await fetchContentList(client, 'gems', 'en', CACHED_LIST);

  expect(list).toEqual({ items: [], etag: '"second"' });
});

test('sends the ETag of the cached list', async () => {
  const { client, getSentHeaders } = createClient();

  await fetchContentList(client, 'gems', 'en', CACHED_LIST);

  expect(getSentHeaders()).toHaveProperty('If-None-Match', '"first"');
});

test('sends no ETag without a cached list', async () => {
  const { client, getSentHeaders } = createClient();

  await fetchContentList(client, 'gems', 'en');

  expect(getSentHeaders()).not.toHaveProperty('If-None-Match');
});

test('returns the cached list for status 304', async () => {
  const { client } = createClient({ status: 304, data: '' });

  expect(await fetchContentList(client, 'gems', 'en', CACHED_LIST)).toBe(CACHED_LIST);
});

test('rejects a response that is not a list', async () => {
  const { client } = createClient({ data: '' });

  await expect(fetchContentList(client, 'gems', 'en')).rejects.toThrow('Expected an array');
});
