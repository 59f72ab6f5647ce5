import type { Language, LatLon, Session } from '@humraah/contract';
import type {} from '@humraah/dev-preview/controls';
import {
  PHONE_STATE_KEY,
  type Permission,
  type PhoneState,
} from '@humraah/dev-preview/phone-state';
import type { PermissionStatus } from '@humraah/frontend/src/device/device';
import type { Browser, Page } from 'playwright-core';

import { collectConsoleProblems } from './console-problems';
import { createPageActions } from './page-actions';
import { prepareScreenshots, SCREENSHOTS_DIR } from './screenshot';
import { advanceServerClock, samplePerson } from './server';

const ACTION_TIMEOUT_MS = 20_000;
const LAUNCH_TIMEOUT_MS = 120_000;

export interface PhoneOptions extends Partial<
  Pick<PhoneState, 'permissions' | 'locationServicesOn' | 'hasUpiApp'>
> {
  /**
   * Takes a person, or the key of a sample person such as `rider`. By default nobody is signed in.
   */
  signedInAs?: Session | string;
  at?: LatLon;
  scheme?: 'light' | 'dark';
  language?: Language;
  size?: { width: number; height: number };
  /** Stands in for the phone's text size setting, which a browser lacks. */
  textScale?: number;
  /** Adds the dev menu's handle and banners, and its pretend position, which drives by itself. */
  devMenu?: boolean;
  shotsDir?: string;
}

export type Phone = Awaited<ReturnType<typeof launchPhone>>;

async function load(page: Page, url: string) {
  const failure = new Promise((_, reject) => {
    page.once('pageerror', reject);
    page.on('response', (reply) => {
      if (reply.request().resourceType() !== 'script' || reply.status() < 400) return;
      reply
        .text()
        .then((why) => reject(new Error(`The app did not build: ${why.slice(0, 1500)}`)), reject);
    });
  });
  const timeout = LAUNCH_TIMEOUT_MS;
  const start = page
    .goto(url, { timeout })
    .then(() => page.waitForSelector('[data-started]', { timeout }));
  await Promise.race([start, failure]);
}

export async function launchPhone(browser: Browser, options: PhoneOptions) {
  const {
    signedInAs,
    at: position,
    scheme = 'light',
    language = 'en',
    size = { width: 412, height: 915 },
    textScale = 1,
    devMenu = false,
    shotsDir = SCREENSHOTS_DIR,
    ...settings
  } = options;
  const preview = new URL(String(process.env.PREVIEW_URL));
  preview.searchParams.set('api', String(process.env.API_URL));
  preview.searchParams.set('menu', devMenu ? 'on' : 'off');

  const context = await browser.newContext({
    viewport: size,
    deviceScaleFactor: 2,
    colorScheme: scheme,
    locale: `${language}-IN`,
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // A running bundler would reload the page whenever a file is saved, so its sockets lead nowhere.
  await context.routeWebSocket(`ws://${preview.host}/**`, () => {});
  await context.addInitScript(
    ({ key, value }) => sessionStorage.setItem(key, sessionStorage.getItem(key) ?? value),
    { key: PHONE_STATE_KEY, value: JSON.stringify({ state: { position, ...settings } }) },
  );
  await context.addInitScript((scale) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`[dir='auto']:not(span) { zoom: ${scale} }`);
    document.adoptedStyleSheets = [sheet];
  }, textScale);

  const page = await context.newPage();
  const consoleProblems = collectConsoleProblems(page);
  const shot = prepareScreenshots(page, shotsDir);

  async function signInAs(who: Session | string) {
    const { token, user } = typeof who === 'string' ? await samplePerson(who) : who;
    await page.evaluate((session) => window.phone.signIn(session), { token, user });
  }

  await load(page, preview.href);
  if (signedInAs) await signInAs(signedInAs);

  return {
    ...createPageActions(page, language),
    page,
    consoleProblems,
    shot,
    signInAs,
    moveTo: (to: PhoneState['position']) =>
      page.evaluate((state) => void window.phone.setState(state), { position: to }),
    setPermission: (name: Permission, status: PermissionStatus) =>
      page.evaluate((next) => window.phone.setPermission(next.name, next.status), { name, status }),
    goOffline: () => context.setOffline(true),
    goOnline: () => context.setOffline(false),
    async relaunch() {
      // An installed app has its code and fonts with no signal, so these go round the browser's network.
      await page.route(`${preview.origin}/**`, async (route) => {
        const reply = await fetch(route.request().url());
        const contentType = reply.headers.get('content-type') ?? undefined;
        await route.fulfill({
          status: reply.status,
          contentType,
          body: Buffer.from(await reply.arrayBuffer()),
        });
      });
      await load(page, preview.href);
    },
    openLink: (url: string) => page.evaluate((link) => window.phone.openLink(link), url),
    /** Returns the phone's state, including the links that the app opened and its notifications. */
    readState: () => page.evaluate(() => window.phone.getState()),
    async skipAhead(seconds: number) {
      await advanceServerClock(seconds);
      await page.evaluate(() => window.phone.refreshQueries());
    },
  };
}
