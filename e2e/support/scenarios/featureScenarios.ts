import { expect } from '@playwright/test';

import type { ScenarioDriver } from './scenarioDriver';

export async function visitDiary(driver: ScenarioDriver) {
  await driver.app.launchAsUser({ dayNumber: 34, entryCount: 30 });
  await driver.selectOption('common.dayStates.spotting');
  await driver.waitForText('learn.gems.showAll');
  await driver.checkScreen('Home');
  await driver.pressButton('home.quickLog.addNote');
  await driver.fillField('diary.entry.note', 'Yoga');
  await driver.checkScreen('Entry');
  await driver.visitSheet('diary.entry.delete', 'Delete entry');
  await driver.closeSheet();
  await driver.checkScreen('Discard changes');
  await driver.pressButton('common.discard.confirm');
  await driver.visitScreen('diary.backfill.title', 'Backfill');
  await driver.visitTab('common.tabs.Diary', 'Calendar');
  await driver.visitSheet('diary.calendar.chooseMonth', 'Month');
  await driver.visitScreen('prediction.scope', 'Prediction, locked');
}

export async function visitPredictionAndReport(driver: ScenarioDriver) {
  await driver.app.launchAsUser({ dayNumber: 130, entryCount: 127 });
  await driver.openTab('common.tabs.Diary');
  await driver.pressButton('prediction.scope');
  await driver.checkScreen('Prediction, eligible');
  await driver.pressButton('prediction.eligible.review');
  await driver.toggleCheckbox('prediction.consent.agreement');
  await driver.checkScreen('Prediction consent');
  await driver.pressButton('prediction.consent.unlock');
  await driver.waitForText('prediction.unlocked.profileLabel');
  await driver.checkScreen('Prediction, unlocked');
  await driver.goBack();
  await driver.visitTab('diary.views.table', 'Table');
  await driver.visitTab('diary.views.graph', 'Graph');
  await driver.pressButton('diary.report');
  await driver.pressButton('common.actions.save');
  await driver.waitForToastToClose('report.saved.confirmation');
  await driver.checkScreen('Report');
  await driver.pressButton('report.saved.listTitle');
  await driver.checkScreen('Saved reports');
  await driver.pressButton('report.saved.withPrediction');
  await driver.waitForText('report.saved.saveAsFile');
  await driver.checkScreen('Saved report');
  await driver.visitSheet('report.saved.delete', 'Delete report');
}

export async function visitLearn(driver: ScenarioDriver) {
  const { page } = driver.app;
  await driver.app.launchAsUser({ dayNumber: 34, entryCount: 34 });
  await driver.pressButton('learn.gems.showAll');
  await driver.checkScreen('Gems');
  await driver.openTab('learn.sections.faq');
  await page.locator('[aria-expanded]').first().click();
  await driver.checkScreen('FAQ');
  await page.getByRole('searchbox').fill('xyzzy');
  await driver.waitForText('learn.faq.noResults');
  await driver.checkScreen('FAQ, no results');
  await driver.openTab('learn.sections.videos');
  const firstVideo = driver.app.getButton(/\d:\d\d$/).first();
  await expect(firstVideo).toBeVisible();
  await driver.checkScreen('Videos');
  await driver.app.setOnline(false);
  await firstVideo.click();
  await driver.checkScreen('Video, offline');
}

export async function visitReminders(driver: ScenarioDriver) {
  await driver.app.launchAsUser({ dayNumber: 10, entryCount: 10 });
  await driver.app.changePreviewSettings({ notificationPermission: 'denied' });
  await driver.visitTab('common.tabs.Reminders', 'Reminders, empty');
  await driver.pressButton('reminders.suggestions.yearlyCheckUp.title');
  await driver.checkScreen('New reminder');
  await driver.pressButton('common.actions.save');
  await driver.waitForToastToClose('reminders.form.saved');
  await driver.checkScreen('Reminders');
  await driver.pressButton('reminders.suggestions.yearlyCheckUp.title');
  await driver.checkScreen('Edit reminder');
  await driver.visitSheet('reminders.deletion.action', 'Delete reminder');
}
