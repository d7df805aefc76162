import { readFileSync } from 'node:fs';

import type { FileChooser, Page } from '@playwright/test';

import { pressButton } from './app';

const SAMPLE_PHOTO_PATH = 'dev/seed/photos/club-09.jpg';

const DRAG_STEP_COUNT = 12;
const DRAG_STEP_SECONDS = 0.016;

export function readSamplePhoto(): Blob {
  return new Blob([readFileSync(SAMPLE_PHOTO_PATH)], { type: 'image/jpeg' });
}

/** Picks `file` on the Add photo screen. */
export async function choosePhoto(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0] = SAMPLE_PHOTO_PATH,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(file);
}

/** Returns a JPEG of over 8 MB. Its pixels are noise, which compresses badly. */
export async function createLargeJpeg(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2000, height: 1500 });
    const pixels = new ImageData(canvas.width, canvas.height);
    pixels.data.forEach((_, index) => {
      const isAlpha = index % 4 === 3;
      pixels.data[index] = isAlpha ? 255 : Math.random() * 256;
    });
    canvas.getContext('2d')?.putImageData(pixels, 0, 0);
    return canvas.toDataURL('image/jpeg', 1);
  });
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

/**
 * Drags through the centre of the page. The events carry their own timestamps, because the carousel
 * pages by velocity, which would otherwise depend on the machine's load.
 */
export async function dragPhoto(page: Page, deltaX: number, deltaY: number): Promise<void> {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const dispatchEvent = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', step: number) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: width / 2 + deltaX * (step / DRAG_STEP_COUNT - 0.5),
      y: height / 2 + deltaY * (step / DRAG_STEP_COUNT - 0.5),
      timestamp: startSeconds + step * DRAG_STEP_SECONDS,
    });

  await dispatchEvent('mousePressed', 0);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    await dispatchEvent('mouseMoved', step);
  }
  await dispatchEvent('mouseReleased', DRAG_STEP_COUNT);
}
