import { beforeAll, expect, it } from 'vitest';

import { aNewPerson, openPhone, startServer } from './harness';

beforeAll(() => startServer());

it('stays signed in after a relaunch', async () => {
  const { t, relaunch, control } = await openPhone({ signedInAs: await aNewPerson() });

  await relaunch();

  await expect.poll(() => control(t('shell.tabs.Wallet')).isVisible()).toBe(true);
});

it('relaunches with no signal', async () => {
  const { t, goOffline, relaunch, text } = await openPhone();
  await goOffline();

  await relaunch();

  await expect.poll(() => text(t('shell.offline.banner')).isVisible()).toBe(true);
});

it('treats a second tab as another phone', async () => {
  const { t, page } = await openPhone({ signedInAs: await aNewPerson() });

  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());

  await expect.poll(() => secondTab.getByText(t('signIn.phone.title')).isVisible()).toBe(true);
});

it.each(['en', 'hi'] as const)(
  'draws Hindi with its own font on a phone in %s',
  async (language) => {
    const { page } = await openPhone({ language });

    const hasUsedFont = () =>
      page.evaluate(() =>
        [...document.fonts].some(
          (face) => face.unicodeRange.includes('U+900') && face.status === 'loaded',
        ),
      );
    await expect.poll(hasUsedFont).toBe(true);
  },
);
