import {
  extractSignInCode,
  findEmailError,
  findNewPasswordError,
  normalizeEmail,
} from '../credentials';

test.each([
  ' Mara@Example.com ',
  'mara@example.com\n',
  '\u202Amara@example.com\u202C',
  'ｍａｒａ＠example．com',
])('%j is the address mara@example.com', (text) => {
  expect(normalizeEmail(text)).toBe('mara@example.com');
});

test.each(['', 'mara', 'mara@', 'mara@example', 'mara@example,com', '@example.com'])(
  '%j is an unfinished address',
  (text) => {
    expect(findEmailError(text)).toBe('Enter an e-mail address like name@example.com.');
  },
);

test.each(['mara+clubs@mail.example.co.uk', 'Mara <mara@example.com>', 'mära@münchen.de'])(
  '%j is left to the server',
  (text) => {
    expect(findEmailError(text)).toBeUndefined();
  },
);

test.each([
  ['1234567', 'Use at least 8 characters.'],
  ['🪩'.repeat(4), 'Use at least 8 characters.'],
  ['12345678', undefined],
  ['ü'.repeat(36), undefined],
  ['ü'.repeat(37), 'That password is too long. Try a shorter one.'],
])('the new password %j has the error %j', (password, expected) => {
  expect(findNewPasswordError(password)).toBe(expected);
});

test.each([
  '482913',
  ' 482 913 ',
  '482-913',
  '４８２９１３',
  'Your code is 482913, for 15 minutes',
])('%j holds the code 482913', (text) => {
  expect(extractSignInCode(text, '')).toBe('482913');
});

test('a whole code that is pasted after typed digits replaces them', () => {
  expect(extractSignInCode('48482913', '48')).toBe('482913');
});

test('a typed digit is appended', () => {
  expect(extractSignInCode('482', '48')).toBe('482');
});
