import { i18n } from '@/lib/i18n';

import { countCharacters } from './text';

export const SIGN_IN_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt's limit. */
const MAX_PASSWORD_BYTES = 72;
/** The zero-width and direction marks that pasted text carries. */
const INVISIBLE_MARKS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** NFKC converts the full-width characters of East Asian keyboards. */
export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_MARKS, '').trim().toLowerCase();
}

/** Catches an unfinished address without a request. The server decides what is valid. */
export function findEmailError(text: string): string | undefined {
  return /\S@[^\s@]+\.[^\s@]+$/.test(normalizeEmail(text))
    ? undefined
    : i18n.t('auth:email.invalid');
}

export function findNewPasswordError(password: string): string | undefined {
  if (countCharacters(password) < MIN_PASSWORD_LENGTH) {
    return i18n.t('validation.tooShort', { count: MIN_PASSWORD_LENGTH });
  }
  return new TextEncoder().encode(password).length > MAX_PASSWORD_BYTES
    ? i18n.t('auth:password.tooLong')
    : undefined;
}

/** Returns the digits of `text`. A whole code that is pasted after `previousCode` replaces it. */
export function extractSignInCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  const code = addedDigits.length >= SIGN_IN_CODE_LENGTH ? addedDigits : digits;
  return code.slice(0, SIGN_IN_CODE_LENGTH);
}
