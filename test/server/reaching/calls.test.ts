import { beforeEach, describe, expect, it } from 'vitest';
import {
  aBookedSeat,
  anAssignedTrip,
  aRequestedSeat,
  aUser,
  clock,
  inMinutes,
  resetServer,
  startTrip,
} from '../harness';

beforeEach(resetServer);

async function aTripWithCalls() {
  return anAssignedTrip({ rider: await aUser({ allowsCalls: true }) });
}

describe('a call on a taxi trip', () => {
  it('gives the driver the number of a rider who allows calls', async () => {
    const { rider, driver, trip } = await aTripWithCalls();

    const { phone } = await driver.startCall({ tripRef: trip.id });

    expect(phone).toBe(rider.user.phone);
  });

  it('is refused if the callee was never asked, even though the caller allows calls', async () => {
    const { rider, trip } = await aTripWithCalls();

    await expect(rider.startCall({ tripRef: trip.id })).rejects.toMatchObject({
      code: 'calls_not_allowed',
    });
  });

  it('is refused once the callee has withdrawn their consent', async () => {
    const { rider, driver, trip } = await aTripWithCalls();

    await rider.updateMe({ allowsCalls: false });

    await expect(driver.startCall({ tripRef: trip.id })).rejects.toMatchObject({
      code: 'calls_not_allowed',
    });
  });

  it('is refused after the pickup', async () => {
    const { driver, trip } = await aTripWithCalls();

    await startTrip(driver, trip);

    await expect(driver.startCall({ tripRef: trip.id })).rejects.toMatchObject({
      code: 'calls_closed',
    });
  });

  it('is refused to a driver who gave the trip up', async () => {
    const { driver, trip } = await aTripWithCalls();

    await driver.cancelTaxiTrip({ id: trip.id });

    await expect(driver.startCall({ tripRef: trip.id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('is the only reply that holds the number', async () => {
    const { rider, driver, trip } = await aTripWithCalls();

    const replies = [
      await driver.getTaxiTrip({ id: trip.id }),
      await driver.getChat({ tripRef: trip.id }),
    ];

    expect(JSON.stringify(replies)).not.toContain(rider.user.phone);
  });
});

describe('a call on a carpool', () => {
  async function aSeatWithCalls() {
    const seat = await aBookedSeat({ ride: { departAt: inMinutes(61) } });
    await seat.host.updateMe({ allowsCalls: true });
    return seat;
  }

  it('is refused more than an hour before boarding', async () => {
    const { passenger, booking } = await aSeatWithCalls();

    await expect(passenger.startCall({ tripRef: booking.id })).rejects.toMatchObject({
      code: 'calls_closed',
    });
  });

  it('gives the host’s number within the hour', async () => {
    const { host, passenger, booking } = await aSeatWithCalls();
    await clock.advance({ minutes: 2 });

    const { phone } = await passenger.startCall({ tripRef: booking.id });

    expect(phone).toBe(host.user.phone);
  });

  it('is refused for a request that the host has not accepted', async () => {
    const { host, passenger, booking } = await aRequestedSeat({
      ride: { departAt: inMinutes(30) },
    });
    await host.updateMe({ allowsCalls: true });

    await expect(passenger.startCall({ tripRef: booking.id })).rejects.toMatchObject({
      code: 'calls_closed',
    });
  });
});
