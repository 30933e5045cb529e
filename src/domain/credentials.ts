import { countCodePoints } from './text';

export const PASSWORD_MIN_LENGTH = 10;
export const PASSWORD_MAX_LENGTH = 256;
const EMAIL_MAX_LENGTH = 254;

const ACCESS_CODE_PATTERN = /^[A-Z0-9]{8}$/;
/** Detects typing errors only. The server applies the full syntax rules. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
/** Soft hyphen, zero-width and text direction characters, which copied text can contain. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
/** Whitespace, hyphens and the dashes that keyboards substitute for them. */
const CODE_SEPARATORS = /[\s\u2010-\u2015-]/g;

export function normalizeAccessCode(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(CODE_SEPARATORS, '').toUpperCase();
}

export function isValidAccessCodeFormat(text: string): boolean {
  return ACCESS_CODE_PATTERN.test(normalizeAccessCode(text));
}

export function normalizeEmail(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase();
}

export function findEmailError(text: string) {
  const email = normalizeEmail(text);
  if (email === '') {
    return 'emailRequired';
  }
  return email.length <= EMAIL_MAX_LENGTH && EMAIL_PATTERN.test(email) ? undefined : 'emailInvalid';
}

export function findPasswordError(password: string) {
  if (password === '') {
    return 'passwordRequired';
  }
  return countCodePoints(password) > PASSWORD_MAX_LENGTH ? 'passwordTooLong' : undefined;
}

export function findNewPasswordError(password: string) {
  return countCodePoints(password) < PASSWORD_MIN_LENGTH
    ? 'passwordTooShort'
    : findPasswordError(password);
}
