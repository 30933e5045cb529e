import { dehydrate, hydrate } from '@tanstack/react-query';
import { createGem, serveContent } from '@test/content';
import { createPhone } from '@test/phone';
import { openSession } from '@test/session';

import { getContentQueryOptions } from './contentQueries';
import { getCachedGems, subscribeToGems } from './gemCache';

const GEMS = [createGem(1), createGem(300)];

let phone;
let session;
let listener;

function refreshGems(context = session) {
  const options = getContentQueryOptions(context, 'gems');
  return context.queryClient.fetchQuery({ ...options, staleTime: 0 });
}

beforeEach(async () => {
  phone = await createPhone();
  serveContent(phone, 'gems', GEMS);
  session = await openSession(phone);
  listener = jest.fn();
});

test('returns no Gems before the first download', () => {
  expect(getCachedGems(session)).toEqual([]);
});

test('returns the downloaded Gems, future ones included', async () => {
  await refreshGems();

  expect(getCachedGems(session)).toEqual(GEMS);
});

test('notifies the listener once for two downloads of the same Gems', async () => {
  subscribeToGems(session, listener);

  await refreshGems();
  await refreshGems();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('notifies the listener when the cache is restored', async () => {
  const previousSession = await openSession(phone);
  await refreshGems(previousSession);
  subscribeToGems(session, listener);

  hydrate(session.queryClient, dehydrate(previousSession.queryClient));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not notify an unsubscribed listener', async () => {
  const unsubscribe = subscribeToGems(session, listener);

  unsubscribe();
  await refreshGems();

  expect(listener).not.toHaveBeenCalled();
});
