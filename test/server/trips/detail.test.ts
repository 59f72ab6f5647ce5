import { beforeEach, describe, expect, it } from 'vitest';
import {
  aCompletedTrip,
  anAssignedTrip,
  aScheduledTrip,
  aTripInProgress,
  acceptTrip,
  anOnlineDriver,
  clock,
  completeTrip,
  hebbal,
  indiranagar,
  inMinutes,
  koramangala,
  mgRoad,
  resetServer,
} from '../harness';

beforeEach(resetServer);

describe('a taxi trip’s stop times', () => {
  const stops = [koramangala, indiranagar, mgRoad, hebbal];

  it('are the expected ones while it is scheduled', async () => {
    const { trip } = await aScheduledTrip({ stops });
    const arrival = inMinutes(60 + trip.durationS / 60);
    const onTheWay = expect.toSatisfy((time) => time > inMinutes(60) && time < arrival);

    expect(trip.stopTimes).toEqual([inMinutes(60), onTheWay, onTheWay, arrival]);
  });

  it('are its start and its end once it is completed', async () => {
    const { trip } = await aCompletedTrip();

    expect(trip.stopTimes).toEqual([trip.startedAt, trip.endedAt]);
  });

  it('are when the driver tapped, for a tap that waited for a signal', async () => {
    const { rider, driver, trip } = await aTripInProgress({ stops });
    const at = inMinutes(4);
    await clock.advance({ minutes: 9 });

    await driver.reachStop({ tripId: trip.id, stopIdx: 1, at });

    expect((await rider.getTaxiTrip({ id: trip.id })).stopTimes[1]).toBe(at);
  });

  it('are never in the future, whatever the driver’s phone says', async () => {
    const { rider, driver, trip } = await aTripInProgress({ stops });

    await driver.reachStop({ tripId: trip.id, stopIdx: 1, at: inMinutes(30) });

    expect((await rider.getTaxiTrip({ id: trip.id })).stopTimes[1]).toBe(inMinutes(0));
  });

  it('are when the car was there, also when its pings come late', async () => {
    const { rider, driver, trip } = await aTripInProgress({ stops });
    const pings = [koramangala, indiranagar, mgRoad].map(({ lat, lon }, idx) => ({
      tripId: trip.id,
      lat,
      lon,
      at: inMinutes(idx * 15),
    }));
    await clock.advance({ minutes: 40 });

    await driver.sendPings({ pings });

    expect((await rider.getTaxiTrip({ id: trip.id })).stopTimes).toEqual([
      ...pings.map(({ at }) => at),
      null,
    ]);
  });

  it('take the driver’s word for a stop that no ping reached', async () => {
    const { rider, driver, trip } = await aTripInProgress({ stops });
    await clock.advance({ minutes: 9 });

    await driver.reachStop({ tripId: trip.id, stopIdx: 1 });

    expect((await rider.getTaxiTrip({ id: trip.id })).stopTimes[1]).toBe(clock.now().toISOString());
  });
});

describe('a driver who accepted and then cancelled', () => {
  async function aTripFinishedByAnother() {
    const { rider, driver, trip } = await anAssignedTrip();
    const newDriver = await anOnlineDriver();
    await driver.cancelTaxiTrip({ id: trip.id, reason: 'vehicle_trouble' });
    await acceptTrip(newDriver, trip);
    await completeTrip(newDriver, await rider.getTaxiTrip({ id: trip.id }));
    return { rider, driver, newDriver, id: trip.id };
  }

  it('is named to the rider, with the reason', async () => {
    const { rider, driver, id } = await aTripFinishedByAnother();

    expect((await rider.getTaxiTrip({ id })).lostDrivers).toEqual([
      { name: driver.user.name, reason: 'vehicle_trouble' },
    ]);
  });

  it('keeps a cancelled card, with nothing of how the trip went on', async () => {
    const { driver, id } = await aTripFinishedByAnother();

    expect((await driver.listTrips({ when: 'past' })).items).toMatchObject([
      {
        id,
        status: 'cancelled',
        giveUpReason: 'vehicle_trouble',
        amountPaise: 0,
        vehicle: null,
        nextAction: null,
      },
    ]);
  });

  it('can still report a problem', async () => {
    const { driver, id } = await aTripFinishedByAnother();

    await driver.reportProblem({ tripRef: id, topic: 'safety', text: 'Threats in chat' });

    expect((await driver.listReports({ tripRef: id })).items).toMatchObject([{ status: 'open' }]);
  });

  it('is not named to their replacement', async () => {
    const { newDriver, id } = await aTripFinishedByAnother();

    expect((await newDriver.getTaxiTrip({ id })).lostDrivers).toEqual([]);
  });
});
