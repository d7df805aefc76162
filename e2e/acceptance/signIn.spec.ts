import { expect, test } from '@playwright/test';

import { createEmail } from '../support/accounts';
import { launchApp, pressButton } from '../support/app';
import { createApprovedClub } from '../support/clubs';
import { chooseDisplayName, enterMailedCode, requestSignInLink } from '../support/signIn';

test('12. Guest sign-in redirect: Rate leads to Sign-in, and then to that club’s form', async ({
  page,
}) => {
  const club = await createApprovedClub({ name: 'Polar Night' });
  const email = createEmail();
  await launchApp(page, { path: `/clubs/${club.id}` });

  await pressButton(page, 'Rate');
  await expect(page.getByRole('heading', { name: 'Sign in to rate Polar Night' })).toBeVisible();
  await requestSignInLink(page, email);
  await enterMailedCode(page, email);
  await chooseDisplayName(page, 'Aylin');

  await expect(page.getByRole('heading', { name: 'How was Polar Night?' })).toBeVisible();
});
