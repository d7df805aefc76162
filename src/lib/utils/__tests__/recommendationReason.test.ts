import { describeRecommendation } from '../recommendationReason';

test('a liked genre takes precedence over the rating and the distance', () => {
  const reason = describeRecommendation(
    { matchingGenres: ['drum_and_bass'], averageRating: 5, distanceKm: 0.1 },
    'device',
  );

  expect(reason).toBe('Because you like Drum & Bass');
});

test.each([
  [4.5, 1, 'device', 'Top rated'],
  [4, 1, 'device', 'Highly rated'],
  [3.9, 2, 'device', 'Close by'],
  [null, 2, 'city', 'Near the centre'],
  [null, 2.1, 'device', 'In the area'],
] as const)(
  'an average of %s at %s km from the %s gives "%s"',
  (averageRating, distanceKm, origin, expected) => {
    expect(describeRecommendation({ matchingGenres: [], averageRating, distanceKm }, origin)).toBe(
      expected,
    );
  },
);
