import { expect, type Page } from '@playwright/test';

import type { Coordinates } from '@/lib/api/schema';

import type { Account } from './accounts';
import { API_URL } from './addresses';
import { BERLIN } from './clubs';

export interface LaunchOptions {
  /** A deep link's path, such as `/clubs/ID` or `/profile`. */
  path?: string;
  account?: Account;
  /** Defaults to a position in Berlin. */
  location?: Coordinates | 'denied' | 'undetermined';
  /** Entries that localStorage holds on the first load. */
  storage?: Record<string, string>;
}

export async function launchApp(page: Page, options: LaunchOptions = {}): Promise<void> {
  const { path = '/', account, location = BERLIN, storage } = options;
  const context = page.context();

  // Directions and websites open in a new page, which must not leave this machine.
  await context.route(/^https:/, (route) => route.fulfill({ body: '' }));
  // Against a running Metro, saving a file would otherwise reload the page during the test.
  await context.routeWebSocket('**/hot', () => {});
  if (typeof location === 'object') {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: location.lat, longitude: location.lng });
  } else if (location === 'denied') {
    // Chromium denies every permission that a grant leaves out.
    await context.grantPermissions([]);
  }
  await context.addInitScript(
    (entries) => {
      if (window.location.protocol === 'http:' && localStorage.length === 0) {
        Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value));
      }
    },
    { 'preview.apiUrl': API_URL, ...(account && { 'preview.token': account.token }), ...storage },
  );
  await page.goto(path);
  await expect(page.getByRole('tablist', { includeHidden: true }).first()).toBeAttached();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function toggleOption(page: Page, name: string): Promise<void> {
  await page.getByRole('checkbox', { name, exact: true }).last().click();
}

export async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function selectStars(page: Page, sliderName: string, stars: number): Promise<void> {
  const slider = page.getByRole('slider', { name: sliderName });
  // A forced click does not wait for a sliding sheet to stop.
  await slider.hover();
  await slider
    .locator('svg')
    .nth(stars - 1)
    .click({ force: true });
}

/** Answers the API requests for `path` with `json`, so that they never reach the server. */
export async function serveJson(page: Page, path: string, json: unknown): Promise<void> {
  await page.route(
    (url) => url.origin === API_URL && url.pathname === path,
    (route) => route.fulfill({ json }),
  );
}

/** Makes the matching API requests wait forever. */
export async function stallRequests(page: Page, pathPattern: RegExp): Promise<void> {
  await page.route(matchApiPath(pathPattern), () => {});
}

/** Answers the matching API requests as the server does after an internal error. */
export async function failRequests(page: Page, pathPattern: RegExp): Promise<void> {
  await page.route(matchApiPath(pathPattern), (route) =>
    route.fulfill({
      status: 500,
      json: { code: 'internal', message: 'Something went wrong on our side. Try again.' },
    }),
  );
}

function matchApiPath(pathPattern: RegExp) {
  return (url: URL) => url.origin === API_URL && pathPattern.test(url.pathname);
}
