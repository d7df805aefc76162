import type { Badge, BadgeId } from '@/lib/api/schema';

import { dropUnknownBadges, listLockedBadges, selectFeaturedBadges } from '../badges';

function buildBadge(id: BadgeId, progress: number, target: number): Badge {
  return { id, progress, target, isEarned: progress === target };
}

const firstVerdict = buildBadge('first_verdict', 1, 1);
const critic = buildBadge('critic', 10, 10);
const authority = buildBadge('authority', 21, 50);
const collector = buildBadge('collector', 9, 10);

test('the locked badge closest to its target comes first', () => {
  expect(listLockedBadges([critic, authority, collector])).toEqual([collector, authority]);
});

test('among unstarted badges the lowest target comes first', () => {
  const [paparazzo, snapshot] = [buildBadge('paparazzo', 0, 15), buildBadge('snapshot', 0, 1)];

  expect(listLockedBadges([paparazzo, snapshot])).toEqual([snapshot, paparazzo]);
});

test('the featured badges end with the next one to earn', () => {
  expect(selectFeaturedBadges([firstVerdict, critic, authority, collector], 2)).toEqual([
    critic,
    collector,
  ]);
});

test('with every badge earned, the featured ones have the highest targets', () => {
  expect(selectFeaturedBadges([firstVerdict, critic], 1)).toEqual([critic]);
});

test('a badge from a newer server is left out', () => {
  const badges = [critic, buildBadge('night_owl' as BadgeId, 1, 1)];
  const activity = { ratingCount: 0, photoCount: 0, cityCount: 0, genreMix: [], clubs: [], badges };

  expect(dropUnknownBadges(activity).badges).toEqual([critic]);
});
