import { randomUUID } from 'node:crypto';

import type { ScenarioDriver } from './scenarioDriver';

async function visitQueuedFeedback(driver: ScenarioDriver) {
  await driver.app.setOnline(false);
  await driver.openTab('common.tabs.Profile');
  await driver.pressButton('profile.about.feedbackCaption');
  await driver.pressButton('privacy.feedback.send');
  await driver.waitForText('common.errors.invalidFields');
  await driver.checkScreen('Feedback, invalid');
  await driver.app.page.getByRole('radio').last().click();
  await driver.toggleCheckbox('privacy.feedback.consent');
  await driver.pressButton('privacy.feedback.send');
  await driver.waitForText('privacy.feedback.outcomes.waiting.message');
  await driver.checkScreen('Feedback, waiting');
  await driver.goBack();
  await driver.pressButton('privacy.shared.title');
  await driver.checkScreen('Shared data, offline');
  await driver.visitSheet('privacy.uploads.discard', 'Discard upload');
}

export async function visitFailureStates(driver: ScenarioDriver) {
  const { page } = driver.app;
  const request = { id: randomUUID(), status: 'pending', result: null };
  await page.route('/predictions/*', (route) => route.fulfill({ json: request }));
  await page.routeWebSocket(/\/ws\//, () => {});
  const { userId } = await driver.app.launchAsUser({
    dayNumber: 92,
    entryCount: 85,
    getOverrides: () => ({ predictionRequestId: request.id }),
  });
  await driver.pressButton('prediction.status.pending');
  await driver.checkScreen('Prediction, pending');
  request.status = 'failed';
  await driver.waitForText('prediction.failed.title');
  await driver.checkScreen('Prediction, failed');
  await driver.goBack();
  await visitQueuedFeedback(driver);
  await page.evaluate((key) => localStorage.setItem(key, '{'), `user/${userId}/diary/2027-01`);
  await driver.app.restartApp();
  await driver.waitForText('common.unreadableStorage.title');
  await driver.checkScreen('Unreadable storage');
}
