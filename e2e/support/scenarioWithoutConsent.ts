import { expect } from '@playwright/test';

import { addDays } from '@/domain/localDate';

import { completeOnboarding, submitCode, submitSignUp } from './accountForms';
import type { AppDriver } from './appDriver';
import { createEmail } from './server';

const NICKNAME = 'Marisol';
const NOTE = 'Cramps after swimming';
const REMINDER_TITLE = 'Visit Dr Sandoval';
const SEARCH_TERM = 'tampon';

export const PRIVATE_TEXTS = [NICKNAME, NOTE, REMINDER_TITLE, SEARCH_TERM];

/** 94 missed days in runs of at most 14. */
const MISSED_RUN_COUNT = 7;

async function recordDiary(app: AppDriver) {
  await app.page.getByRole('radio', { name: 'Spotting' }).click();
  await app.pressButton('Add a note');
  await app.page.getByLabel('Note (optional)').fill(NOTE);
  await app.pressButton('Save');
  await app.pressButton(/days not recorded/);
  for (let runIndex = 0; runIndex < MISSED_RUN_COUNT; runIndex++) {
    await app.page
      .getByRole('radiogroup', { name: 'Same for all' })
      .getByRole('radio', { name: 'Bleeding', checked: false })
      .first()
      .click();
  }
  await app.pressButton('Done');
}

async function declineOffers(app: AppDriver) {
  await app.pressButton('Decline');
  await app.pressButton(/Ready to unlock/);
  await app.pressButton('Review and unlock');
  await app.pressButton('Not now');
  await app.pressButton('Back');
}

async function saveReport(app: AppDriver) {
  await app.openTab('Diary');
  await app.pressButton('Report');
  await app.page.getByRole('switch', { name: 'Include notes' }).click();
  await app.pressButton('Save');
  await expect(app.getButton('Saved')).toBeVisible();
  await app.pressButton('Back');
}

async function saveReminder(app: AppDriver) {
  await app.openTab('Reminders');
  await app.pressButton('Add reminder');
  await app.page.getByLabel('Title').fill(REMINDER_TITLE);
  await app.pickValue('Date', addDays(app.today, 7));
  await app.pressButton('Save');
  await app.pressButton('Allow');
}

async function browseContent(app: AppDriver) {
  await app.openTab('Learn');
  await app.page.getByRole('searchbox').fill(SEARCH_TERM);
  await expect(app.getText(/^\d+ answers?$/)).toBeVisible();
  await app.openTab('Gems');
  await app.openTab('Videos');
  const videoRequest = app.page.waitForRequest(/\.mp4/);
  await app
    .getButton(/^Play /)
    .first()
    .click();
  await videoRequest;
  await app.pressButton('Back');
}

async function exportBackup(app: AppDriver) {
  await app.openTab('Profile');
  await app.pressButton(/^Export/);
  await app.pressButton('Save');
  await expect(app.getText(/^Backup saved$/)).toBeVisible();
}

/** Signs up on day 95 of `placementDate` and uses the features that need no consent. */
export async function runScenarioWithoutConsent(app: AppDriver, placementDate: string) {
  await app.launchNewInstall();
  await submitCode(app);
  await submitSignUp(app, createEmail());
  await completeOnboarding(app, NICKNAME, placementDate);
  await recordDiary(app);
  await declineOffers(app);
  await saveReport(app);
  await saveReminder(app);
  await browseContent(app);
  await exportBackup(app);
  await app.restartApp();
  await app.openTab('Profile');
  await app.page.getByRole('switch', { name: 'Gem notifications' }).click();
  await app.pressButton(/^What you have shared/);
  await expect(app.getText('No consent given. Nothing is shared.')).toHaveCount(3);
}
