import { expect } from '@playwright/test';

import type { TourDriver } from './tourDriver';

export async function visitDiary(tour: TourDriver) {
  await tour.app.launchAsUser({ dayNumber: 34, entryCount: 30 });
  await tour.selectOption('common.dayStates.spotting');
  await tour.waitForText('learn.gems.showAll');
  await tour.checkScreen('Home');
  await tour.pressButton('home.quickLog.addNote');
  await tour.fillField('diary.entry.note', 'Yoga');
  await tour.checkScreen('Entry');
  await tour.visitSheet('diary.entry.delete', 'Delete entry');
  await tour.closeSheet();
  await tour.checkScreen('Discard changes');
  await tour.pressButton('common.discard.confirm');
  await tour.visitScreen('diary.backfill.title', 'Backfill');
  await tour.visitTab('common.tabs.Diary', 'Calendar');
  await tour.visitSheet('diary.calendar.chooseMonth', 'Month');
  await tour.visitScreen('prediction.scope', 'Prediction, locked');
}

export async function visitPredictionAndReport(tour: TourDriver) {
  await tour.app.launchAsUser({ dayNumber: 130, entryCount: 127 });
  await tour.openTab('common.tabs.Diary');
  await tour.pressButton('prediction.scope');
  await tour.checkScreen('Prediction, eligible');
  await tour.pressButton('prediction.eligible.review');
  await tour.toggleCheckbox('prediction.consent.agreement');
  await tour.checkScreen('Prediction consent');
  await tour.pressButton('prediction.consent.unlock');
  await tour.waitForText('prediction.unlocked.profileLabel');
  await tour.checkScreen('Prediction, unlocked');
  await tour.goBack();
  await tour.visitTab('diary.views.table', 'Table');
  await tour.visitTab('diary.views.graph', 'Graph');
  await tour.pressButton('diary.report');
  await tour.pressButton('common.actions.save');
  await tour.waitForToastToClose('report.saved.confirmation');
  await tour.checkScreen('Report');
  await tour.pressButton('report.saved.listTitle');
  await tour.checkScreen('Saved reports');
  await tour.pressButton('report.saved.withPrediction');
  await tour.waitForText('report.saved.saveAsFile');
  await tour.checkScreen('Saved report');
  await tour.visitSheet('report.saved.delete', 'Delete report');
}

export async function visitLearn(tour: TourDriver) {
  const { page } = tour.app;
  await tour.app.launchAsUser({ dayNumber: 34, entryCount: 34 });
  await tour.pressButton('learn.gems.showAll');
  await tour.checkScreen('Gems');
  await tour.openTab('learn.sections.faq');
  await page.locator('[aria-expanded]').first().click();
  await tour.checkScreen('FAQ');
  await page.getByRole('searchbox').fill('xyzzy');
  await tour.waitForText('learn.faq.noResults');
  await tour.checkScreen('FAQ, no results');
  await tour.openTab('learn.sections.videos');
  const firstVideo = tour.app.getButton(/\d:\d\d$/).first();
  await expect(firstVideo).toBeVisible();
  await tour.checkScreen('Videos');
  await tour.app.setOnline(false);
  await firstVideo.click();
  await tour.checkScreen('Video, offline');
}

export async function visitReminders(tour: TourDriver) {
  await tour.app.launchAsUser({ dayNumber: 10, entryCount: 10 });
  await tour.app.changePreviewSettings({ notificationPermission: 'denied' });
  await tour.visitTab('common.tabs.Reminders', 'Reminders, empty');
  await tour.pressButton('reminders.suggestions.yearlyCheckUp.title');
  await tour.checkScreen('New reminder');
  await tour.pressButton('common.actions.save');
  await tour.waitForToastToClose('reminders.form.saved');
  await tour.checkScreen('Reminders');
  await tour.pressButton('reminders.suggestions.yearlyCheckUp.title');
  await tour.checkScreen('Edit reminder');
  await tour.visitSheet('reminders.deletion.action', 'Delete reminder');
}
