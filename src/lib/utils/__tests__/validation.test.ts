import { textRules } from '@/constants/textRules';

import { findTextError } from '../validation';

test.each([
  'DJ Hell played',
  'Oh my God what a night',
  'Sex-positive queer party',
  '最高の夜でした',
  '🎉🕺',
  '',
])('ordinary nightlife talk passes: "%s"', (text) => {
  expect(findTextError(text, textRules.ratingText)).toBeUndefined();
});

test.each(['What a SHITHOLE.', 'So eine Scheiße'])('swearing is refused: "%s"', (text) => {
  expect(findTextError(text, textRules.ratingText)).toMatch(/Keep it friendly/);
});

test('an emoji counts as one character', () => {
  expect(findTextError('🎉'.repeat(200), textRules.photoCaption)).toBeUndefined();
});

test('text over the limit names the limit', () => {
  expect(findTextError('a'.repeat(1001), textRules.ratingText)).toBe(
    'Use at most 1,000 characters.',
  );
});

test('spaces do not satisfy a required text', () => {
  expect(findTextError('   ', textRules.clubName)).toBe('This can’t be empty.');
});
