import { getInitials } from '../text';

test.each([
  ['Mara K.', 'MK'],
  ['Priya 💃', 'P'],
  ['Ben’s Club', 'BC'],
  ['://about blank', 'AB'],
  ['東京', '東'],
  ['💃💃', '💃'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
