import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '@test/app';
import { readStoredData } from '@test/phone';
import { createReminder, createSettings } from '@test/reminders';

async function openNewForm(title) {
  const phone = await renderApp({ now: '2027-03-10 12:00' });
  await openTab('Reminders');
  await pressButton('Add reminder');
  await enterText('Title', title);
  return phone;
}

async function openStoredForm(overrides = {}, settings = {}) {
  const phone = await renderApp({
    now: '2027-01-10 12:00',
    data: { reminders: [createReminder(overrides)], settings: createSettings(settings) },
  });
  await pressButton(/Coil check/);
  return phone;
}

async function readReminders(phone) {
  return (await readStoredData(phone)).reminders;
}

function readSharedFile(phone) {
  const [file] = phone.fileSharer.shareFile.mock.lastCall;
  return phone.temporaryFiles.get(file.uri);
}

test('stores the entered values with a normalised title', async () => {
  const phone = await openNewForm('  Scan \n with Dr Ito ');
  await pickValue('Date', '2027-08-31');
  await pickValue('Time', '14:30');
  await pressControl('radio', 'Every 6 months');

  await pressButton('Save');

  expect(await readReminders(phone)).toMatchObject([
    { title: 'Scan with Dr Ito', firstDueDate: '2027-08-31', time: '14:30', repeat: 'm6' },
  ]);
});

test('previews the next three dates', async () => {
  await openNewForm('Scan');
  await pickValue('Date', '2027-08-31');

  await pressControl('radio', 'Every 6 months');

  expect(screen.getAllByText(/ at 09:00$/).map(({ props }) => props.children)).toEqual([
    'Tuesday 31 August 2027 at 09:00',
    'Tuesday 29 February 2028 at 09:00',
    'Thursday 31 August 2028 at 09:00',
  ]);
});

test('closes without waiting for scheduling', async () => {
  const phone = await openNewForm('Scan');
  phone.notifier.scheduleNotification.mockReturnValue(new Promise(() => {}));

  await pressButton('Save');

  expect(screen.getByText('Upcoming')).toBeOnTheScreen();
});

describe('a reminder that storage rejects', () => {
  async function saveWithFailingWrite() {
    const phone = await openNewForm('Scan');
    const setMany = jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('disk full'));
    await pressButton('Save');
    setMany.mockRestore();
    return phone;
  }

  test('is reported', async () => {
    await saveWithFailingWrite();

    expect(screen.getByText(/could not save this on your phone/)).toBeOnTheScreen();
  });

  test('is stored on the next attempt', async () => {
    const phone = await saveWithFailingWrite();

    await pressButton('Save');

    expect(await readReminders(phone)).toMatchObject([{ title: 'Scan' }]);
  });
});

test('asks before discarding typed text', async () => {
  await openNewForm('Scan');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('validation', () => {
  test.each([
    ['a blank title', '  ', '2027-04-01', 'Give the reminder a title.'],
    ['81 code points', '🌸'.repeat(81), '2027-04-01', 'Use at most 80 characters.'],
    ['a past date', 'Scan', '2027-03-09', 'Choose today or a later date.'],
    ['a past time today', 'Scan', '2027-03-10', 'Choose a later time.'],
    ['the year 2100', 'Scan', '2100-01-01', 'Choose a date between the years 2000 and 2099.'],
  ])('refuses %s', async (_name, title, date, expectedMessage) => {
    const phone = await openNewForm(title);
    await pickValue('Date', date);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readReminders(phone)).toEqual([]);
  });

  test('refuses a time that passed while the form was open', async () => {
    await openNewForm('Scan');
    await pickValue('Date', '2027-03-10');
    await pickValue('Time', '12:01');
    await advanceTime(60_000);

    await pressButton('Save');

    expect(screen.getByText('Choose a later time.')).toBeOnTheScreen();
  });

  test('accepts a past first date for a series', async () => {
    const phone = await openNewForm('Scan');
    await pickValue('Date', '2026-11-01');
    await pressControl('radio', 'Every 12 months');

    await pressButton('Save');

    expect(await readReminders(phone)).toMatchObject([{ firstDueDate: '2026-11-01' }]);
  });
});

describe('editing', () => {
  const monthEndSeries = { firstDueDate: '2026-08-31', repeat: 'm6' };

  test('shows the next date of a series', async () => {
    await openStoredForm(monthEndSeries);

    expect(screen.getByRole('button', { name: 'Date, 28 Feb 2027' })).toBeOnTheScreen();
  });

  test('renaming a series keeps its first due date', async () => {
    const phone = await openStoredForm(monthEndSeries);
    await enterText('Title', 'Scan');

    await pressButton('Save');

    expect(await readReminders(phone)).toEqual([
      createReminder({ ...monthEndSeries, title: 'Scan' }),
    ]);
  });

  test('ending a series keeps the date that the form shows', async () => {
    const phone = await openStoredForm(monthEndSeries);
    await pressControl('radio', 'Never');

    await pressButton('Save');

    expect(await readReminders(phone)).toMatchObject([
      { firstDueDate: '2027-02-28', repeat: 'none' },
    ]);
  });

  test('a past reminder can be renamed', async () => {
    const phone = await openStoredForm({ firstDueDate: '2027-01-10', time: '12:01' });
    await advanceTime(60_000);
    await enterText('Title', 'Scan');

    await pressButton('Save');

    expect(await readReminders(phone)).toMatchObject([{ title: 'Scan' }]);
  });
});

describe('deleting', () => {
  test('cancelling the confirmation keeps the reminder', async () => {
    const phone = await openStoredForm();
    await pressButton('Delete reminder');

    await pressButton('Cancel');

    expect(await readReminders(phone)).toHaveLength(1);
  });

  test('confirming removes the reminder and closes an edited form', async () => {
    const phone = await openStoredForm();
    await enterText('Title', 'Scan');
    await pressButton('Delete reminder');

    await pressButton('Delete');

    expect(await readReminders(phone)).toEqual([]);
    expect(screen.queryByLabelText('Title')).toBeNull();
  });
});

describe('adding to the calendar', () => {
  test('shares a neutral title by default', async () => {
    const phone = await openStoredForm();

    await pressButton(/Add to calendar/);

    expect(phone.fileSharer.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mimeType: 'text/calendar' }),
      'Ebba reminder',
    );
    expect(readSharedFile(phone)).not.toContain('Coil');
  });

  test('shares the title when details are switched on', async () => {
    const phone = await openStoredForm({}, { showsNotificationDetails: true });

    await pressButton(/Add to calendar/);

    expect(readSharedFile(phone)).toContain('SUMMARY:Coil check');
  });

  test('is unavailable while the form has unsaved changes', async () => {
    await openStoredForm();

    await pickValue('Time', '10:00');

    expect(screen.queryByRole('button', { name: /Add to calendar/ })).toBeNull();
  });

  test('shows a failure', async () => {
    const phone = await openStoredForm();
    phone.fileSharer.shareFile.mockRejectedValue(new Error('no Activity'));

    await pressButton(/Add to calendar/);

    expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
  });
});
