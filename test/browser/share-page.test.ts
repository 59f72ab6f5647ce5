import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { indiranagar, whitefield } from '../places';
import { acceptTrip, bookTaxi, goOnline } from '../steps/taxi';
import { aNewPerson, startServer } from './harness';
import { launchChromium } from './harness/chromium';
import { advanceServerClock, findSharePage } from './harness/server';

beforeAll(() => startServer());

/** A visitor who has not signed in, on the link of a taxi that has a driver. */
async function aVisitor({ driverName = 'Ravi Kumar' } = {}) {
  const rider = await aNewPerson();
  const driver = await aNewPerson({ name: driverName, vehicleClass: 'mini' });
  await goOnline(driver, whitefield);
  const trip = await bookTaxi(rider, { stops: [whitefield, indiranagar] });
  await acceptTrip(driver, trip);
  const cancelTrip = () => rider.cancelTaxiTrip({ id: trip.id });

  const browser = await launchChromium();
  onTestFinished(async () => {
    await cancelTrip();
    await driver.emit('driver:online', { online: false });
    driver.socket.close();
    await browser.close();
  });
  const page = await browser.newPage();
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  await page.clock.install();
  await page.goto(await findSharePage(rider, trip.id));
  return { page, requested, cancelTrip, driver, trip };
}

it('follows the trip to its end without being reloaded', async () => {
  const { page, cancelTrip } = await aVisitor();

  await cancelTrip();
  await page.clock.runFor(5000);

  await expect.poll(() => page.getByRole('heading').textContent()).toBe('This trip has ended');
});

it('says when it has lost its connection', async () => {
  const { page } = await aVisitor();

  await page.context().setOffline(true);
  await page.clock.runFor(5000);

  await expect.poll(() => page.getByText('No connection').isVisible()).toBe(true);
});

it('stops saying that it is live when it has lost its connection', async () => {
  const { page } = await aVisitor();
  const live = page.getByText('Live', { exact: true });
  await live.waitFor();

  await page.context().setOffline(true);

  await expect.poll(() => live.isVisible()).toBe(false);
});

it('loads nothing but itself and its streets', async () => {
  const { page, requested } = await aVisitor();

  const others = requested.filter((url) => !url.startsWith(`${page.url()}/streets/`));
  expect(new Set(others)).toEqual(new Set([page.url()]));
});

it('leaves its streets in place when a refresh changes the page', async () => {
  const { page, driver, trip } = await aVisitor();
  const tile = await page.locator('[data-tile]').first().elementHandle();
  const { lat, lon } = whitefield;
  const at = (await advanceServerClock(5)).toISOString();

  await driver.sendPings({ pings: [{ tripId: trip.id, lat, lon, heading: 45, at }] });
  await page.clock.runFor(5000);
  await page.locator('.car[transform*="rotate(45)"]').waitFor();

  expect(await tile!.evaluate((node) => node.isConnected)).toBe(true);
});

it('asks again for streets that failed to load', async () => {
  const { page } = await aVisitor();
  await page.route('**/streets/dark/**', (route) => route.abort(), { times: 1 });
  const failure = page.waitForEvent('requestfailed', (request) => request.url().includes('/dark/'));
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.clock.runFor(5000);
  const retry = page.waitForResponse((await failure).url());
  await page.locator('[data-tile]:not([href])').waitFor({ state: 'attached' });

  await page.clock.runFor(5000);

  expect((await retry).status()).toBe(200);
});

it('keeps a driver’s name as text', async () => {
  const { page } = await aVisitor({ driverName: '<i>Ravi</i> Kumar' });

  expect(await page.getByText('<i>Ravi</i>', { exact: true }).isVisible()).toBe(true);
});
