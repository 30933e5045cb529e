import fc from 'fast-check';

import {
  findEmailError,
  findNewPasswordError,
  isValidAccessCodeFormat,
  normalizeAccessCode,
} from './credentials';

test('normalizeAccessCode ignores case and separators at any position', () => {
  const separator = fc.constantFrom('', ' ', '-', '–', '\n', '\u00A0', '\u200B');
  const typedCharacters = [...'KM4T7QW2'].flatMap((character) => [
    separator,
    fc.constantFrom(character, character.toLowerCase()),
  ]);

  fc.assert(
    fc.property(fc.tuple(...typedCharacters, separator), (characters) => {
      expect(normalizeAccessCode(characters.join(''))).toBe('KM4T7QW2');
    }),
    { seed: 1 },
  );
});

test.each(['', 'KM4T7QW', 'KM4T7QW22', 'KM4T7QW!'])(
  'refuses the access code format of %j',
  (code) => {
    expect(isValidAccessCodeFormat(code)).toBe(false);
  },
);

test.each([' Livia@Example.org ', "o'neill+ebba@mail.example.co.uk", 'livia@müller.example'])(
  'accepts the email address %j',
  (email) => {
    expect(findEmailError(email)).toBeUndefined();
  },
);

test.each([
  'livia',
  'livia@example',
  'li via@example.org',
  'livia@example..org',
  'a@b@example.org',
])('refuses the email address %j', (email) => {
  expect(findEmailError(email)).toBe('emailInvalid');
});

test('refuses an email address of more than 254 characters', () => {
  expect(findEmailError(`${'a'.repeat(243)}@example.org`)).toBe('emailInvalid');
});

test.each([
  [9, 'passwordTooShort'],
  [10, undefined],
  [256, undefined],
  [257, 'passwordTooLong'],
])('a new password of %i code points has the error %s', (length, expectedError) => {
  expect(findNewPasswordError('🌸'.repeat(length))).toBe(expectedError);
});
