import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { aNewPerson, startServer } from './harness';
import { launchChromium } from './harness/chromium';
import { readSignInCode, serverUrl } from './harness/server';

beforeAll(() => startServer());

async function askForCode(phone) {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  await page.goto(`${serverUrl()}/delete-account`);
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByText('Send me a code').click();
  await page.getByLabel('6-digit code').waitFor();

  async function deleteWith(code) {
    await page.getByLabel('6-digit code').fill(code);
    await page.getByText('Delete my account permanently').click();
  }
  return { page, deleteWith };
}

it('deletes an account without the app', async () => {
  const person = await aNewPerson();
  const { phone } = await person.getMe();
  const { page, deleteWith } = await askForCode(phone);

  await deleteWith(await readSignInCode(phone));

  await page.getByText('Your account has been deleted.').waitFor();
  await expect(person.getMe()).rejects.toMatchObject({ code: 'signed_out' });
});

it('says so when the number has no account', async () => {
  const phone = '+917012300001';
  const { page, deleteWith } = await askForCode(phone);

  await deleteWith(await readSignInCode(phone));

  expect(await page.getByRole('status').textContent()).toContain('This number has no account.');
});

it('shows the server’s refusal of a code', async () => {
  const { page, deleteWith } = await askForCode('+917012300002');

  await deleteWith('123');

  await expect.poll(() => page.locator('#problem').textContent()).toBe('Enter the 6-digit code.');
});
