import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import pWaitFor from 'p-wait-for';
import type { Page, Request } from 'playwright-core';

export const SCREENSHOTS_DIR = path.resolve(import.meta.dirname, '../../../screenshots');

/** A pulse or a countdown never stops moving, so the screenshot is taken anyway after this long. */
const LONGEST_SETTLE_MS = 3000;

/**
 * Returns a function that saves a screenshot once the page has finished loading and stopped moving.
 */
export function prepareScreenshots(page: Page, dir: string) {
  const unanswered = new Set<Request>();
  page.on('request', (request) => unanswered.add(request));
  page.on('requestfinished', (request) => unanswered.delete(request));
  page.on('requestfailed', (request) => unanswered.delete(request));

  return async function shot(name: string) {
    // The mouse moves away, because a phone shows no hover shade on what was tapped.
    await page.mouse.move(0, 0);
    const deadlineMs = Date.now() + LONGEST_SETTLE_MS;
    let picture: Buffer = Buffer.of();
    await pWaitFor(
      async () => {
        const before = picture;
        picture = await page.screenshot();
        return (unanswered.size === 0 && picture.equals(before)) || Date.now() > deadlineMs;
      },
      { interval: 250 },
    );
    const file = path.join(dir, `${name}.png`);
    await mkdir(dir, { recursive: true });
    await writeFile(file, picture);
    return file;
  };
}
