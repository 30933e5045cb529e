import { screen } from '@testing-library/react-native';

import {
  enterText,
  launchApp,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '@test/app';
import { signInFromWelcome, signOutFromProfile } from '@test/auth';
import { createProfile } from '@test/factories';
import { createPhone, listRequests, OTHER_USER, USER } from '@test/phone';
import { createReminder } from '@test/reminders';

import { version } from '../../../app.json';

const QUEUED_FEEDBACK = {
  id: 'feedback',
  kind: 'feedback',
  createdAt: '2027-03-09T09:00:00.000Z',
  hasFailed: false,
  textVersion: '1',
  rating: 4,
  text: 'Helpful',
};

test('keeps an emoji intact as the initial', async () => {
  await renderApp({ data: { profile: createProfile({ nickname: '🌸 Rosa' }) } });

  await openTab('Profile');

  expect(screen.getByText('🌸', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('shows the version of app.json', async () => {
  await renderApp();

  await openTab('Profile');

  expect(screen.getByText(`Ebba ${version}`)).toBeOnTheScreen();
});

test('opens the privacy notice', async () => {
  await renderApp();
  await openTab('Profile');

  await pressButton('Privacy notice');

  expect(screen.getByRole('heading', { name: 'What stays on your phone' })).toBeOnTheScreen();
});

test('opens the warning signs', async () => {
  await renderApp();
  await openTab('Profile');

  await pressButton(/^When to get medical help/);

  expect(screen.getByRole('heading', { name: 'Call emergency services' })).toBeOnTheScreen();
});

describe('sign-out', () => {
  test('works offline and persists after a restart', async () => {
    const phone = await renderApp();
    await setOnline(phone, false);

    await signOutFromProfile();
    await restartApp(phone);

    expect(screen.getByLabelText('Access code')).toBeOnTheScreen();
  });

  test('revokes the refresh token', async () => {
    const phone = await renderApp();
    const { refresh } = JSON.parse(await phone.tokenStore.readToken('session'));

    await signOutFromProfile();

    expect(listRequests(phone, 'POST /auth/signout')).toMatchObject([{ body: { refresh } }]);
  });

  test('shows a failed storage write', async () => {
    const phone = await renderApp();
    jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

    await signOutFromProfile();

    expect(screen.getByText(/^Ebba could not save this on your phone/)).toBeOnTheScreen();
  });

  test('shows the next user none of the entries', async () => {
    await renderApp({ dayNumber: 40, entryCount: 40 });
    await signOutFromProfile();

    await signInFromWelcome(OTHER_USER);
    await enterText('Nickname', 'Livia');
    await pressButton('Continue');
    await pickValue('Placement date', '2027-03-01');
    await pressButton('Continue');
    await pressControl('radio', /^52 mg/);
    await pressButton('Continue');

    expect(screen.getByText('0 days logged')).toBeOnTheScreen();
  });

  test('keeps the diary while another user signs in and out', async () => {
    await renderApp({ dayNumber: 40, entryCount: 40 });
    await signOutFromProfile();
    await signInFromWelcome(OTHER_USER);
    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await signInFromWelcome(USER);

    expect(screen.getByText('40 days logged')).toBeOnTheScreen();
  });

  test('warns that an upload is still queued', async () => {
    const phone = await createPhone({ data: { uploads: [QUEUED_FEEDBACK] } });
    phone.apiTransport.mode = 'unreachable';
    await launchApp(phone);
    await openTab('Profile');

    await pressButton(/^Sign out/);

    expect(screen.getByText(/^1 item has not been sent yet/)).toBeOnTheScreen();
  });

  test("does not send queued feedback with the next user's token", async () => {
    const phone = await createPhone({ data: { uploads: [QUEUED_FEEDBACK] } });
    phone.apiTransport.mode = 'unreachable';
    await launchApp(phone);
    await signOutFromProfile();
    phone.apiTransport.mode = 'normal';

    await signInFromWelcome(OTHER_USER);

    expect(listRequests(phone, 'POST /feedback')).toEqual([]);
  });

  test('pauses reminders until the next sign-in', async () => {
    const phone = await renderApp({ data: { reminders: [createReminder()] } });

    await signOutFromProfile();
    expect(phone.notifier.listPendingNotifications()).toHaveLength(0);

    await signInFromWelcome(USER);
    expect(phone.notifier.listPendingNotifications()).toHaveLength(1);
  });
});
