import { expect, test } from '@playwright/test';

import { createMember } from '../support/accounts';
import { launchApp, openTab, pressButton } from '../support/app';
import { createApprovedClub, createManager } from '../support/clubs';
import { buildEventInput, createEvent } from '../support/events';

test('7. Follow and feed: following twice counts once, earns once and shows the party', async ({
  page,
}) => {
  const [club, account] = await Promise.all([createApprovedClub(), createMember()]);
  await createEvent(await createManager(club.id), club.id, buildEventInput('Aurora Rave'));
  const getFollowerCount = async () => (await account.api.clubs.getClub(club.id)).followerCount;
  await launchApp(page, { path: `/clubs/${club.id}`, account });

  await pressButton(page, 'Follow');
  await expect.poll(getFollowerCount).toBe(1);
  await pressButton(page, 'Following');
  await expect.poll(getFollowerCount).toBe(0);
  await pressButton(page, 'Follow');

  await expect.poll(getFollowerCount).toBe(1);
  await expect(page.getByRole('group', { name: '1 follower' })).toBeVisible();
  expect((await account.api.users.getUser()).points).toBe(2);
  await pressButton(page, 'Back');
  await openTab(page, 'Feed');
  await expect(page.getByRole('button', { name: /^Aurora Rave, .*Polar Night/ })).toBeVisible();
});
