import { expect, test, type Page } from '@playwright/test';

import type { Claim } from '@/lib/api/schema';

import { createMember, signInToDemoAccount, type Account } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { launchApp, pressButton, selectOption } from '../support/app';
import { createUniqueName, findQueueCard, openQueue } from '../support/catalogue';
import { createApprovedClub, findDemoClub } from '../support/clubs';

const PAGE_SIZE = 20;

/** Serves the claims in place of the real queue, which parallel tests share. */
async function serveClaimQueue(page: Page, { user }: Account, claimCount: number): Promise<void> {
  const club = await findDemoClub('Nachtfalter');
  const claims = Array.from({ length: claimCount }, (_, index): Claim => ({
    id: `claim-${index}`,
    club: { ...club, id: `club-${index}` },
    claimant: { ...user, displayName: `Member ${index + 1}` },
    note: 'I run this club.',
    status: 'open',
    createdAt: new Date().toISOString(),
  }));
  await page.route(`${API_URL}/moderation/claims/*/*`, (route) => route.fulfill({ status: 204 }));
  await page.route(`${API_URL}/moderation/claims*`, (route) => {
    const startIndex = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const endIndex = startIndex + PAGE_SIZE;
    const nextCursor = endIndex < claimCount ? String(endIndex) : undefined;
    return route.fulfill({ json: { items: claims.slice(startIndex, endIndex), nextCursor } });
  });
}

test('three reports hide a rating, and dismissing them restores it', async ({ page, browser }) => {
  test.slow();
  const text = 'The cloakroom lost my coat.';
  const [club, moderator, author, lastReporter, ...earlierReporters] = await Promise.all([
    createApprovedClub({ name: createUniqueName('Blizzard') }),
    signInToDemoAccount('moderator'),
    createMember('Ivan'),
    createMember(),
    createMember(),
    createMember(),
  ]);
  const rating = await author.api.ratings.saveRating(club.id, { stars: 2, text });
  for (const { api } of earlierReporters) {
    await api.reports.createReport({ targetType: 'rating', targetId: rating.id, reason: 'Untrue' });
  }
  await launchApp(page, { path: `/clubs/${club.id}`, account: lastReporter });
  await pressButton(page, 'Options for Ivan’s rating');
  await pressButton(page, 'Report this rating');
  await selectOption(page, 'Not about this club');
  await pressButton(page, 'Send report');
  await expect(page.getByRole('button', { name: 'More options' })).toBeVisible();
  await expect(page.getByText(text)).toBeHidden();

  const moderatorPage = await browser.newPage();
  await launchApp(moderatorPage, { path: '/profile', account: moderator });
  await openQueue(moderatorPage, 'Reports');
  const card = await findQueueCard(moderatorPage, `Rating, Ivan, ${club.name}`);
  await expect(card).toContainText('3 reports');
  await card.getByRole('button', { name: 'Restore rating' }).click();
  await expect(card).toBeHidden();
  await moderatorPage.close();

  await expect(page.getByText(text)).toBeVisible();
});

test('resetting a reported profile makes its owner choose a new name', async ({
  page,
  browser,
}) => {
  const name = createUniqueName('Troll');
  const [moderator, owner, reporter] = await Promise.all([
    signInToDemoAccount('moderator'),
    createMember(name),
    createMember(),
  ]);
  await reporter.api.reports.createReport({
    targetType: 'user',
    targetId: owner.user.id,
    reason: 'Offensive name or picture',
  });
  await launchApp(page, { path: '/profile', account: moderator });
  await openQueue(page, 'Reports');
  const card = await findQueueCard(page, `Member, ${name}`);

  await card.getByRole('button', { name: 'Reset profile' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Reset profile' }).click();
  await expect(page.getByText('Name and picture removed')).toBeVisible();

  const ownerPage = await browser.newPage();
  await launchApp(ownerPage, { path: '/profile', account: owner });
  await expect(ownerPage.getByRole('heading', { name: 'What should we call you?' })).toBeVisible();
  await ownerPage.close();
});

test('a queue of 200 items keeps its scroll position through decisions', async ({ page }) => {
  test.slow();
  const moderator = await signInToDemoAccount('moderator');
  const getName = (number: number) => `Member ${number} for Nachtfalter`;
  const getCard = (number: number) => page.getByRole('group', { name: getName(number) });
  const getTop = async (number: number) => (await getCard(number).boundingBox())?.y;
  await serveClaimQueue(page, moderator, 200);
  await launchApp(page, { path: '/profile', account: moderator });
  await openQueue(page, 'Claims');
  await findQueueCard(page, getName(150));
  await getCard(150).getByRole('button', { name: 'Approve claim' }).hover();
  const expectedTop = await getTop(150);

  await getCard(150).getByRole('button', { name: 'Approve claim' }).click();
  await expect.poll(() => getTop(151)).toBe(expectedTop);

  await getCard(151).getByRole('button', { name: 'Reject claim' }).click();
  await selectOption(page, 'We need to hear from the owner.');
  await pressButton(page, 'Reject claim');
  await expect.poll(() => getTop(152)).toBe(expectedTop);

  await expect(await findQueueCard(page, getName(200))).toBeInViewport();
});
