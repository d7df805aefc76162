import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import { pressButton, selectOption } from './app';
import { searchFor } from './map';

/** Search and the moderation queue are shared by parallel tests, so each needs names of its own. */
export function createUniqueName(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

export async function openAddClub(page: Page, name: string): Promise<void> {
  await searchFor(page, name);
  await pressButton(page, 'Can’t find your club?');
}

/** Starts on the moderator's Profile. */
export async function openQueue(
  page: Page,
  queueName: 'Clubs' | 'Claims' | 'Reports',
): Promise<void> {
  await pressButton(page, /^Moderation queue/);
  await selectOption(page, new RegExp(`^${queueName}`));
}

/** Scrolls the virtualised queue until the card exists. */
export async function findQueueCard(page: Page, name: string): Promise<Locator> {
  const card = page.getByRole('group', { name, exact: true });
  await page.mouse.move(160, 400);
  await expect(async () => {
    if (!(await card.isVisible())) {
      await page.mouse.wheel(0, 700);
    }
    await expect(card).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await card.scrollIntoViewIfNeeded();
  return card;
}
