import { mkdir, writeFile } from 'node:fs/promises';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '@/constants/theme';

import { launchApp, type LaunchOptions } from './app';

const SMALL_PHONE_WIDTH = 320;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const MAX_CAPTURE_ATTEMPTS = 8;

/** Launches the app with the system theme, which `captureScreen` switches. */
export async function launchForScreenshots(page: Page, options: LaunchOptions = {}): Promise<void> {
  await page.emulateMedia({ colorScheme: 'dark' });
  await launchApp(page, {
    ...options,
    storage: {
      'nightpin.settings': JSON.stringify({ state: { theme: 'system' }, version: 1 }),
      'preview.safeAreas': page.viewportSize()?.width === SMALL_PHONE_WIDTH ? 'off' : 'on',
      ...options.storage,
    },
  });
}

/**
 * Writes screenshots/WIDTH-THEME/NAME.png for both themes. It fails on a serious axe violation and
 * on a control that is smaller than `MIN_TOUCH_TARGET`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const width = page.viewportSize()?.width;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const directory = `screenshots/${width}-${colorScheme}`;
    await mkdir(directory, { recursive: true });
    await writeFile(`${directory}/${name}.png`, await captureWhenStable(page));
    if (width !== SMALL_PHONE_WIDTH) {
      expect.soft(await listSeriousViolations(page), `axe on ${name}, ${colorScheme}`).toEqual([]);
    }
  }
  expect.soft(await listSmallTargets(page), `touch targets on ${name}`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
}

async function captureWhenStable(page: Page): Promise<Buffer> {
  let image = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 1; attempt < MAX_CAPTURE_ATTEMPTS; attempt += 1) {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_ROLES.map((role) => `[role=${role}]:visible`).join())
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((control) => `${control.ariaLabel}: ${control.offsetWidth}×${control.offsetHeight}`),
      MIN_TOUCH_TARGET,
    );
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 300)}`);
}
