import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, renderApp, restartApp } from '@test/app';
import { createPhone } from '@test/phone';
import { listPendingTimes } from '@test/reminders';

const OFFER_TITLE = 'Would a daily reminder help?';

test('accepting schedules the daily reminder from this evening', async () => {
  const phone = await renderApp({ now: '2027-03-10 12:00' });

  await pressButton('Remind me');

  expect(listPendingTimes(phone)[0]).toBe('2027-03-10 20:00');
});

test.each(['Remind me', 'No need'])('is not repeated after "%s"', async (answer) => {
  const phone = await renderApp();
  await pressButton(answer);

  await restartApp(phone);

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('explains the cost of missed days before day 90', async () => {
  await renderApp({ dayNumber: 34 });

  expect(screen.getByText(/11 missed days/)).toBeOnTheScreen();
});

test('does not mention the prediction after day 90', async () => {
  await renderApp({ dayNumber: 120 });

  expect(
    screen.getByText('Ebba can remind you at 20:00 on days you have not logged yet.'),
  ).toBeOnTheScreen();
});

test('reports a denied permission on Home after accepting', async () => {
  const phone = await createPhone();
  phone.notifier.permissionStatus = 'denied';
  await launchApp(phone);

  await pressButton('Remind me');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});
