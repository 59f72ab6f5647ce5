import { formatPlate } from '@humraah/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  acceptTrip,
  aCompletedTrip,
  anArrivingTrip,
  anAssignedTrip,
  anOfferedTrip,
  anOnlineDriver,
  anOrder,
  aRequestedTrip,
  aScheduledTrip,
  aTripInProgress,
  aUser,
  bookTaxi,
  clock,
  db,
  inMinutes,
  resetServer,
  server,
} from '../harness';

beforeEach(async () => {
  await resetServer();
  server.sms.sent.length = 0;
});

const guest = { name: 'Kamala Rao', phone: '+919845012345' };

async function textsToGuest() {
  await clock.advance({ seconds: 0 });
  return server.sms.sent.filter(({ phone }) => phone === guest.phone);
}

describe('the guest is texted', () => {
  it('the driver, the plate, the PIN and the link when a driver accepts', async () => {
    const { rider, trip } = await anAssignedTrip({
      guest,
      driver: await anOnlineDriver({ name: 'Ravi Kumar' }),
    });
    const { url } = await rider.createShareLink({ tripRef: trip.id });

    const [{ text }] = await textsToGuest();

    const plate = formatPlate(trip.vehicle?.plate ?? '');
    expect(text).toMatch(new RegExp(`Ravi Kumar.*${plate}.*${trip.pin}.*${new URL(url).pathname}`));
  });

  it('when the car arrives', async () => {
    await anArrivingTrip({ guest });

    expect((await textsToGuest()).map(({ kind }) => kind)).toContain('guest_taxi_arrived');
  });

  it('when the booker cancels a car that was coming', async () => {
    const { rider, trip } = await anAssignedTrip({ guest });

    await rider.cancelTaxiTrip({ id: trip.id });

    expect((await textsToGuest()).at(-1)).toMatchObject({ kind: 'guest_taxi_not_coming' });
  });

  it('the new PIN when another driver takes over', async () => {
    const { rider, driver, trip } = await anAssignedTrip({ guest });
    const next = await anOnlineDriver();
    await driver.cancelTaxiTrip({ id: trip.id, reason: 'other' });
    await clock.advance({ seconds: 1 });

    await acceptTrip(next, trip);

    const { pin } = await rider.getTaxiTrip({ id: trip.id });
    expect((await textsToGuest()).at(-1)?.text).toContain(`PIN is ${pin}`);
  });

  it('nothing about a trip that never had a driver', async () => {
    const { rider, trip } = await aRequestedTrip({ guest });

    await rider.cancelTaxiTrip({ id: trip.id });

    expect(await textsToGuest()).toEqual([]);
  });
});

describe('the driver', () => {
  it('is offered the trip in the guest’s name', async () => {
    const { driver } = await anOfferedTrip({ guest });

    expect((await driver.hears('request:offer')).rider.name).toBe('Kamala Rao');
  });

  it('is not given the guest’s number', async () => {
    const { driver, trip } = await anAssignedTrip({ guest });

    expect(JSON.stringify(await driver.getTaxiTrip({ id: trip.id }))).not.toContain('9845012345');
  });
});

