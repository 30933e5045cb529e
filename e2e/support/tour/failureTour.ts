import { randomUUID } from 'node:crypto';

import type { TourDriver } from './tourDriver';

async function visitQueuedFeedback(tour: TourDriver) {
  await tour.app.setOnline(false);
  await tour.openTab('common.tabs.Profile');
  await tour.pressButton('profile.about.feedbackCaption');
  await tour.pressButton('privacy.feedback.send');
  await tour.waitForText('common.errors.invalidFields');
  await tour.checkScreen('Feedback, invalid');
  await tour.app.page.getByRole('radio').last().click();
  await tour.toggleCheckbox('privacy.feedback.consent');
  await tour.pressButton('privacy.feedback.send');
  await tour.waitForText('privacy.feedback.outcomes.waiting.message');
  await tour.checkScreen('Feedback, waiting');
  await tour.goBack();
  await tour.pressButton('privacy.shared.title');
  await tour.checkScreen('Shared data, offline');
  await tour.visitSheet('privacy.uploads.discard', 'Discard upload');
}

export async function visitFailureStates(tour: TourDriver) {
  const { page } = tour.app;
  const request = { id: randomUUID(), status: 'pending', result: null };
  await page.route('/predictions/*', (route) => route.fulfill({ json: request }));
  await page.routeWebSocket(/\/ws\//, () => {});
  const { userId } = await tour.app.launchAsUser({
    dayNumber: 92,
    entryCount: 85,
    getOverrides: () => ({ predictionRequestId: request.id }),
  });
  await tour.pressButton('prediction.status.pending');
  await tour.checkScreen('Prediction, pending');
  request.status = 'failed';
  await tour.waitForText('prediction.failed.title');
  await tour.checkScreen('Prediction, failed');
  await tour.goBack();
  await visitQueuedFeedback(tour);
  await page.evaluate((key) => localStorage.setItem(key, '{'), `user/${userId}/diary/2027-01`);
  await tour.app.restartApp();
  await tour.waitForText('common.unreadableStorage.title');
  await tour.checkScreen('Unreadable storage');
}
