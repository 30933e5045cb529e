import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '@test/app';
import { getServerRecords, refuseRoute } from '@test/fakeServer';

const TEXT_LABEL = 'What would you like to tell us? (optional)';

async function openForm() {
  const phone = await renderApp();
  await openTab('Profile');
  await pressButton(/^Feedback/);
  return phone;
}

async function fillForm(text = 'Calm and clear') {
  const phone = await openForm();
  await pressControl('radio', '4 stars');
  await enterText(TEXT_LABEL, text);
  await pressControl('checkbox', /^I agree/);
  return phone;
}

async function openRefusedFeedback() {
  const phone = await fillForm();
  const restoreRoute = refuseRoute(phone, 'POST /feedback', 400);
  await pressButton('Send feedback');
  restoreRoute();
  await pressButton('Try again or discard');
  return phone;
}

test('sends the rating and the trimmed text', async () => {
  const phone = await fillForm('  Calm\r\nand clear ');

  await pressButton('Send feedback');

  expect(getServerRecords(phone).feedback).toMatchObject([{ rating: 4, text: 'Calm\nand clear' }]);
  expect(screen.getByText('Your feedback has been sent.')).toBeOnTheScreen();
});

test('asks for a rating', async () => {
  await openForm();

  await pressButton('Send feedback');

  expect(screen.getByText('Choose one to five stars.')).toBeOnTheScreen();
});

test('sends nothing without the consent', async () => {
  const phone = await openForm();
  await pressControl('radio', '5 stars');

  await pressButton('Send feedback');

  expect(screen.getByText('Tick the box to send your feedback.')).toBeOnTheScreen();
  expect(getServerRecords(phone)).toMatchObject({ consents: [], feedback: [] });
});

test('accepts 1000 code points', async () => {
  const text = '\u{1F338}'.repeat(1000);
  const phone = await fillForm(text);

  await pressButton('Send feedback');

  expect(getServerRecords(phone).feedback).toMatchObject([{ text }]);
});

test('refuses 1001 code points and keeps the text', async () => {
  const text = `${'a'.repeat(1000)}\u{1F338}`;
  await fillForm(text);

  await pressButton('Send feedback');

  expect(screen.getByText('Use at most 1000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(text);
});

test('sends one feedback after a double tap', async () => {
  const phone = await fillForm();
  const sendButton = screen.getByRole('button', { name: 'Send feedback' });

  await act(async () => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });
  await flushUpdates();

  expect(getServerRecords(phone).feedback).toHaveLength(1);
});

test('keeps the text when it cannot be stored', async () => {
  const phone = await fillForm();
  jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

  await pressButton('Send feedback');

  expect(screen.getByText(/could not save this on your phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Calm and clear');
});

test('asks before typed text is lost', async () => {
  await fillForm();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('offline', () => {
  async function sendOffline() {
    const phone = await fillForm();
    await setOnline(phone, false);
    await pressButton('Send feedback');
    return phone;
  }

  test('is sent when the connection returns', async () => {
    const phone = await sendOffline();
    expect(screen.getByText(/^Your feedback is saved/)).toBeOnTheScreen();

    await setOnline(phone, true);

    expect(screen.getByText('Your feedback has been sent.')).toBeOnTheScreen();
  });

  test('is shown as waiting in Profile after a restart', async () => {
    const phone = await sendOffline();

    await restartApp(phone);
    await openTab('Profile');

    expect(screen.getByText('1 item is waiting to be sent')).toBeOnTheScreen();
  });
});

describe('after a refusal', () => {
  test('is shown as failed in Profile', async () => {
    await openRefusedFeedback();

    await pressButton('Back');

    expect(screen.getByText('1 item could not be sent')).toBeOnTheScreen();
  });

  test('can be sent again', async () => {
    const phone = await openRefusedFeedback();

    await pressButton('Try again');

    expect(getServerRecords(phone).feedback).toHaveLength(1);
  });

  test('can be discarded', async () => {
    const phone = await openRefusedFeedback();

    await pressButton('Discard');
    await pressButton('Yes, discard');

    expect(screen.queryByText('Calm and clear')).toBeNull();
    expect(getServerRecords(phone).feedback).toEqual([]);
  });
});