describe('the booker', () => {
  it('may type the number in any usual way', async () => {
    const { trip } = await aRequestedTrip({
      guest: { name: ' Kamala  Rao', phone: '098450 12345' },
    });

    expect(trip.guest).toMatchObject(guest);
  });

  it('can still book their own taxi', async () => {
    const { rider } = await anAssignedTrip({ guest });

    expect(await bookTaxi(rider)).toMatchObject({ status: 'requested' });
  });

  it('can schedule a guest’s taxi at the time of their own', async () => {
    const { rider } = await aScheduledTrip();

    expect((await aScheduledTrip({ rider, guest })).trip.status).toBe('scheduled');
  });

  it('cannot be their own guest', async () => {
    const rider = await aUser();

    await expect(
      bookTaxi(rider, { guest: { name: 'Me', phone: rider.user.phone } }),
    ).rejects.toMatchObject({ code: 'guest_is_you' });
  });

  it('cannot ask for a woman driver for a guest', async () => {
    const rider = await aUser({ isWoman: true });

    await expect(bookTaxi(rider, { guest, womanDriver: true })).rejects.toMatchObject({
      code: 'woman_driver_for_guest',
    });
  });

  it('pays from their wallet', async () => {
    const { rider, trip } = await aCompletedTrip({
      guest,
      paymentMethod: 'wallet',
      balancePaise: 50_000,
    });

    expect(await rider.balancePaise()).toBe(50_000 - Number(trip.finalFarePaise));
  });

  it('has none of their dues collected from the guest', async () => {
    const { rider, driver, trip: cancelled } = await anAssignedTrip();
    await clock.advance({ minutes: 4 });
    await rider.cancelTaxiTrip({ id: cancelled.id });

    const { trip } = await aCompletedTrip({ rider, driver, guest });

    expect(trip.bill).toMatchObject({ duesPaise: 0, totalPaise: trip.finalFarePaise });
  });

  it('pays their dues with a guest’s trip that they take themselves after all', async () => {
    const { rider, trip: cancelled } = await anAssignedTrip();
    await clock.advance({ minutes: 4 });
    await rider.cancelTaxiTrip({ id: cancelled.id });
    const { trip } = await aScheduledTrip({ rider, guest });
    const order = await anOrder(rider, { scheduledAt: inMinutes(90), guest: null });

    expect((await rider.changeTaxiTrip({ ...order, id: trip.id })).duesPaise).toBe(3000);
  });

  it('sees whom the trip is for in their list', async () => {
    const { rider } = await aScheduledTrip({ guest });

    expect((await rider.listTrips({ when: 'upcoming' })).items).toMatchObject([
      { guestName: 'Kamala Rao' },
    ]);
  });

  it('keeps the guest when they change only the time', async () => {
    const { rider, trip } = await aScheduledTrip({ guest });
    const order = await anOrder(rider, { scheduledAt: inMinutes(90) });

    expect((await rider.changeTaxiTrip({ ...order, id: trip.id })).guest).toMatchObject(guest);
  });

  it('erases the guest’s name and number by deleting their account', async () => {
    const { rider } = await aScheduledTrip({ guest });

    await rider.deleteMe();

    expect(await db.rows('SELECT guest FROM taxi_trips')).toEqual([{ guest: null }]);
  });
});

describe('after five trips for guests in a day', () => {
  async function aBookerOfFive() {
    const rider = await aUser();
    for (let count = 0; count < 5; count++) {
      await rider.cancelTaxiTrip({ id: (await bookTaxi(rider, { guest })).id });
    }
    return rider;
  }

  it('a sixth is refused', async () => {
    const rider = await aBookerOfFive();

    await expect(bookTaxi(rider, { guest })).rejects.toMatchObject({
      code: 'too_many_guest_trips',
    });
  });

  it('a scheduled trip cannot be turned into a sixth', async () => {
    const { rider, trip } = await aScheduledTrip({ rider: await aBookerOfFive() });
    const order = await anOrder(rider, { guest });

    await expect(rider.changeTaxiTrip({ ...order, id: trip.id })).rejects.toMatchObject({
      code: 'too_many_guest_trips',
    });
  });

  it('the next day allows more', async () => {
    const rider = await aBookerOfFive();
    await clock.advance({ hours: 24 });

    expect(await bookTaxi(rider, { guest })).toMatchObject({ status: 'requested' });
  });
});

it('tells the driver to collect cash from the guest', async () => {
  const { driver, trip } = await aTripInProgress({ guest });

  const { payments } = await driver.endTaxiTrip({ id: trip.id });

  expect(payments).toMatchObject([{ payerName: guest.name }]);
});
