import {
  advanceTime,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  pressElement,
  renderApp,
  restartApp,
  setOnline,
} from '@test/app';
import { createDiary, createPrediction, createProfile } from '@test/factories';
import { getServerRecords } from '@test/fakeServer';
import { listRequests, readStoredData } from '@test/phone';
import { act, screen, within } from '@testing-library/react-native';

const ELIGIBLE = { now: '2027-04-02 12:00', dayNumber: 92, entryCount: 85 };

async function openPrediction(options = ELIGIBLE) {
  const phone = await renderApp(options);
  await pressButton(/days logged/);
  return phone;
}

async function unlockPrediction() {
  await pressButton('Review and unlock');
  await pressControl('checkbox', /I agree/);
  await pressButton('Unlock');
}

/** Makes the server report `status`. Returns the function that lets the prediction become ready. */
function overrideStatus({ apiTransport: { routes } }, status) {
  const handler = routes['GET /predictions/current'];
  routes['GET /predictions/current'] = (request) => ({ ...handler(request), status, result: null });
  return () => (routes['GET /predictions/current'] = handler);
}

describe('locked', () => {
  test('shows the progress towards day 90', async () => {
    await openPrediction({ dayNumber: 60, entryCount: 54 });

    expect(screen.getByText('60/90')).toBeOnTheScreen();
  });

  test('says how many entries are missing', async () => {
    await openPrediction({ dayNumber: 95, entryCount: 79 });

    expect(screen.getByText('1 more is needed within days 1–90.')).toBeOnTheScreen();
  });

  test('becomes eligible when a missed day is filled in as the 80th entry', async () => {
    await openPrediction({ ...ELIGIBLE, entryCount: 79 });
    await pressButton('Fill in missed days');

    await pressElement(within(screen.getByLabelText('Sunday 21 March')).getByText('None'));
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Review and unlock' })).toBeOnTheScreen();
  });

  test('is locked again after the 80th entry is deleted', async () => {
    await renderApp({ now: '2027-03-31 12:00', dayNumber: 90, entryCount: 80 });
    await openTab('Diary');
    await pressButton(/^Sunday 21 March 2027/);

    await pressButton('Delete entry');
    await pressButton('Delete entry');

    expect(screen.getByRole('button', { name: /^1 more entry needed/ })).toBeOnTheScreen();
  });

  test('says that another product is not covered', async () => {
    await openPrediction({
      ...ELIGIBLE,
      data: { profile: createProfile({ deviceType: 'other' }) },
    });

    expect(screen.getByText(/covers three products only/)).toBeOnTheScreen();
  });
});

describe('unlocking', () => {
  test('needs the consent', async () => {
    await openPrediction();

    await pressButton('Review and unlock');

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
  });

  test('shows six forecast windows', async () => {
    await openPrediction();

    await unlockPrediction();

    expect(screen.getAllByText(/^about \d days, likely/)).toHaveLength(6);
  });

  test('uploads only date and level of days 1 to 90', async () => {
    const phone = await openPrediction({ ...ELIGIBLE, entryCount: 92 });

    await unlockPrediction();

    const [{ body }] = listRequests(phone, 'POST /diary/bulk');
    expect(body.entries.map(Object.keys)).toEqual(Array(90).fill(['date', 'level']));
  });

  test('offline, queues nothing', async () => {
    const phone = await openPrediction();
    await setOnline(phone, false);
    await unlockPrediction();

    await setOnline(phone, true);
    await advanceTime(60_000);

    expect(listRequests(phone, 'POST /consents')).toEqual([]);
  });

  test('explains an unreachable server', async () => {
    const phone = await openPrediction();
    phone.apiTransport.mode = 'unreachable';

    await unlockPrediction();

    expect(screen.getByText(/could not reach its server/)).toBeOnTheScreen();
  });
});

describe('a pending request', () => {
  test('is polled every 2 seconds', async () => {
    const phone = await openPrediction();
    const completePrediction = overrideStatus(phone, 'pending');
    await unlockPrediction();

    completePrediction();
    await advanceTime(2100);

    expect(screen.getByText('Settling down')).toBeOnTheScreen();
  });

  test('is polled at once when the socket announces a status', async () => {
    const phone = await openPrediction();
    const openSocket = jest.spyOn(phone.apiTransport, 'openSocket');
    const completePrediction = overrideStatus(phone, 'pending');
    await unlockPrediction();
    await flushUpdates();

    completePrediction();
    await act(async () => openSocket.mock.calls[0][0].onMessage());
    await flushUpdates();

    expect(screen.getByText('Settling down')).toBeOnTheScreen();
  });

  test('delivers its result after a restart', async () => {
    const phone = await openPrediction();
    const completePrediction = overrideStatus(phone, 'pending');
    await unlockPrediction();

    completePrediction();
    await restartApp(phone);

    expect((await readStoredData(phone)).prediction.bleedingProfile).toBe('P2_decreasing');
  });

  test('ends as failed when the server stops answering', async () => {
    const phone = await openPrediction();
    overrideStatus(phone, 'pending');
    await unlockPrediction();

    phone.apiTransport.mode = 'unreachable';
    await advanceTime(10_000);

    expect(screen.getByText('Your diary is safe. Please try again.')).toBeOnTheScreen();
  });
});

describe('a failed request', () => {
  test('succeeds on a retry', async () => {
    const phone = await openPrediction();
    const completePrediction = overrideStatus(phone, 'failed');
    await unlockPrediction();

    completePrediction();
    await pressButton('Try again');

    expect(screen.getByText('Settling down')).toBeOnTheScreen();
  });

  test('asks for the consent again if it no longer stands', async () => {
    const phone = await openPrediction();
    overrideStatus(phone, 'failed');
    await unlockPrediction();

    getServerRecords(phone).consents = [];
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Review and unlock' })).toBeOnTheScreen();
  });
});

describe('a stored prediction', () => {
  test('opens offline', async () => {
    const phone = await renderApp({ ...ELIGIBLE, data: { prediction: createPrediction() } });
    await setOnline(phone, false);
    await restartApp(phone);

    await pressButton(/Your prediction is ready/);

    expect(screen.getByText('Settling down')).toBeOnTheScreen();
  });

  test('can be unlocked again after a change of the device type', async () => {
    await openPrediction({
      ...ELIGIBLE,
      data: { prediction: createPrediction({ deviceType: 'supported_c' }) },
    });

    expect(screen.getByRole('button', { name: 'Review and unlock' })).toBeOnTheScreen();
  });

  test('links to the warning signs', async () => {
    await openPrediction({ ...ELIGIBLE, data: { prediction: createPrediction() } });

    await pressButton(/^When to get medical help/);

    expect(screen.getByRole('heading', { name: 'Call emergency services' })).toBeOnTheScreen();
  });

  test('words the windows that have passed in the past', async () => {
    await openPrediction({
      now: '2027-05-31 12:00',
      dayNumber: 151,
      data: { prediction: createPrediction() },
    });

    expect(screen.getAllByText(/^the prediction was/)).toHaveLength(2);
  });

  test('opens with the advice to have rising bleeding checked', async () => {
    const diary = createDiary(
      Object.fromEntries([11, 12, 13, 14, 15].map((day) => [`2027-03-${day}`, 'bleeding'])),
    );

    await openPrediction({ ...ELIGIBLE, data: { diary, prediction: createPrediction() } });

    expect(screen.getByText('Please have your bleeding checked')).toBeOnTheScreen();
  });
});
