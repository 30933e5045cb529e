import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  pressElement,
  renderApp,
  restartApp,
  resumeApp,
  setOnline,
} from '@test/app';
import { createProfile } from '@test/factories';
import { getServerRecords, joinStudyOnServer, refuseRoute } from '@test/fakeServer';
import { createPhone } from '@test/phone';
import { PLACEMENT, STUDY_CANDIDATE } from '@test/uploadQueue';

const SHEET_TITLE = 'Join the study?';
const SWITCH_LABEL = 'Take part in the study';
const INVITED_USER = { ...STUDY_CANDIDATE, data: { dismissedPrompts: [] } };

async function findInvitation() {
  await advanceTime(1000);
  return screen.queryByText(SHEET_TITLE);
}

async function renderInvitation() {
  const phone = await renderApp(INVITED_USER);
  await findInvitation();
  return phone;
}

async function agreeAndJoin() {
  await pressControl('checkbox', /used for the study/);
  await pressButton('Join');
}

async function renderParticipantProfile(placementDate: string = PLACEMENT.placementDate) {
  const phone = await createPhone(STUDY_CANDIDATE);
  joinStudyOnServer(phone, placementDate);
  await launchApp(phone);
  await openTab('Profile');
  return phone;
}

/** The native switch names its state `value` on iOS and `on` on Android. */
function isSwitchOn() {
  const { props } = screen.getByLabelText(SWITCH_LABEL);
  return props.value ?? props.on;
}

function pressStudyRow() {
  return pressElement(screen.getByText(SWITCH_LABEL));
}

describe('the invitation', () => {
  test.each([90, 270])('appears on day %i', async (dayNumber) => {
    await renderApp({ ...INVITED_USER, dayNumber, entryCount: 80 });

    expect(await findInvitation()).toBeOnTheScreen();
  });

  test.each([
    ['on day 89', { dayNumber: 89 }],
    ['on day 271', { dayNumber: 271 }],
    ['with 79 entries', { entryCount: 79 }],
    [
      'for another product',
      { data: { dismissedPrompts: [], profile: createProfile({ deviceType: 'other' }) } },
    ],
  ])('does not appear %s', async (_, options) => {
    await renderApp({ ...INVITED_USER, ...options });

    expect(await findInvitation()).toBeNull();
  });

  test('does not appear where the study is closed', async () => {
    const phone = await createPhone(INVITED_USER);
    getServerRecords(phone).country = 'IE';

    await launchApp(phone);

    expect(await findInvitation()).toBeNull();
  });

  test('waits until Home is focused', async () => {
    await renderApp(INVITED_USER);
    await openTab('Diary');
    expect(await findInvitation()).toBeNull();

    await openTab('Home');

    expect(await findInvitation()).toBeOnTheScreen();
  });

  test('waits until another sheet has closed', async () => {
    await renderApp({ ...INVITED_USER, entryCount: 95 });
    await pressButton('Add a note');
    expect(await findInvitation()).toBeNull();

    await pressButton('Close');

    expect(await findInvitation()).toBeOnTheScreen();
  });

  test('does not return after Decline and a restart', async () => {
    const phone = await renderInvitation();

    await pressButton('Decline');
    await restartApp(phone);

    expect(await findInvitation()).toBeNull();
  });

  test('tells the server nothing about Decline', async () => {
    const phone = await renderInvitation();
    const requestCount = phone.apiTransport.requests.length;

    await pressButton('Decline');

    expect(phone.apiTransport.requests).toHaveLength(requestCount);
  });

  test('closes after Decline although storage is full', async () => {
    const phone = await renderInvitation();
    jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

    await pressButton('Decline');

    expect(await findInvitation()).toBeNull();
  });

  test('does not join without the agreement', async () => {
    const phone = await renderInvitation();

    await pressButton('Join');

    expect(screen.getByText('Tick the box if you want to join.')).toBeOnTheScreen();
    expect(getServerRecords(phone).consents).toEqual([]);
  });

  test('stays open with an error when the join cannot be stored', async () => {
    const phone = await renderInvitation();
    jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

    await agreeAndJoin();

    expect(screen.getByText(/could not save this on your phone/)).toBeOnTheScreen();
  });
});

describe('the Profile switch', () => {
  test('lets someone who declined join later', async () => {
    await renderInvitation();
    await pressButton('Decline');
    await openTab('Profile');

    await pressStudyRow();
    await agreeAndJoin();

    expect(screen.getByText(/up to date. Ends on 27 September 2027/)).toBeOnTheScreen();
  });

  test('is disabled with the reason before day 90', async () => {
    await renderApp({ dayNumber: 34 });

    await openTab('Profile');

    expect(isSwitchOn()).toBe(false);
    expect(screen.getByText('You can join from day 90.')).toBeDisabled();
  });

  test('says that an offline withdrawal is waiting', async () => {
    const phone = await renderParticipantProfile();
    await setOnline(phone, false);

    await pressStudyRow();
    await pressButton('Withdraw');

    expect(screen.getByText(/Syncing has stopped/)).toBeOnTheScreen();
  });

  test('stays off after a withdrawal although the account cannot be refreshed', async () => {
    const phone = await renderParticipantProfile();
    refuseRoute(phone, 'GET /me', 503);

    await pressStudyRow();
    await pressButton('Withdraw');

    expect(isSwitchOn()).toBe(false);
    expect(screen.getByText('You have left the study.')).toBeOnTheScreen();
  });

  test.each([
    [270, '2027-09-27 23:00', /^Joined/],
    [271, '2027-09-28 00:30', /^Completed/],
  ])('shows the state of day %i', async (_, now, expectedCaption) => {
    const phone = await renderParticipantProfile();

    await resumeApp(phone, now);

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  test('shows a participation with another placement as paused', async () => {
    await renderParticipantProfile('2026-12-24');

    expect(isSwitchOn()).toBe(true);
    expect(screen.getByText(/^Paused/)).toBeOnTheScreen();
  });

  test('leads to a refused join', async () => {
    const phone = await renderInvitation();
    refuseRoute(phone, 'POST /study/join', 409);
    await agreeAndJoin();
    await openTab('Profile');

    await pressButton('See what was not sent');

    expect(screen.getByText('Not sent. The study may have closed.')).toBeOnTheScreen();
  });
});
