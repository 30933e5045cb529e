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
