import samples from '../../../dev/sample-accounts.json';
import { createEmail } from '../server';
import type { TourDriver } from './tourDriver';

async function visitSignIn(tour: TourDriver) {
  await tour.pressButton('auth.existingAccount');
  await tour.checkScreen('Sign-in');
  await tour.pressButton('auth.signIn.forgotPassword');
  await tour.checkScreen('Password reset');
  await tour.fillField('auth.email', 'unknown@example.org');
  await tour.pressButton('auth.reset.submit');
  await tour.waitForText('auth.reset.sentTitle');
  await tour.checkScreen('Password reset, sent');
  await tour.goBack();
  await tour.goBack();
}

async function visitSignUp(tour: TourDriver) {
  await tour.fillField('auth.welcome.code', samples.accessCode.code);
  await tour.pressButton('auth.welcome.country');
  await tour.checkScreen('Country');
  await tour.selectOption('auth.countries.DE');
  await tour.pressButton('common.actions.continue');
  await tour.pressButton('auth.signUp.submit');
  await tour.waitForText('auth.errors.emailRequired');
  await tour.checkScreen('Sign-up, invalid');
  await tour.visitSheet('legal.terms.title', 'Terms');
  await tour.fillField('auth.email', createEmail());
  await tour.fillField('auth.password', samples.password);
  await tour.toggleCheckbox('auth.signUp.acceptTerms');
  await tour.toggleCheckbox('auth.signUp.acceptMedicalNotice');
  await tour.pressButton('auth.signUp.submit');
}

async function visitOnboarding(tour: TourDriver) {
  await tour.fillField('profile.fields.nickname', 'Rosa');
  await tour.checkScreen('Onboarding, nickname');
  await tour.pressButton('common.actions.continue');
  await tour.toggleCheckbox('profile.notPlaced');
  await tour.checkScreen('Onboarding, placement date');
  await tour.pressButton('common.actions.continue');
  await tour.selectOption('common.deviceTypes.supported_a');
  await tour.checkScreen('Onboarding, device type');
  await tour.pressButton('common.actions.continue');
}

export async function visitFirstRun(tour: TourDriver) {
  await tour.app.launchNewInstall();
  await tour.waitForText('auth.welcome.tagline');
  await tour.checkScreen('Welcome');
  await tour.visitSheet('medicalHelp.title', 'Medical help');
  await visitSignIn(tour);
  await visitSignUp(tour);
  await visitOnboarding(tour);
  await tour.waitForText('home.preparation.title');
  await tour.checkScreen('Home, before placement');
  await tour.visitTab('common.tabs.Diary', 'Diary, before placement');
  await tour.visitScreen('diary.report', 'Report, locked');
  await tour.visitScreen('profile.placement.title', 'Placement');
}

export async function visitProfile(tour: TourDriver) {
  await tour.app.launchAsUser({ dayNumber: 92, entryCount: 85 });
  await tour.openTab('common.tabs.Profile');
  await tour.waitForText('study.states.available');
  await tour.checkScreen('Profile');
  await tour.visitSheet('legal.privacyNotice.title', 'Privacy notice');
  await tour.visitSheet('legal.medicalNotice.title', 'Medical notice');
  await tour.visitSheet('profile.signOut.action', 'Sign-out');
  await tour.visitSheet('privacy.deletion.action', 'Deletion');
  await tour.getControl('switch', 'study.switchLabel').click();
  await tour.toggleCheckbox('study.consent.agreement');
  await tour.checkScreen('Study consent');
  await tour.pressButton('study.consent.join');
  await tour.waitForToastToClose('study.consent.joined');
  await tour.pressButton('privacy.shared.title');
  await tour.waitForText('privacy.withdrawal.study.action');
  await tour.checkScreen('Shared data');
  await tour.visitSheet('privacy.withdrawal.study.action', 'Withdrawal');
  await tour.goBack();
  await tour.pressButton('profile.edit.title');
  await tour.selectOption('common.deviceTypes.other');
  await tour.checkScreen('Edit profile');
  await tour.visitSheet('common.actions.save', 'Change coil details');
}

export async function visitBackup(tour: TourDriver) {
  await tour.app.launchAsUser({ dayNumber: 34, entryCount: 31 });
  await tour.openTab('common.tabs.Profile');
  await tour.visitScreen('backup.section.neverExported', 'Export');
  await tour.pressButton('backup.section.restoreCaption');
  await tour.checkScreen('Restore');
  const fileChooser = tour.app.page.waitForEvent('filechooser');
  await tour.pressButton('backup.restore.pick');
  await (await fileChooser).setFiles('test/samples/backup-v1.json');
  await tour.waitForText('backup.conflicts.description');
  await tour.checkScreen('Restore, differences');
}
