import { advanceTime, launchApp, pressButton, pressControl } from '@test/app';
import {
  getServerRecords,
  joinStudyOnServer,
  loseNextResponse,
  refuseRoute,
} from '@test/fakeServer';
import { createPhone, listRequests } from '@test/phone';
import { screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { openSession } from '@test/session';

let phone;

beforeEach(async () => {
  phone = await createPhone({ now: '2027-04-02 12:00', dayNumber: 92, entryCount: 85 });
});

async function openConsentSheet() {
  await launchApp(phone);
  await pressButton(/Ready to unlock/);
  await pressButton('Review and unlock');
  await pressControl('checkbox', /I agree/);
}

test('a repeated unlock sends its consent under the same id', async () => {
  await openConsentSheet();
  loseNextResponse(phone, 'POST /consents');
  await pressButton('Unlock');

  await pressButton('Unlock');

  const [first, second] = listRequests(phone, 'POST /consents');
  expect(second.body.id).toBe(first.body.id);
});

test('shows the failure of an unlock whose sheet the user tried to close', async () => {
  await openConsentSheet();
  phone.apiTransport.mode = 'timeout';
  await pressButton('Unlock');

  await pressButton('Close');
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText(/could not reach its server/)).toBeOnTheScreen();
});

test('an unlock can be repeated after storage rejected its request id', async () => {
  await openConsentSheet();
  const setMany = jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await pressButton('Unlock');
  expect(screen.getByText(/could not save this on your phone/)).toBeOnTheScreen();
  setMany.mockRestore();

  await pressButton('Unlock');

  expect(screen.getByText('Your likely profile')).toBeOnTheScreen();
});

test('warns that an unlock ends a participation with another placement', async () => {
  joinStudyOnServer(phone, '2026-12-01');

  await openConsentSheet();

  expect(screen.getByText(/deletes your study days/)).toBeOnTheScreen();
});

test('warns after day 270 that the whole forecast has passed', async () => {
  phone = await createPhone({ dayNumber: 271, entryCount: 85 });

  await openConsentSheet();

  expect(screen.getByText(/all of those days have already passed/)).toBeOnTheScreen();
});

test('sends a queued withdrawal before the new consent', async () => {
  const { uploadQueue } = await openSession(phone);
  await uploadQueue.withdrawConsent('prediction', 'test');
  const restoreRoute = refuseRoute(phone, 'POST /consents', 503);
  await openConsentSheet();
  restoreRoute();

  await pressButton('Unlock');

  expect(getServerRecords(phone).consents).toMatchObject([{ granted: false }, { granted: true }]);
});
