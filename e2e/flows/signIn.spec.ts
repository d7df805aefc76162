import { expect, test, type Page } from '@playwright/test';

import { createApi } from '@/lib/api';

import { createEmail, createMember, readSignInMail } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { fillField, launchApp, pressButton } from '../support/app';
import { createApprovedClub } from '../support/clubs';
import { chooseDisplayName, enterMailedCode, requestSignInLink } from '../support/signIn';

const password = 'four on the floor';

async function requestPasswordCode(page: Page, linkName: string, email: string) {
  await launchApp(page, { path: '/profile' });
  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Use a password');
  await pressButton(page, linkName);
  await fillField(page, 'New password', password);
  await pressButton(page, 'Send me a code');
}

test('the mail’s link signs in on a cold start, and the guest’s action continues', async ({
  page,
}) => {
  const club = await createApprovedClub({ name: 'Polar Night' });
  const email = createEmail();
  await launchApp(page, { path: `/clubs/${club.id}` });
  await pressButton(page, 'Rate');
  await requestSignInLink(page, email);

  await page.goto(`/sign-in?token=${(await readSignInMail(email)).token}`);
  await chooseDisplayName(page, 'Aylin');

  await expect(page.getByRole('heading', { name: 'How was Polar Night?' })).toBeVisible();
});

test('an account that is created with a password can sign in with it', async ({ page }) => {
  const email = createEmail();
  await requestPasswordCode(page, 'Create account', email);

  await enterMailedCode(page, email);
  await chooseDisplayName(page, 'Aylin');

  await expect(page.getByRole('heading', { name: 'Aylin' })).toBeVisible();
  const { user } = await createApi(API_URL).auth.signInWithPassword({ email, password });
  expect(user.displayName).toBe('Aylin');
});

/** Returns the session that the account has on another device. */
async function resetPassword(page: Page) {
  const otherDevice = await createMember('Aylin');
  const { email } = otherDevice.user;
  const usedMail = await readSignInMail(email);
  await requestPasswordCode(page, 'Forgot password?', email);

  await expect.poll(() => readSignInMail(email)).not.toEqual(usedMail);
  await enterMailedCode(page, email);

  await expect(page.getByRole('heading', { name: 'Aylin' })).toBeVisible();
  return otherDevice;
}

test('a reset sets the password', async ({ page }) => {
  const { id, email } = (await resetPassword(page)).user;

  const { user } = await createApi(API_URL).auth.signInWithPassword({ email, password });

  expect(user.id).toBe(id);
});

test('a reset ends the account’s other sessions', async ({ page }) => {
  const otherDevice = await resetPassword(page);

  await expect(otherDevice.api.users.getUser()).rejects.toMatchObject({ code: 'unauthenticated' });
});
