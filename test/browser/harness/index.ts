import { expect, onTestFinished } from 'vitest';

import { launchChromium } from './chromium';
import { launchPhone, type PhoneOptions } from './phone';

export { aNewPerson, readServerTime } from './server';

/** A phone for one test. A warning or an error in its console fails that test. */
export async function openPhone(options: PhoneOptions = {}) {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const phone = await launchPhone(browser, options);
  onTestFinished(() => expect([...phone.complaints]).toEqual([]));
  return phone;
}
