import { randomBytes } from 'node:crypto';

import { addDays } from '@/domain/localDate';

import {
  completeOnboarding,
  getField,
  submitCode,
  submitSignIn,
  submitSignUp,
} from './support/accountForms';
import { type Mailbox, openMailbox } from './support/mailbox';
import { createAccount, createEmail, queryDatabase } from './support/server';
import { test as appTest, expect } from './support/test';

const test = appTest.extend<{ mailbox: Mailbox }>({
  mailbox: async ({}, provide) => {
    const mailbox = await openMailbox();
    await provide(mailbox);
    await mailbox.close();
  },
});

async function createSingleUseCode() {
  const code = randomBytes(4).toString('hex').toUpperCase();
  await queryDatabase(
    `INSERT INTO accounts_accesscode (code, country, valid_until, max_uses, uses, active, created_at)
     VALUES ($1, 'DE', current_date + 2, 1, 0, true, now())`,
    [code],
  );
  return code;
}

test('stays on Welcome after an unknown code', async ({ app }) => {
  await app.launchNewInstall();

  await submitCode(app, 'ZZZZ0000');

  await expect(
    app.getText('Code not recognised – ask your healthcare professional.'),
  ).toBeVisible();
  await expect(getField(app, 'Access code')).toHaveValue('ZZZZ0000');
});

test('leads from a valid code through sign-up and onboarding to the day counter', async ({
  app,
}) => {
  await app.launchNewInstall();
  await submitCode(app, ' km4t-7qw2 ');
  await submitSignUp(app, createEmail());

  await completeOnboarding(app, 'Rosa', addDays(app.today, -9));

  await expect(app.getText('Hello, Rosa')).toBeVisible();
  await expect(app.getText('Day 10 of 90')).toBeVisible();
});

test('accepts a reserved single-use code again after a restart', async ({ app }) => {
  const code = await createSingleUseCode();
  await app.launchNewInstall();
  await submitCode(app, code);
  await expect(app.getText('Create your account')).toBeVisible();

  await app.restartApp();
  await submitCode(app, code);

  await expect(app.getText('Create your account')).toBeVisible();
});

test('completes a sign-up whose first response was lost', async ({ app }) => {
  await app.launchNewInstall();
  await submitCode(app, await createSingleUseCode());
  await app.loseNextResponse('/auth/signup');
  await submitSignUp(app, createEmail());

  await app.pressButton('Try again');

  await expect(app.getText('What should Ebba call you?')).toBeVisible();
});

test('refuses a second account for the same address in another case', async ({ app, request }) => {
  const { email } = await createAccount(request);
  await app.launchNewInstall();
  await submitCode(app);

  await submitSignUp(app, ` ${email.toUpperCase()}`);

  await expect(app.getText('This address already has an account')).toBeVisible();
});

test('explains the refusal of a common password', async ({ app }) => {
  await app.launchNewInstall();
  await submitCode(app);

  await submitSignUp(app, createEmail(), 'password123');

  await expect(app.getText('This password is too easy to guess')).toBeVisible();
});

test('keeps the diary across sign-out and sign-in', async ({ app }) => {
  const { email, password } = await app.launchAsUser({ dayNumber: 34, entryCount: 31 });
  await app.openTab('Profile');
  await app.pressButton(/^Sign out/);
  await app.pressButton('Yes, sign out');

  await app.pressButton('I already have an account');
  await submitSignIn(app, email, password);

  await expect(app.getText('31 days logged')).toBeVisible();
});

test('signs in with a password chosen through the reset email', async ({
  app,
  context,
  mailbox,
  request,
}) => {
  const { email } = await createAccount(request);
  const newPassword = 'a new sample password';
  await app.launchNewInstall();
  await app.pressButton('I already have an account');
  await app.pressButton('Forgot password?');
  await getField(app, 'Email').fill(email.toUpperCase());
  await app.pressButton('Send link');

  await expect.poll(() => mailbox.findEmail(email)).toBeDefined();
  const [resetUrl] = mailbox.findEmail(email).text.match(/http\S+/);
  const resetPage = await context.newPage();
  await resetPage.goto(resetUrl);
  await resetPage.getByLabel('New password').fill(newPassword);
  await resetPage.getByLabel('Repeat the password').fill(newPassword);
  await resetPage.getByRole('button', { name: 'Save password' }).click();
  await expect(resetPage.getByText('Your password is changed')).toBeVisible();
  await resetPage.close();

  await app.pressButton('Back to sign-in');
  await submitSignIn(app, email, newPassword);
  await expect(app.getText('What should Ebba call you?')).toBeVisible();
});
