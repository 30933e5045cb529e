import type { Page } from '@playwright/test';

import type { AppDriver } from './support/appDriver';
import { sendApiRequest, test } from './support/isolatedServers';
import { queryDatabase, readServerLevels } from './support/server';
import type { ServerProcess } from './support/serverProcess';
import { expect } from './support/test';

test.describe.configure({ mode: 'default' });

/** Kills `api` after it has processed the next request to `path`, and drops the response. */
function killBeforeResponse(page: Page, api: ServerProcess, path: string) {
  return page.route(
    path,
    async (route) => {
      await sendApiRequest(route);
      await api.kill();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
}

test.describe('an unlock', () => {
  const PENDING_TITLE = 'Working out your prediction';
  const FAILED_TITLE = 'Ebba could not work out your prediction';
  const ELIGIBLE_USER = { dayNumber: 92, entryCount: 85 };

  /** Backdates the request beyond the server's timeout. */
  function expireRequest(userId: string) {
    return queryDatabase(
      "UPDATE predictions_prediction SET requested_at = now() - interval '1 hour' WHERE user_id = $1",
      [userId],
    );
  }

  async function expectSingleUnlock(app: AppDriver, userId: string) {
    await expect(app.getText('Your likely profile')).toBeVisible();
    const [rowCounts] = await queryDatabase(
      `SELECT
        (SELECT count(*)::int FROM privacy_consentrecord WHERE user_id = $1) AS consents,
        (SELECT count(*)::int FROM diary_diaryentry WHERE user_id = $1) AS entries,
        (SELECT count(*)::int FROM predictions_prediction WHERE user_id = $1) AS predictions`,
      [userId],
    );
    expect(rowCounts).toEqual({ consents: 1, entries: 85, predictions: 1 });
  }

  test('finishes without a retry when the worker returns in time', async ({ app, servers }) => {
    const { userId } = await app.launchAsUser(ELIGIBLE_USER);
    await servers.worker.kill();
    await app.unlockPrediction();
    await expect(app.getText(PENDING_TITLE)).toBeVisible();

    await servers.worker.start();

    await expectSingleUnlock(app, userId);
  });

  test('times out without the worker and succeeds on a retry', async ({ app, servers }) => {
    const { userId } = await app.launchAsUser(ELIGIBLE_USER);
    await servers.worker.kill();
    await app.unlockPrediction();
    await expect(app.getText(PENDING_TITLE)).toBeVisible();
    await expireRequest(userId);
    await expect(app.getText(FAILED_TITLE)).toBeVisible();

    await servers.worker.start();
    await app.pressButton('Try again');

    await expectSingleUnlock(app, userId);
  });

  test('fails without Redis and succeeds on a retry', async ({ app, servers }) => {
    const { userId } = await app.launchAsUser(ELIGIBLE_USER);
    await servers.redis.kill();
    await app.unlockPrediction();
    await expect(app.getText(FAILED_TITLE)).toBeVisible();

    await servers.redis.start();
    await app.pressButton('Try again');

    await expectSingleUnlock(app, userId);
  });

  test('can be repeated after the API crashed before its response', async ({ app, servers }) => {
    const { userId } = await app.launchAsUser(ELIGIBLE_USER);
    await killBeforeResponse(app.page, servers.api, '/predictions');
    await app.unlockPrediction();
    await expect(app.getText('Ebba could not reach its server')).toBeVisible();

    await servers.api.start();
    await app.pressButton('Unlock');

    await expectSingleUnlock(app, userId);
  });

  test('can be repeated after the API crashed while it was pending', async ({ app, servers }) => {
    const { userId } = await app.launchAsUser(ELIGIBLE_USER);
    await servers.worker.kill();
    await app.unlockPrediction();
    await expect(app.getText(PENDING_TITLE)).toBeVisible();
    await servers.api.kill();
    await expect(app.getText(FAILED_TITLE)).toBeVisible();

    await Promise.all([servers.api.start(), servers.worker.start()]);
    await app.pressButton('Try again');

    await expectSingleUnlock(app, userId);
  });
});

test.describe('a study sync', () => {
  const SYNCED_STATUS = 'Your days are up to date';

  async function launchParticipant(app: AppDriver) {
    const account = await app.launchAsUser({ dayNumber: 92, entryCount: 89 });
    await app.openTab('Profile');
    await app.page.getByRole('switch', { name: 'Take part in the study' }).click();
    await app.page.getByRole('checkbox').click();
    await app.pressButton('Join');
    await expect(app.getText(SYNCED_STATUS)).toBeVisible();
    return account;
  }

  async function logSpotting(app: AppDriver) {
    await app.openTab('Home');
    await app.page.getByRole('radio', { name: 'Spotting' }).click();
    await app.openTab('Profile');
  }

  test('waits while the API is down and resumes by itself', async ({ app, servers }) => {
    const { userId } = await launchParticipant(app);
    await servers.api.kill();
    await logSpotting(app);
    await expect(app.getText('Changes are waiting to be sent')).toBeVisible();

    await servers.api.start();
    await app.page.clock.fastForward('05:00');

    await expect(app.getText(SYNCED_STATUS)).toBeVisible();
    expect(await readServerLevels(userId)).toEqual({ [app.today]: 'spotting' });
  });

  test('is repeated after the API crashed before its response', async ({ app, servers }) => {
    const { userId } = await launchParticipant(app);
    await killBeforeResponse(app.page, servers.api, '/diary/bulk');
    const lostResponse = app.page.waitForEvent('requestfailed');
    await logSpotting(app);
    await lostResponse;

    await servers.api.start();
    await app.restartApp();
    await app.openTab('Profile');

    await expect(app.getText(SYNCED_STATUS)).toBeVisible();
    expect(await readServerLevels(userId)).toEqual({ [app.today]: 'spotting' });
  });

  test('needs neither the worker nor Redis', async ({ app, servers }) => {
    const { userId } = await launchParticipant(app);
    await servers.worker.kill();
    await servers.redis.kill();

    await logSpotting(app);

    await expect.poll(() => readServerLevels(userId)).toEqual({ [app.today]: 'spotting' });
    await expect(app.getText(SYNCED_STATUS)).toBeVisible();
  });
});
