import { pressButton, pressElement, renderApp } from '@test/app';
import { readStoredData } from '@test/phone';
import { screen, within } from '@testing-library/react-native';

import { listAllEntries } from '@/domain/diary';

async function openMissedWeek() {
  const phone = await renderApp({ dayNumber: 8 });
  await pressButton(/7 days not recorded/);
  return phone;
}

function selectLevel(rowLabel, name) {
  return pressElement(within(screen.getByLabelText(rowLabel)).getByRole('radio', { name }));
}

async function readEntries(phone) {
  return listAllEntries((await readStoredData(phone)).diary);
}

test('one tap saves one day', async () => {
  const phone = await openMissedWeek();

  await selectLevel('Monday 8 March', 'Bleeding');

  expect(await readEntries(phone)).toMatchObject([{ date: '2027-03-08', level: 'bleeding' }]);
});

test('a second tap clears the day', async () => {
  const phone = await openMissedWeek();

  await selectLevel('Monday 8 March', 'Bleeding');
  await selectLevel('Monday 8 March', 'Bleeding');

  expect(await readEntries(phone)).toEqual([]);
});

test('one tap fills a whole run', async () => {
  const phone = await openMissedWeek();

  await selectLevel('Same for all 7 days', 'None');

  expect((await readEntries(phone)).map(({ level }) => level)).toEqual(Array(7).fill('none'));
});

test('undo restores the days as they were before the run was filled', async () => {
  const phone = await openMissedWeek();
  await selectLevel('Monday 8 March', 'Bleeding');
  await selectLevel('Same for all 7 days', 'None');

  await pressButton('Undo');

  expect(await readEntries(phone)).toMatchObject([{ date: '2027-03-08', level: 'bleeding' }]);
});

test('shows a failed save', async () => {
  const phone = await openMissedWeek();
  jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('disk full'));

  await selectLevel('Monday 8 March', 'Bleeding');

  expect(screen.getByText(/could not save this on your phone/)).toBeOnTheScreen();
});
