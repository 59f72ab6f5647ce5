import { randomInt } from 'node:crypto';

import { beforeAll, expect, it } from 'vitest';

import { aNewPerson, openPhone, readServerTime, startServer } from './harness';

beforeAll(() => startServer());

it('shows the sign-in code as a banner', async () => {
  const { page, t, type, tap, text } = await openPhone({ devMenu: true });
  await type(t('signIn.phone.label'), `98450${randomInt(10_000, 100_000)}`);
  await tap(t('signIn.phone.submit'));
  const banner = await page.getByTestId('dev-banner').innerText();

  await type(t('signIn.code.label'), String(/\d{6}/.exec(banner)));

  await expect.poll(() => text(t('signIn.name.title')).isVisible()).toBe(true);
});

it('moves the server’s clock when told to skip ahead', async () => {
  const { tap, see } = await openPhone({ devMenu: true, signedInAs: await aNewPerson() });
  const before = await readServerTime();

  await tap('Dev menu');
  await tap('15 min');
  await see('Skipped 15 min ahead');

  expect((await readServerTime()).getTime() - before.getTime()).toBeGreaterThan(15 * 60_000);
});

it('copies a test card’s number', async () => {
  const { page, tap, see } = await openPhone({ devMenu: true });

  await tap('Dev menu');
  await tap(/4242/);
  await see('Copied');

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('4242 4242 4242 4242');
});
