import { expect, test } from '@playwright/test';

import { createMember } from '../support/accounts';
import { launchApp, openTab, pressButton } from '../support/app';
import { createApprovedClub } from '../support/clubs';

test('8. Favourite count: user B sees 1, and the club is in user A’s profile', async ({
  page: pageOfUserA,
  browser,
}) => {
  const [club, userA, userB] = await Promise.all([
    createApprovedClub(),
    createMember(),
    createMember(),
  ]);
  const path = `/clubs/${club.id}`;
  await launchApp(pageOfUserA, { path, account: userA });

  await pressButton(pageOfUserA, 'Add to favourites');

  await pressButton(pageOfUserA, 'Back');
  await openTab(pageOfUserA, 'Profile');
  await expect(pageOfUserA.getByRole('button', { name: club.name })).toBeVisible();
  const pageOfUserB = await browser.newPage();
  await launchApp(pageOfUserB, { path, account: userB });
  await expect(pageOfUserB.getByRole('group', { name: '1 favourite', exact: true })).toBeVisible();
  await pageOfUserB.close();
});
