import { screen } from '@testing-library/react-native';

import { pickValue, pressButton, pressControl, renderApp } from '@test/app';
import { createDiary, createProfile } from '@test/factories';
import { readStoredData } from '@test/phone';

async function renderPlacement(diary = {}) {
  const phone = await renderApp({
    data: { profile: createProfile({ placementDate: null }), diary },
  });
  await pressButton('My coil is in place');
  return phone;
}

test('starts the diary today by default', async () => {
  await renderPlacement();

  await pressButton('Save');

  expect(screen.getByText('Day 1 of 90')).toBeOnTheScreen();
});

test('stores an earlier date and a corrected device type', async () => {
  const phone = await renderPlacement();
  await pickValue('Placement date', '2027-03-08');
  await pressControl('radio', /^13.5 mg/);

  await pressButton('Save');

  expect((await readStoredData(phone)).profile).toEqual(
    createProfile({ placementDate: '2027-03-08', deviceType: 'supported_c' }),
  );
});

test('counts the entries of an earlier placement against the default date', async () => {
  await renderPlacement(createDiary({ '2027-01-05': 'spotting' }));

  expect(screen.getByText(/^1 entry falls before this date/)).toBeOnTheScreen();
});

test('shows a failed write', async () => {
  const phone = await renderPlacement();
  jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

  await pressButton('Save');

  expect(screen.getByText(/could not save this on your phone/)).toBeOnTheScreen();
});
