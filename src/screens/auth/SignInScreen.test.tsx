import { screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { findEntry } from '@/domain/diary';
import { advanceTime, launchApp, openTab, pressButton, pressControl } from '@test/app';
import { renderWelcome, signInFromWelcome, submitSignIn } from '@test/auth';
import { createPhone, listRequests, OTHER_USER, readStoredData, USER } from '@test/phone';
import { createReminder, listPendingTimes } from '@test/reminders';

const SESSION_EXPIRED_TITLE = 'Please sign in again';

describe('while signed out', () => {
  test('finds the account whatever the case and padding of the email', async () => {
    await renderWelcome();

    await signInFromWelcome({ ...USER, email: ` ${USER.email.toUpperCase()}` });

    expect(screen.getByText('What should Ebba call you?')).toBeOnTheScreen();
  });

  test('explains wrong credentials and keeps them', async () => {
    await renderWelcome();

    await signInFromWelcome({ ...USER, password: 'wrong' });

    expect(screen.getByText('The email or password is not right.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong');
  });

  test('retries with the typed values after a timeout', async () => {
    const phone = await renderWelcome();
    phone.apiTransport.mode = 'timeout';
    await signInFromWelcome(USER);
    await advanceTime(REQUEST_TIMEOUT_MS);

    phone.apiTransport.mode = 'normal';
    await pressButton('Try again');

    expect(screen.getByText('What should Ebba call you?')).toBeOnTheScreen();
  });

  test('explains that the stored diary is unreadable', async () => {
    const phone = await renderWelcome();
    phone.storage.values.set(`user/${USER.id}/diary/2027-02`, '{"version":1,"da');

    await signInFromWelcome(USER);

    expect(screen.getByText('Ebba could not open your diary')).toBeOnTheScreen();
  });

  test('shows a failed keychain write', async () => {
    const phone = await renderWelcome();
    jest.spyOn(phone.tokenStore, 'writeToken').mockRejectedValue(new Error('Keystore error'));

    await signInFromWelcome(USER);

    expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
  });

  test('does not offer the diary', async () => {
    await renderWelcome();

    await pressButton('I already have an account');

    expect(screen.queryByText('Continue with my diary')).not.toBeOnTheScreen();
  });
});

describe('with expired tokens', () => {
  /** The background requests after launch present the tokens to the server. */
  async function renderWithExpiredTokens(apiMode = 'normal') {
    const phone = await createPhone({ entryCount: 31, data: { reminders: [createReminder()] } });
    const tokens = { user_id: USER.id, access: 'expired', refresh: 'expired' };
    await phone.tokenStore.writeToken('session', JSON.stringify(tokens));
    phone.apiTransport.mode = apiMode;
    await launchApp(phone);
    await advanceTime(REQUEST_TIMEOUT_MS);
    return phone;
  }

  test('asks for a new sign-in without a link to sign-up', async () => {
    await renderWithExpiredTokens();

    expect(screen.getByText(SESSION_EXPIRED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Create an account')).not.toBeOnTheScreen();
  });

  test.each(['unreachable', 'timeout', 'refuse'])(
    'stays on Home in the API mode %s',
    async (apiMode) => {
      await renderWithExpiredTokens(apiMode);

      expect(screen.getByText('Hello, Rosa')).toBeOnTheScreen();
    },
  );

  test('leaves the reminders scheduled', async () => {
    const phone = await renderWithExpiredTokens();

    expect(listPendingTimes(phone)).toEqual(['2027-06-10 09:00']);
  });

  test('saves entries without a new sign-in', async () => {
    const phone = await renderWithExpiredTokens();

    await pressButton('Continue with my diary');
    await pressControl('radio', 'Spotting');

    const { diary } = await readStoredData(phone);
    expect(findEntry(diary, '2027-03-10')).toMatchObject({ level: 'spotting' });
  });

  test('offers sign-in again on Profile', async () => {
    await renderWithExpiredTokens();
    await pressButton('Continue with my diary');

    await openTab('Profile');
    await pressButton('Sign in');

    expect(screen.getByText(SESSION_EXPIRED_TITLE)).toBeOnTheScreen();
  });

  test('closes after signing in', async () => {
    await renderWithExpiredTokens();

    await submitSignIn(USER);

    expect(screen.getByText('Hello, Rosa')).toBeOnTheScreen();
  });

  test('sends no bearer token with the credentials', async () => {
    const phone = await renderWithExpiredTokens();

    await submitSignIn(USER);

    expect(listRequests(phone, 'POST /auth/signin')).toMatchObject([{ accessToken: '' }]);
  });

  test('starts onboarding when another user signs in', async () => {
    await renderWithExpiredTokens();

    await submitSignIn(OTHER_USER);

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('');
  });
});
