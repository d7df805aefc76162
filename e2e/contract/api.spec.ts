import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import type { Api } from '@/lib/api';

import { createEmail } from '../support/accounts';
import { findEmptyArea } from '../support/clubs';
import { backendFactories, type Backend } from './backends';

// The screen tests rely on the fake API. Each test here runs on it and on the real server.

const file = new Blob([readFileSync('dev/seed/photos/club-01.jpg')], { type: 'image/jpeg' });
const nextYear = new Date().getFullYear() + 1;
const party = {
  kind: 'party',
  title: 'Night Shift',
  startsAt: `${nextYear}-01-10T23:00`,
  endsAt: `${nextYear}-01-11T06:00`,
} as const;

for (const [backendName, createBackend] of Object.entries(backendFactories)) {
  test.describe(backendName, () => {
    let backend: Backend;
    let guest: Api, member: Api, moderator: Api;

    test.beforeEach(async () => {
      backend = createBackend();
      guest = backend.createGuest();
      [member, moderator] = await Promise.all([backend.createMember(), backend.createModerator()]);
    });

    async function submitClub() {
      return member.clubs.createClub({
        name: 'Polar Night',
        address: '',
        genres: ['techno'],
        ...(await findEmptyArea()),
      });
    }

    async function createClub() {
      const club = await submitClub();
      await moderator.moderation.approveClub(club.id);
      return club;
    }

    test('a mailed code creates an account that needs a name', async () => {
      const email = createEmail();
      await guest.auth.requestSignInMail(email);

      const { user } = await guest.auth.verifySignIn({
        email,
        code: await backend.readCode(email),
      });

      expect(user).toMatchObject({ email, needsDisplayName: true, points: 0, level: 'newcomer' });
    });

    test('a wrong password is not a rejected session', async () => {
      const attempt = guest.auth.signInWithPassword({
        email: createEmail(),
        password: 'wrong-password',
      });

      await expect(attempt).rejects.toMatchObject({ code: 'wrong_credentials' });
    });

    test('signing out invalidates the token', async () => {
      await member.auth.signOut();

      await expect(member.users.getUser()).rejects.toMatchObject({ code: 'unauthenticated' });
    });

    test('a rejected club is not found by a guest', async () => {
      const { id } = await submitClub();
      await moderator.moderation.rejectClub(id, 'Not a club.');

      await expect(guest.clubs.getClub(id)).rejects.toMatchObject({ code: 'not_found' });
    });

    test('a second decision is a conflict', async () => {
      const { id } = await createClub();

      await expect(moderator.moderation.approveClub(id)).rejects.toMatchObject({
        code: 'conflict',
      });
    });

    test('a genre filter keeps a club of that genre', async () => {
      const { id, lat, lng } = await createClub();

      expect(
        await guest.clubs.listNearbyClubs({ lat, lng, genres: ['latin', 'techno'] }),
      ).toMatchObject({ items: [{ id }] });
    });

    test('a genre filter leaves other genres out', async () => {
      const { lat, lng } = await createClub();

      expect(await guest.clubs.listNearbyClubs({ lat, lng, genres: ['latin', 'pop'] })).toEqual({
        items: [],
      });
    });

    test('editing a rating changes the average, not the count', async () => {
      const { id } = await createClub();
      await member.ratings.saveRating(id, { stars: 2 });

      await member.ratings.saveRating(id, { stars: 4 });

      expect(await member.clubs.getClub(id)).toMatchObject({
        averageRating: 4,
        ratingCount: 1,
        ownRating: { stars: 4 },
      });
    });

    test('deleting a rating removes its points', async () => {
      const { id } = await createClub();
      await member.ratings.saveRating(id, { stars: 4 });

      await member.ratings.deleteRating(id);

      expect(await member.users.getUser()).toMatchObject({ points: 0 });
    });

    test('a rating that replaces a removed one is removed too, and earns nothing', async () => {
      const { id } = await createClub();
      const { id: targetId } = await member.ratings.saveRating(id, { stars: 1 });
      const reporter = await backend.createMember();
      const report = await reporter.reports.createReport({
        targetType: 'rating',
        targetId,
        reason: 'Spam',
      });
      await moderator.moderation.upholdReport(report.id);

      await member.ratings.deleteRating(id);

      expect(await member.clubs.getClub(id)).toMatchObject({
        isOwnRatingRemoved: true,
        availablePoints: { rate: 0 },
      });
      expect(await member.ratings.saveRating(id, { stars: 2 })).toMatchObject({
        isRemoved: true,
        pointsAwarded: 0,
      });
    });

    test('no photo points are available after three photos', async () => {
      const { id: clubId } = await createClub();

      for (const caption of ['First', 'Second', 'Third']) {
        await member.photos.uploadPhoto({ clubId, caption, file });
      }

      expect((await member.clubs.getClub(clubId)).availablePoints).toEqual({ rate: 10, photo: 0 });
    });

    test('the profile has the submissions that await review', async () => {
      const { id: clubId } = await createClub();
      await member.claims.createClaim({ clubId, note: 'I run it.' });
      await submitClub();

      const user = await member.users.getUser();
      // Takes both out of the moderation queue, which parallel tests share.
      await member.users.deleteUser();

      expect(user).toMatchObject({ openClaimClubIds: [clubId], pendingClubCount: 1 });
    });

    test('only the first follow earns points', async () => {
      const { id } = await createClub();
      await member.follows.addClub(id);
      await member.follows.removeClub(id);

      await member.follows.addClub(id);

      expect(await member.users.getUser()).toMatchObject({ points: 2, followedClubIds: [id] });
    });

    test('a repeated idempotency key creates one photo', async () => {
      const { id: clubId } = await createClub();

      await member.photos.uploadPhoto({ clubId, caption: '', file }, { idempotencyKey: 'draft-1' });
      await member.photos.uploadPhoto({ clubId, caption: '', file }, { idempotencyKey: 'draft-1' });

      expect(await guest.clubs.getClub(clubId)).toMatchObject({ photoCount: 1 });
    });

    test('blocking hides the ratings of that user', async () => {
      const { id } = await createClub();
      const { author } = await (await backend.createMember()).ratings.saveRating(id, { stars: 1 });

      await member.blocks.addBlock(author.id);

      expect(await member.ratings.listClubRatings(id)).toEqual({ items: [] });
    });

    test('a member who is not the manager cannot post a party', async () => {
      const { id } = await createClub();

      await expect(member.events.createEvents(id, party)).rejects.toMatchObject({
        code: 'forbidden',
      });
    });

    async function createManagedClub() {
      const club = await createClub();
      const claim = await member.claims.createClaim({ clubId: club.id, note: 'I run it.' });
      await moderator.moderation.approveClaim(claim.id);
      return club;
    }

    test('renaming the later weeks of a party keeps one that was moved', async () => {
      const { id: clubId } = await createManagedClub();
      const { items } = await member.events.createEvents(clubId, { ...party, weekCount: 2 });
      const movedEvent = await member.events.updateEvent(items[1]!.id, party);

      await member.events.updateEvent(
        items[0]!.id,
        { ...party, title: 'Finale' },
        { includeLaterWeeks: true },
      );

      expect((await member.events.listClubEvents(clubId, {})).items).toContainEqual({
        ...movedEvent,
        title: 'Finale',
      });
    });

    test('deleting the later weeks of a party keeps the earlier one', async () => {
      const { id: clubId } = await createManagedClub();
      const { items } = await member.events.createEvents(clubId, { ...party, weekCount: 3 });

      await member.events.deleteEvent(items[1]!.id, { includeLaterWeeks: true });

      expect((await member.events.listClubEvents(clubId, {})).items).toEqual([items[0]]);
    });

    test('the weekly parties of an approved manager reach the feed', async () => {
      const { id: clubId } = await createManagedClub();
      await member.follows.addClub(clubId);

      await member.events.createEvents(clubId, { ...party, weekCount: 3 });

      expect((await member.events.listFeed({})).items).toHaveLength(3);
    });

    test('each action earns its points', async () => {
      const { actions } = await guest.points.getPointRules();

      expect(Object.fromEntries(actions.map(({ action, points }) => [action, points]))).toEqual({
        rate: 10,
        photo: 5,
        follow: 2,
        recommend: 5,
      });
    });
  });
}
