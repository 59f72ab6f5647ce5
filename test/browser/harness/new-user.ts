// A new user takes these steps when trying the app alone, on a phone with the dev menu.
import { randomInt } from 'node:crypto';

import type { Phone } from './phone';

export async function signUp({ page, t, type, tap }: Phone, name: string) {
  await type(t('signIn.phone.label'), `98450${randomInt(10_000, 100_000)}`);
  await tap(t('signIn.phone.submit'));
  const sms = await page.getByTestId('dev-banner').innerText();
  await type(t('signIn.code.label'), String(/\d{6}/.exec(sms)));
  await type(t('signIn.name.label'), name);
  await tap(t('common.continue'));
}

/** From where the phone is, by Indiranagar and Hebbal, as far as the fares. */
export async function planAirportTrip({ t, type, tap, see }: Phone) {
  await see(t('taxi.home.change'));
  await tap(t('taxi.home.whereTo'));
  for (const [idx, stop] of ['Indiranagar', 'Hebbal'].entries()) {
    await tap(t('taxi.stops.add'));
    await type(t('common.stopNumber', { number: idx + 1 }), stop);
    await tap(new RegExp(`^${stop}$`));
  }
  await type(t('common.dropOff'), 'airport');
  await tap(/^Kempegowda International Airport$/);
  await tap(t('taxi.stops.seeFares'));
}

export async function skipFromMenu({ page, tap }: Phone, time: string) {
  await tap('Dev menu');
  // A skip through a whole trip takes far longer than a tap, so only the test's own limit applies.
  const skipped = page.waitForResponse('**/dev/clock', { timeout: 0 });
  await tap(time);
  await skipped;
}
