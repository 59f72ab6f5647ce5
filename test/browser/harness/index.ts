import { expect, onTestFinished } from 'vitest';

import { startDevServerProcess } from '../../dev-server-process';
import { launchChromium } from './chromium';
import { launchPhone, type PhoneOptions } from './phone';

export { aNewPerson, readServerTime } from './server';

/**
 * Starts a server for one test file, so that files can move the clock and still run in parallel.
 * It returns the function that stops the server, which `beforeAll` runs after the last test.
 */
export async function startServer(env: Record<string, string> = {}) {
  const server = await startDevServerProcess({ env });
  process.env.API_URL = server.url;
  return () => server.stop();
}

/** Opens a phone for one test. A warning or an error in its console fails that test. */
export async function openPhone(options: PhoneOptions = {}) {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const phone = await launchPhone(browser, options);
  onTestFinished(() => expect([...phone.consoleProblems]).toEqual([]));
  return phone;
}
