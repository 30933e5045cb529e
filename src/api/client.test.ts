import { createPublicClient } from './client';
import { UnreachableError } from './errors';

function createClient(data: string) {
  const sendRequest = async (config) => ({ status: 200, data, headers: {}, config });
  return createPublicClient({ baseUrl: 'https://api.ebba.example', sendRequest }, 'en');
}

test('does not take a maintenance page with status 200 as a confirmation', async () => {
  const client = createClient('<h1>Back soon</h1>');

  await expect(client.post('/deletion')).rejects.toThrow(UnreachableError);
});

test('accepts an empty response body', async () => {
  await expect(createClient('').post('/deletion')).resolves.toMatchObject({ status: 200 });
});
