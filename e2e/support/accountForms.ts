import samples from '../../dev/sample-accounts.json';
import type { AppDriver } from './appDriver';

export function getField(app: AppDriver, name: string) {
  return app.page.getByRole('textbox', { name, exact: true });
}

export async function submitCode(app: AppDriver, code = samples.accessCode.code) {
  await app.pressButton(/^Country,/);
  await app.page.getByRole('radio', { name: 'Germany' }).click();
  await getField(app, 'Access code').fill(code);
  await app.pressButton('Continue');
}

export async function submitSignUp(app: AppDriver, email: string, password = samples.password) {
  await getField(app, 'Email').fill(email);
  await getField(app, 'Password').fill(password);
  await app.page.getByRole('checkbox', { name: /^I accept the terms/ }).click();
  await app.page.getByRole('checkbox', { name: /^I understand/ }).click();
  await app.pressButton('Create account');
}

export async function submitSignIn(app: AppDriver, email: string, password: string) {
  await getField(app, 'Email').fill(email);
  await getField(app, 'Password').fill(password);
  await app.pressButton('Sign in');
}

export async function completeOnboarding(app: AppDriver, nickname: string, placementDate: string) {
  await getField(app, 'Nickname').fill(nickname);
  await app.pressButton('Continue');
  await app.pickValue('Placement date', placementDate);
  await app.pressButton('Continue');
  await app.page.getByRole('radio', { name: /^52 mg/ }).click();
  await app.pressButton('Continue');
}
