import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createPhone } from '@test/phone';
import { openSession } from '@test/session';

import { createPersistOptions, createQueryClient, PERSISTED_QUERY_META } from './queryCache';

const queryKey = ['example'];

async function saveAndRestoreQueryState(session) {
  const queryClient = createQueryClient();
  await persistQueryClientSave({
    ...createPersistOptions(session),
    queryClient: session.queryClient,
  });
  await persistQueryClientRestore({ ...createPersistOptions(session), queryClient });
  return queryClient.getQueryState(queryKey);
}

test('does not store a query without the persistence flag', async () => {
  const session = await openSession(await createPhone());
  await session.queryClient.prefetchQuery({ queryKey, queryFn: () => 'value' });

  expect(await saveAndRestoreQueryState(session)).toBeUndefined();
});

test('restores the data of a query whose refresh failed, without the error', async () => {
  const session = await openSession(await createPhone());
  await session.queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(new Error('Refresh failed')),
    initialData: 'value',
    meta: PERSISTED_QUERY_META,
  });

  expect(await saveAndRestoreQueryState(session)).toMatchObject({ data: 'value', error: null });
});

test('repeats a write that storage rejected', async () => {
  const phone = await createPhone();
  const session = await openSession(phone);
  const { queryClient } = session;
  const options = { ...createPersistOptions(session), queryClient };
  await queryClient.prefetchQuery({ queryKey, queryFn: () => 'value', meta: PERSISTED_QUERY_META });
  jest.spyOn(phone.storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await persistQueryClientSave(options);
  await jest.advanceTimersByTimeAsync(1000);

  await persistQueryClientSave(options);

  expect(await session.userStorage.readCacheEntry('queries')).toContain('value');
});
