import { screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { TERMS_VERSION } from '@/domain/legal';
import { advanceTime, pressButton, pressControl } from '@test/app';
import { enterCredentials, NEW_USER, renderWelcome, submitCode, submitSignUp } from '@test/auth';
import { ACCESS_CODE, listRequests, RouteError, USER } from '@test/phone';

async function renderSignUp() {
  const phone = await renderWelcome();
  await submitCode();
  return phone;
}

test('opens onboarding after sign-up', async () => {
  await renderSignUp();

  await submitSignUp();

  expect(screen.getByText('What should Ebba call you?')).toBeOnTheScreen();
});

test('sends the normalised email, the exact password and the terms version', async () => {
  const phone = await renderSignUp();

  await submitSignUp({ email: 'Livia@Example.org ', password: ' Three quiet words ' });

  expect(listRequests(phone, 'POST /auth/signup')[0].body).toEqual({
    email: 'livia@example.org',
    password: ' Three quiet words ',
    code: ACCESS_CODE,
    country: 'DE',
    reservation_id: listRequests(phone, 'POST /codes/check')[0].body.reservation_id,
    terms_version: TERMS_VERSION,
  });
});

test.each([/^I accept the terms/, /^I understand/])(
  'sends nothing with only %s ticked',
  async (label) => {
    const phone = await renderSignUp();
    await enterCredentials(NEW_USER);
    await pressControl('checkbox', label);

    await pressButton('Create account');

    expect(screen.getByText('Tick this box to create your account.')).toBeOnTheScreen();
    expect(listRequests(phone, 'POST /auth/signup')).toEqual([]);
  },
);

test.each([
  ['Terms of use', 'Who Ebba is for'],
  ['Privacy notice', 'What stays on your phone'],
  ['Not medical advice', 'The prediction is an estimate'],
])('opens "%s"', async (link, expectedHeading) => {
  await renderSignUp();

  await pressButton(link);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('reveals the password on request', async () => {
  await renderSignUp();

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('refuses an existing address in another case', async () => {
  await renderSignUp();

  await submitSignUp({ ...NEW_USER, email: ` ${USER.email.toUpperCase()}` });

  expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
});

test.each([
  [
    /too easy to guess/,
    new RouteError(400, 'validation_error', { password: ['password_too_common'] }),
  ],
  [/Enter an address like/, new RouteError(400, 'validation_error', { email: ['invalid'] })],
  [/Code not recognised/, new RouteError(403, 'code_not_recognised')],
  [/Too many attempts/, new RouteError(429, 'throttled')],
  [/server has a problem/, new RouteError(503, 'service_unavailable')],
])('explains a refusal with %s', async (expectedMessage, refusal) => {
  const phone = await renderSignUp();
  phone.apiTransport.routes['POST /auth/signup'] = () => {
    throw refusal;
  };

  await submitSignUp();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each(['timeout', 'refuse'])(
  'retries with the typed values after the API mode %s',
  async (mode) => {
    const phone = await renderSignUp();
    phone.apiTransport.mode = mode;
    await submitSignUp();
    await advanceTime(REQUEST_TIMEOUT_MS);

    phone.apiTransport.mode = 'normal';
    await pressButton('Try again');

    expect(phone.apiTransport.users.at(-1)).toMatchObject({
      password: NEW_USER.password,
      records: { email: NEW_USER.email },
    });
  },
);

test('uses a new reservation id after a completed sign-up', async () => {
  const phone = await renderSignUp();
  await submitSignUp();
  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await submitCode();

  const [firstRequest, secondRequest] = listRequests(phone, 'POST /codes/check');
  expect(secondRequest.body.reservation_id).not.toBe(firstRequest.body.reservation_id);
});

test('passes the typed email to sign-in', async () => {
  await renderSignUp();
  await enterCredentials(NEW_USER);

  await pressButton('I already have an account');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(NEW_USER.email);
});

test('asks before discarding typed values', async () => {
  await renderSignUp();
  await enterCredentials(NEW_USER);

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
