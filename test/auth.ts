import { enterText, openTab, pressButton, pressControl, renderApp } from './app';
import { ACCESS_CODE } from './phone';

export const NEW_USER = { email: 'livia@example.org', password: 'three quiet words' };

/** Opens Welcome in English, with the country of `ACCESS_CODE` preselected. */
export function renderWelcome() {
  return renderApp({ isSignedIn: false, languageTag: 'en-DE' });
}

export async function submitCode(code = ACCESS_CODE) {
  await enterText('Access code', code);
  await pressButton('Continue');
}

export async function enterCredentials({ email, password }) {
  await enterText('Email', email);
  await enterText('Password', password);
}

export async function submitSignUp(credentials = NEW_USER) {
  await enterCredentials(credentials);
  await pressControl('checkbox', /^I accept the terms/);
  await pressControl('checkbox', /^I understand/);
  await pressButton('Create account');
}

export async function submitSignIn(credentials) {
  await enterCredentials(credentials);
  await pressButton('Sign in');
}

export async function signInFromWelcome(credentials) {
  await pressButton('I already have an account');
  await submitSignIn(credentials);
}

export async function signOutFromProfile() {
  await openTab('Profile');
  await pressButton(/^Sign out/);
  await pressButton('Yes, sign out');
}
