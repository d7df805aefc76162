import type { Page } from '@playwright/test';

import { readSignInMail } from './accounts';
import { fillField, pressButton } from './app';

export async function requestSignInLink(page: Page, email: string): Promise<void> {
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send me a sign-in link');
}

export async function enterMailedCode(page: Page, email: string): Promise<void> {
  await fillField(page, '6-digit code', (await readSignInMail(email)).code);
}

export async function chooseDisplayName(page: Page, displayName: string): Promise<void> {
  await fillField(page, 'Display name', displayName);
  await pressButton(page, 'Continue');
}
