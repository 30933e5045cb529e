import { enterText, openTab, pressButton, pressControl, renderApp, resumeApp } from '@test/app';
import { createEntry } from '@test/factories';
import { readStoredData } from '@test/phone';
import { screen } from '@testing-library/react-native';

import { findEntry, upsertEntries } from '@/domain/diary';

const DATE = '2027-03-08';
const NOTE_LABEL = 'Note (optional)';
const WITH_ENTRY = { data: { diary: upsertEntries({}, [createEntry(DATE, 'bleeding', 'tired')]) } };

async function openEntry(options?) {
  const phone = await renderApp(options);
  await openTab('Diary');
  await pressButton(/^Monday 8 March 2027/);
  return phone;
}

async function saveEntry(note) {
  await pressControl('radio', 'Spotting');
  await enterText(NOTE_LABEL, note);
  await pressButton('Save');
}

async function readEntry(phone) {
  return findEntry((await readStoredData(phone)).diary, DATE);
}

test('saves the level and the trimmed note', async () => {
  const phone = await openEntry();

  await saveEntry(' line 1\r\nline 2 ');

  expect(await readEntry(phone)).toMatchObject({ level: 'spotting', note: 'line 1\nline 2' });
});

test('asks for a level', async () => {
  await openEntry();

  await pressButton('Save');

  expect(screen.getByText('Choose none, spotting or bleeding.')).toBeOnTheScreen();
});

test('accepts a note of 200 code points', async () => {
  const note = `${'a'.repeat(199)}\u{1F338}`;
  const phone = await openEntry();

  await saveEntry(note);

  expect((await readEntry(phone)).note).toBe(note);
});

test('refuses a note of 201 code points without truncating it', async () => {
  const note = `${'a'.repeat(200)}\u{1F338}`;
  await openEntry();

  await saveEntry(note);

  expect(screen.getByText('Use at most 200 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(note);
});

test('keeps the typed note when storage fails', async () => {
  const phone = await openEntry();
  jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('disk full'));

  await saveEntry('cramps');

  expect(screen.getByText(/could not save this on your phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('cramps');
});

test('keeps the typed note when the user declines to discard it', async () => {
  await openEntry();
  await enterText(NOTE_LABEL, 'cramps');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('cramps');
});

test('keeps the entry until the deletion is confirmed', async () => {
  const phone = await openEntry(WITH_ENTRY);

  await pressButton('Delete entry');

  expect(await readEntry(phone)).toMatchObject({ note: 'tired' });
});

test('a deleted day is not recorded', async () => {
  await openEntry(WITH_ENTRY);

  await pressButton('Delete entry');
  await pressButton('Delete entry');

  expect(
    screen.getByRole('button', { name: 'Monday 8 March 2027, not recorded' }),
  ).toBeOnTheScreen();
});

test('links to the warning signs', async () => {
  await openEntry();

  await pressButton('When to get medical help');

  expect(screen.getByRole('heading', { name: 'Call emergency services' })).toBeOnTheScreen();
});

describe('an entry that a zone change has dated after today', () => {
  const options = { ...WITH_ENTRY, now: '2027-03-07 19:00' };

  test('cannot be saved', async () => {
    await openEntry(options);

    expect(screen.getByText(/made in another time zone/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('is editable again on its date', async () => {
    const phone = await openEntry(options);
    await resumeApp(phone, `${DATE} 07:00`);

    await saveEntry('better');

    expect(await readEntry(phone)).toMatchObject({ level: 'spotting', note: 'better' });
  });
});

describe('an entry from before the placement date', () => {
  beforeEach(() => openEntry({ ...WITH_ENTRY, dayNumber: 1 }));

  test('stays readable', () => {
    expect(screen.getByText('tired')).toBeOnTheScreen();
  });

  test('cannot be saved', () => {
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});
