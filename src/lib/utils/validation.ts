import { Filter } from 'bad-words';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n';

import blockedWords from '../../../server/internal/usertext/blocked_words.json';
import { countCharacters } from './text';

const languageFilter = new Filter({ emptyList: true });
languageFilter.addWords(...blockedWords);

export interface TextRule {
  /** 1 or more makes the text required. */
  minLength?: number;
  maxLength: number;
  checksLanguage?: boolean;
}

/** Returns the message for the first part of `rule` that `text` breaks. */
export function findTextError(text: string, rule: TextRule): string | undefined {
  const { minLength = 0, maxLength, checksLanguage = false } = rule;
  const length = countCharacters(text.trim());
  if (length < minLength) {
    return length === 0
      ? i18n.t('validation.required')
      : i18n.t('validation.tooShort', { count: minLength });
  }
  if (countCharacters(text) > maxLength) {
    return i18n.t('validation.tooLong', { count: maxLength });
  }
  return checksLanguage && languageFilter.isProfane(text)
    ? i18n.t('validation.language')
    : undefined;
}

/** Shows each field message of a refused request beside the form's field of the same name. */
export function applyFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const fields = error instanceof ApiError ? error.fields : {};
  Object.entries(fields)
    .filter(([name]) => name in form.getValues())
    .forEach(([name, message]) => form.setError(name as Path<Values>, { message }));
}
