import { expect, test } from '@playwright/test';

import { createMember, signInToDemoAccount } from '../support/accounts';
import { fillField, launchApp, pressButton, toggleOption } from '../support/app';
import { createUniqueName, findQueueCard, openAddClub, openQueue } from '../support/catalogue';
import { findEmptyArea } from '../support/clubs';
import { getClubRow, searchFor } from '../support/map';

test('11. New club moderation: another user finds an added club only after approval', async ({
  page,
  browser,
}) => {
  test.slow();
  const name = createUniqueName('Permafrost');
  const [location, creator, otherMember, moderator] = await Promise.all([
    findEmptyArea(),
    createMember(),
    createMember(),
    signInToDemoAccount('moderator'),
  ]);
  await launchApp(page, { path: '/search', account: creator, location });
  await openAddClub(page, name);
  await fillField(page, 'Address', 'Taiga Road 7');
  await pressButton(page, 'Place the pin on the map');
  await pressButton(page, 'I’m at the door');
  await expect(page.getByRole('button', { name: 'I’m at the door' })).toBeEnabled();
  await pressButton(page, 'Confirm pin');
  await toggleOption(page, 'Friday');
  await toggleOption(page, 'Techno');
  await pressButton(page, 'Send for review');
  await expect(page.getByText('Awaiting review')).toBeVisible();

  const otherPage = await browser.newPage();
  await launchApp(otherPage, { path: '/search', account: otherMember });
  await searchFor(otherPage, name);
  await expect(otherPage.getByText('Nothing found')).toBeVisible();

  const moderatorPage = await browser.newPage();
  await launchApp(moderatorPage, { path: '/profile', account: moderator });
  await openQueue(moderatorPage, 'Clubs');
  const card = await findQueueCard(moderatorPage, name);
  await card.getByRole('button', { name: 'Approve club' }).click();
  await expect(card).toBeHidden();
  await moderatorPage.close();

  await otherPage.reload();
  await searchFor(otherPage, name);
  await expect(getClubRow(otherPage, name)).toBeVisible();
  await otherPage.close();
});
