import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { getContentQueryOptions } from '@/services/contentQueries';
import { createPersistOptions } from '@/services/queryCache';
import { UserStorage } from '@/storage/userStorage';
import { advanceTime, launchApp, restartApp } from '@test/app';
import { createGem, serveContent } from '@test/content';
import { createPhone } from '@test/phone';
import { createSettings, listPendingTimes } from '@test/reminders';
import { openSession } from '@test/session';

async function cacheGems(phone, gems) {
  serveContent(phone, 'gems', gems);
  const session = await openSession(phone);
  const { queryClient } = session;
  await queryClient.prefetchQuery(getContentQueryOptions(session, 'gems'));
  await persistQueryClientSave({ queryClient, ...createPersistOptions(session) });
}

function delayCacheReads(delayMs) {
  const { readCacheEntry } = UserStorage.prototype;
  jest.spyOn(UserStorage.prototype, 'readCacheEntry').mockImplementation(async function (name) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return readCacheEntry.call(this, name);
  });
}

test('a slow cache read at launch cancels no Gem notification', async () => {
  const phone = await createPhone({
    now: '2027-03-10 12:00',
    dayNumber: 34,
    data: { settings: createSettings({ areGemNotificationsEnabled: true }) },
  });
  await cacheGems(phone, [createGem(35)]);
  await launchApp(phone);
  delayCacheReads(2000);

  await restartApp(phone);
  await advanceTime(2000);

  expect(listPendingTimes(phone)).toEqual(['2027-03-11 10:00']);
  expect(phone.notifier.cancelNotification).not.toHaveBeenCalled();
});
