import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { indiranagar, whitefield } from '../places';
import { acceptTrip, bookTaxi, goOnline } from '../steps/taxi';
import { aNewPerson, startServer } from './harness';
import { launchChromium } from './harness/chromium';
import { findSharePage } from './harness/server';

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
  const requested = new Set<string>();
  page.on('request', (request) => requested.add(request.url()));
  await page.clock.install();
  await page.goto(await findSharePage(rider, trip.id));
  return { page, requested, cancelTrip };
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

it('loads nothing but itself', async () => {
  const { page, requested } = await aVisitor();

  expect([...requested]).toEqual([page.url()]);
});

it('keeps a driver’s name as text', async () => {
  const { page } = await aVisitor({ driverName: '<i>Ravi</i> Kumar' });

  expect(await page.getByText('<i>Ravi</i>', { exact: true }).isVisible()).toBe(true);
});
