import { findGenres } from '../genreSearch';

test.each([
  ['tech', ['techno']],
  ['Techno Clubs', ['techno']],
  ['hip hop', ['hip_hop']],
  ['drum n bass', ['drum_and_bass']],
  ['rnb', ['rnb']],
  ['R&B', ['rnb']],
  ['te', []],
  ['Tresor', []],
])('%s names the genres %j', (text, expectedGenres) => {
  expect(findGenres(text)).toEqual(expectedGenres);
});
