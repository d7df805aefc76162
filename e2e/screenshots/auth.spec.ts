import { expect, test } from '@playwright/test';

import { createEmail, signInToDemoAccount } from '../support/accounts';
import { failRequests, fillField, openTab, pressButton, stallRequests } from '../support/app';
import { findDemoClub } from '../support/clubs';
import { captureScreen, launchForScreenshots } from '../support/screenshots';
import { enterMailedCode, requestSignInLink } from '../support/signIn';

const KEYBOARD_HEIGHT = 260;

test('sign-in by code', async ({ page }) => {
  const club = await findDemoClub('Kesselraum');
  const email = createEmail();
  await launchForScreenshots(page, { path: `/clubs/${club.id}` });
  await pressButton(page, 'Rate');
  await expect(page.getByRole('heading', { name: 'Sign in to rate Kesselraum' })).toBeVisible();
  await captureScreen(page, 'sign-in-action');

  await requestSignInLink(page, 'mara@example');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-invalid');

  const viewport = page.viewportSize() ?? { width: 0, height: 0 };
  await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
  await expect(page.getByRole('button', { name: 'Send me a sign-in link' })).toBeInViewport();
  await captureScreen(page, 'sign-in-above-keyboard');
  await page.setViewportSize(viewport);

  await requestSignInLink(page, email);
  await fillField(page, '6-digit code', '482');
  await captureScreen(page, 'sign-in-code-typing');

  await fillField(page, '6-digit code', '482913');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 60_000);
  await expect(page.getByRole('button', { name: 'Send it again' })).toBeVisible();
  await captureScreen(page, 'sign-in-code-wrong');

  await enterMailedCode(page, email);
  await expect(page.getByRole('textbox', { name: 'Display name' })).toBeVisible();
  await captureScreen(page, 'display-name-empty');

  await fillField(page, 'Display name', 'M');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'display-name-invalid');
});

test('sign-in by password', async ({ page }) => {
  const club = await findDemoClub('Die Gesellschaft');
  await launchForScreenshots(page, { path: `/clubs/${club.id}` });
  await pressButton(page, 'Add photo');
  await expect(page.getByRole('heading', { name: /^Sign in to add a photo/ })).toBeVisible();
  await captureScreen(page, 'sign-in-long-name');

  await pressButton(page, 'Use a password');
  await captureScreen(page, 'password-sign-in-empty');

  await pressButton(page, 'Create account');
  await captureScreen(page, 'set-password-create');

  await pressButton(page, 'Back');
  await fillField(page, 'E-mail address', createEmail());
  await fillField(page, 'Password', 'not the password');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'password-sign-in-wrong');

  await pressButton(page, 'Forgot password?');
  await fillField(page, 'New password', 'disco');
  await pressButton(page, 'Show password');
  await pressButton(page, 'Send me a code');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'set-password-reset-invalid');
});

test('sign-in link', async ({ page }) => {
  const path = '/sign-in?token=expired';
  await launchForScreenshots(page, { path });
  await expect(page.getByRole('heading', { name: 'This link has expired' })).toBeVisible();
  await captureScreen(page, 'sign-in-link-expired');

  await pressButton(page, 'Get a new link');
  await captureScreen(page, 'sign-in-default');

  await failRequests(page, /^\/auth\/verify$/);
  await page.goto(path);
  await expect(page.getByRole('heading', { name: 'We couldn’t sign you in' })).toBeVisible();
  await captureScreen(page, 'sign-in-link-error');

  await stallRequests(page, /^\/auth\/verify$/);
  await pressButton(page, 'Retry');
  await expect(page.getByRole('heading', { name: 'Signing you in' })).toBeVisible();
  await captureScreen(page, 'sign-in-link-loading');
});

test('sign-in link and password change for a member', async ({ page }) => {
  const account = await signInToDemoAccount('member');
  await launchForScreenshots(page, { path: '/sign-in?token=unused', account });
  await expect(page.getByRole('heading', { name: 'You’re already signed in' })).toBeVisible();
  await captureScreen(page, 'sign-in-link-signed-in');

  await pressButton(page, 'Stay signed in');
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await pressButton(page, /password/i);
  await captureScreen(page, 'set-password-change');
});

test('a link whose new password was lost', async ({ page }) => {
  const request = JSON.stringify({ state: { requestedAt: Date.now() }, version: 1 });
  await launchForScreenshots(page, {
    path: '/sign-in?token=unused',
    storage: { 'nightpin.passwordRequest': request },
  });
  await expect(page.getByText('One more time')).toBeVisible();
  await captureScreen(page, 'sign-in-link-repeat-password');
});
