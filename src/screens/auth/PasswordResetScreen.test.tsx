import { screen } from '@testing-library/react-native';

import { enterText, pressButton, setOnline } from '@test/app';
import { renderWelcome } from '@test/auth';
import { listRequests } from '@test/phone';

async function renderPasswordReset(signInEmail) {
  const phone = await renderWelcome();
  await pressButton('I already have an account');
  await enterText('Email', signInEmail);
  await pressButton('Forgot password?');
  return phone;
}

test('requests a link for the normalised email from sign-in', async () => {
  const phone = await renderPasswordReset(' LIVIA@example.ORG');

  await pressButton('Send link');

  expect(listRequests(phone, 'POST /auth/reset')).toMatchObject([
    { body: { email: 'livia@example.org' } },
  ]);
});

test('confirms the request without stating that the account exists', async () => {
  await renderPasswordReset('livia@example.org');

  await pressButton('Send link');

  expect(screen.getByText(/^If livia@example.org has an Ebba account/)).toBeOnTheScreen();
});

test('returns to the address for a correction', async () => {
  await renderPasswordReset('livia@example.org');
  await pressButton('Send link');

  await pressButton('Send again or change address');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('livia@example.org');
});

test('keeps the address when the server is unreachable', async () => {
  const phone = await renderPasswordReset('livia@example.org');
  await setOnline(phone, false);

  await pressButton('Send link');

  expect(screen.getByText(/could not reach its server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('livia@example.org');
});
