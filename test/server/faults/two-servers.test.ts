import { createLog } from '@humraah/backend/create-log';
import { openDatabase } from '@humraah/backend/dao/db';
import { apiAt } from '@humraah/dev-server/client/http';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { cutConnections } from '../../cut-connections';
import { startDevServerProcess } from '../../dev-server-process';
import {
  acceptTrip,
  aUser,
  bookTaxi,
  completeTrip,
  goOnline,
  koramangala,
  northOf,
  topUp,
  type TaxiOverrides,
  type TestPerson,
} from '../harness';

const POOL_SIZE = 2;

const first = await startDevServerProcess({ env: { DATABASE_POOL_SIZE: String(POOL_SIZE) } });
const second = await first.startPeer();
const db = openDatabase(first.databaseUrl, createLog('error'), 1);

let rider: TestPerson;
let driver: TestPerson;

beforeEach(async () => {
  await db.run('DELETE FROM drivers');
  rider = await aUser({}, first.url);
  driver = await aUser({ vehicleClass: 'mini' }, second.url);
  await goOnline(driver);
});

afterAll(async () => {
  await db.close();
  await first.stop();
});

async function assignTrip(overrides?: TaxiOverrides) {
  const trip = await bookTaxi(rider, overrides);
  await acceptTrip(driver, trip);
  return trip;
}

function nextTime({ socket }: TestPerson, name: 'connect' | 'disconnect') {
  return new Promise((resolve) => socket.once(name, resolve));
}

function cutAndRecover() {
  return Promise.all([nextTime(rider, 'connect'), nextTime(driver, 'connect'), cutConnections(db)]);
}

describe('with the rider on one server and the driver on another', () => {
  it('offers the driver the trip', async () => {
    const trip = await bookTaxi(rider);
    // The search would otherwise go on, and reach the driver of a later test.
    onTestFinished(async () => void (await rider.cancelTaxiTrip({ id: trip.id })));

    expect(await driver.hears('request:offer')).toMatchObject({ tripId: trip.id });
  });

  it('shows the rider where the car is', async () => {
    const trip = await assignTrip();
    const { lat, lon } = northOf(koramangala, 1995);

    await driver.emit('ping', { tripId: trip.id, lat, lon, at: new Date().toISOString() });

    expect(await rider.hears('driver:location', { lat })).toMatchObject({ tripId: trip.id });
  });

  it('carries their chat', async () => {
    const trip = await assignTrip();

    await rider.emit('chat:send', { tripRef: trip.id, text: 'At the gate' });

    expect(await driver.hears('chat:message')).toMatchObject({ text: 'At the gate' });
  });

  it('completes the trip and pays the driver', async () => {
    await topUp(rider, 50_000);
    const trip = await assignTrip({ paymentMethod: 'wallet' });

    const { finalFarePaise } = await completeTrip(driver, trip);

    await rider.hears('trip:status', { tripId: trip.id, status: 'completed' });
    expect(await driver.balancePaise()).toBe(finalFarePaise);
  });

  it('closes a socket whose session was ended on the other server', async () => {
    const closed = nextTime(rider, 'disconnect');

    await apiAt(second.url, rider.token).signOut();

    expect(await closed).toBe('io server disconnect');
  });
});

describe('after the database connections are cut', () => {
  it('has phones reconnect, since they may have missed events', async () => {
    await cutAndRecover();

    await expect.poll(() => rider.heard('clock')).toHaveLength(2);
  });

  it('passes events on again, even after as many cuts as a server has connections', async () => {
    for (let cut = 0; cut < POOL_SIZE; cut++) await cutAndRecover();

    const trip = await bookTaxi(rider);

    expect(await driver.hears('request:offer')).toMatchObject({ tripId: trip.id });
  });
});
