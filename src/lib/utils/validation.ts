import { Filter } from 'bad-words';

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
