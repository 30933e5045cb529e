import { act, fireEvent, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '@test/app';
import { renderWelcome, submitCode } from '@test/auth';
import { ACCESS_CODE, listRequests } from '@test/phone';

const NOT_RECOGNISED = 'Code not recognised – ask your healthcare professional.';

test("preselects the phone's region", async () => {
  await renderApp({ isSignedIn: false, languageTag: 'en-IE' });

  expect(screen.getByRole('button', { name: 'Country, Ireland' })).toBeOnTheScreen();
});

test("asks for the country when the phone's region is not supported", async () => {
  await renderApp({ isSignedIn: false, languageTag: 'en-US' });

  await submitCode();

  expect(screen.getByText('Choose your country.')).toBeOnTheScreen();
});

test('checks the code for the chosen country', async () => {
  const phone = await renderWelcome();
  await pressButton(/^Country,/);
  await pressControl('radio', 'Austria');

  await submitCode();

  expect(listRequests(phone, 'POST /codes/check')).toMatchObject([{ body: { country: 'AT' } }]);
});

test.each([' km4t7qw2 ', 'KM4T-7QW2', 'km4t 7qw2\n'])(
  'accepts the code typed as %j',
  async (code) => {
    await renderWelcome();

    await submitCode(code);

    expect(screen.getByText('Create your account')).toBeOnTheScreen();
  },
);

test('explains an incomplete code without a request', async () => {
  const phone = await renderWelcome();

  await submitCode('KM4T');

  expect(screen.getByText('Enter the 8 letters and digits of your code.')).toBeOnTheScreen();
  expect(listRequests(phone, 'POST /codes/check')).toEqual([]);
});

test.each(['invalid', 'expired'])('stays on Welcome when the code is %s', async (status) => {
  const phone = await renderWelcome();
  phone.apiTransport.routes['POST /codes/check'] = () => ({ status });

  await submitCode();

  expect(screen.getByText(NOT_RECOGNISED)).toBeOnTheScreen();
});

test('keeps the refusal visible when the field loses focus', async () => {
  await renderWelcome();
  await submitCode('ZZZZ0000');

  await act(async () => fireEvent(screen.getByLabelText('Access code'), 'blur'));

  expect(screen.getByText(NOT_RECOGNISED)).toBeOnTheScreen();
});

test('retries with the typed code after a timeout', async () => {
  const phone = await renderWelcome();
  phone.apiTransport.mode = 'timeout';
  await submitCode(ACCESS_CODE);
  await advanceTime(REQUEST_TIMEOUT_MS);

  phone.apiTransport.mode = 'normal';
  await pressButton('Try again');

  expect(screen.getByText('Create your account')).toBeOnTheScreen();
});

test('ignores the return key during a request', async () => {
  const phone = await renderWelcome();
  phone.apiTransport.mode = 'delay';
  await submitCode();

  await act(async () => fireEvent(screen.getByLabelText('Access code'), 'submitEditing'));
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(listRequests(phone, 'POST /codes/check')).toHaveLength(1);
});

test('stays on sign-in when a slow code check succeeds', async () => {
  const phone = await renderWelcome();
  phone.apiTransport.mode = 'delay';
  await submitCode();

  await pressButton('I already have an account');
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
});

test('reuses the reservation id after a restart', async () => {
  const phone = await renderWelcome();
  await submitCode();

  await restartApp(phone);
  await submitCode();

  const [firstRequest, secondRequest] = listRequests(phone, 'POST /codes/check');
  expect(secondRequest.body.reservation_id).toBe(firstRequest.body.reservation_id);
});

test('opens the warning signs offline', async () => {
  const phone = await renderWelcome();
  await setOnline(phone, false);

  await pressButton('When to get medical help');

  expect(screen.getByText(/more than one pad or tampon an hour/)).toBeOnTheScreen();
});
