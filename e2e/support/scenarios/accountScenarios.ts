import samples from '../../../dev/sample-accounts.json';
import { createEmail } from '../server';
import type { ScenarioDriver } from './scenarioDriver';

async function visitSignIn(driver: ScenarioDriver) {
  await driver.pressButton('auth.existingAccount');
  await driver.checkScreen('Sign-in');
  await driver.pressButton('auth.signIn.forgotPassword');
  await driver.checkScreen('Password reset');
  await driver.fillField('auth.email', 'unknown@example.org');
  await driver.pressButton('auth.reset.submit');
  await driver.waitForText('auth.reset.sentTitle');
  await driver.checkScreen('Password reset, sent');
  await driver.goBack();
  await driver.goBack();
}

async function visitSignUp(driver: ScenarioDriver) {
  await driver.fillField('auth.welcome.code', samples.accessCode.code);
  await driver.pressButton('auth.welcome.country');
  await driver.checkScreen('Country');
  await driver.selectOption('auth.countries.DE');
  await driver.pressButton('common.actions.continue');
  await driver.pressButton('auth.signUp.submit');
  await driver.waitForText('auth.errors.emailRequired');
  await driver.checkScreen('Sign-up, invalid');
  await driver.visitSheet('legal.terms.title', 'Terms');
  await driver.fillField('auth.email', createEmail());
  await driver.fillField('auth.password', samples.password);
  await driver.toggleCheckbox('auth.signUp.acceptTerms');
  await driver.toggleCheckbox('auth.signUp.acceptMedicalNotice');
  await driver.pressButton('auth.signUp.submit');
}

async function visitOnboarding(driver: ScenarioDriver) {
  await driver.fillField('profile.fields.nickname', 'Rosa');
  await driver.checkScreen('Onboarding, nickname');
  await driver.pressButton('common.actions.continue');
  await driver.toggleCheckbox('profile.notPlaced');
  await driver.checkScreen('Onboarding, placement date');
  await driver.pressButton('common.actions.continue');
  await driver.selectOption('common.deviceTypes.supported_a');
  await driver.checkScreen('Onboarding, device type');
  await driver.pressButton('common.actions.continue');
}

export async function visitFirstRun(driver: ScenarioDriver) {
  await driver.app.launchNewInstall();
  await driver.waitForText('auth.welcome.tagline');
  await driver.checkScreen('Welcome');
  await driver.visitSheet('medicalHelp.title', 'Medical help');
  await visitSignIn(driver);
  await visitSignUp(driver);
  await visitOnboarding(driver);
  await driver.waitForText('home.preparation.title');
  await driver.checkScreen('Home, before placement');
  await driver.visitTab('common.tabs.Diary', 'Diary, before placement');
  await driver.visitScreen('diary.report', 'Report, locked');
  await driver.visitScreen('profile.placement.title', 'Placement');
}

export async function visitProfile(driver: ScenarioDriver) {
  await driver.app.launchAsUser({ dayNumber: 92, entryCount: 85 });
  await driver.openTab('common.tabs.Profile');
  await driver.waitForText('study.states.available');
  await driver.checkScreen('Profile');
  await driver.visitSheet('legal.privacyNotice.title', 'Privacy notice');
  await driver.visitSheet('legal.medicalNotice.title', 'Medical notice');
  await driver.visitSheet('profile.signOut.action', 'Sign-out');
  await driver.visitSheet('privacy.deletion.action', 'Deletion');
  await driver.getControl('switch', 'study.switchLabel').click();
  await driver.toggleCheckbox('study.consent.agreement');
  await driver.checkScreen('Study consent');
  await driver.pressButton('study.consent.join');
  await driver.waitForToastToClose('study.consent.joined');
  await driver.pressButton('privacy.shared.title');
  await driver.waitForText('privacy.withdrawal.study.action');
  await driver.checkScreen('Shared data');
  await driver.visitSheet('privacy.withdrawal.study.action', 'Withdrawal');
  await driver.goBack();
  await driver.pressButton('profile.edit.title');
  await driver.selectOption('common.deviceTypes.other');
  await driver.checkScreen('Edit profile');
  await driver.visitSheet('common.actions.save', 'Change coil details');
}

export async function visitBackup(driver: ScenarioDriver) {
  await driver.app.launchAsUser({ dayNumber: 34, entryCount: 31 });
  await driver.openTab('common.tabs.Profile');
  await driver.visitScreen('backup.section.neverExported', 'Export');
  await driver.pressButton('backup.section.restoreCaption');
  await driver.checkScreen('Restore');
  const fileChooser = driver.app.page.waitForEvent('filechooser');
  await driver.pressButton('backup.restore.pick');
  await (await fileChooser).setFiles('test/samples/backup-v1.json');
  await driver.waitForText('backup.conflicts.description');
  await driver.checkScreen('Restore, differences');
}
