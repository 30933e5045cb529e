import { act, screen } from '@testing-library/react-native';

import { enterText, flushUpdates, launchApp, openTab, pressButton, renderApp } from '@test/app';
import { createPhone } from '@test/phone';
import { createReminder } from '@test/reminders';

import { TAB_ROLE } from '@/components/ui/tabRole';

const reminder = createReminder({ firstDueDate: '2027-03-10', repeat: 'm6' });
const phoneOptions = { now: '2027-03-10 09:01', data: { reminders: [reminder] } };
const reminderTarget = { kind: 'reminder', reminderId: reminder.id };

async function pressNotification(phone, target, id = 'first') {
  await act(async () => phone.notifier.pressNotification({ id, target }));
  await flushUpdates();
}

test('a press opens its reminder and names the occurrence that was due', async () => {
  const phone = await renderApp(phoneOptions);

  await pressNotification(phone, reminderTarget);

  expect(screen.getByText('This was due today at 09:00.')).toBeOnTheScreen();
});

test('a press that launches the app opens its reminder', async () => {
  const phone = await createPhone(phoneOptions);
  await pressNotification(phone, reminderTarget);

  await launchApp(phone);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Coil check');
});

test('a press keeps the unsaved text of an open form', async () => {
  const phone = await renderApp(phoneOptions);
  await openTab('Reminders');
  await pressButton('Add reminder');
  await enterText('Title', 'Scan');

  await pressNotification(phone, reminderTarget);
  await pressButton('Back');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Scan');
});

test.each([
  ['a deleted reminder', 'Reminders', { kind: 'reminder', reminderId: 'deleted' }],
  ['the daily reminder', 'Home', { kind: 'diary' }],
  ['a Gem', 'Learn', { kind: 'gem' }],
])('a press on %s opens the %s tab from another screen', async (_name, tabName, target) => {
  const phone = await renderApp(phoneOptions);
  await openTab('Profile');
  await pressNotification(phone, reminderTarget);

  await pressNotification(phone, target, 'second');

  expect(screen.getByRole(TAB_ROLE, { name: tabName })).toBeSelected();
});

test('a second notification of the same kind opens its tab again', async () => {
  const phone = await renderApp(phoneOptions);
  await pressNotification(phone, { kind: 'diary' });
  await openTab('Profile');

  await pressNotification(phone, { kind: 'diary' }, 'second');

  expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
});
