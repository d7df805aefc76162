import { matchesSearchText } from '../searchText';

test.each([
  ['bens', "Ben's Club"],
  ["ben's", "Ben's Club"],
  ['ben’s', "Ben's Club"],
  ['hi ibiza', 'Hï Ibiza'],
  ['weisser', 'Weißer Hase'],
  ['東京', 'クラブ東京'],
])('"%s" matches %s', (searchText, name) => {
  expect(matchesSearchText(name, searchText)).toBe(true);
});

test.each(['%', '_', '\\', '.*', '🎉'])('"%s" is not a wildcard', (searchText) => {
  expect(matchesSearchText('Tresor', searchText)).toBe(false);
});
