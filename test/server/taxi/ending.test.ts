import { computeFare, standardRules } from '@humraah/contract';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { aCompletedTrip, aTripInProgress, clock, driveTrip, resetServer, server } from '../harness';

beforeEach(resetServer);

describe('the bill', () => {
  it('is the formula on the metered distance and the time taken', async () => {
    const { driver, trip } = await aTripInProgress();
    await driveTrip(server.url, driver, trip, { durationS: 900, untilM: 3000 });

    const ended = await driver.endTaxiTrip({ id: trip.id });

    const fare = computeFare(standardRules.fares.mini, Number(ended.trackedDistanceM), 900);
    expect(ended.bill).toMatchObject({ ...fare, distanceSource: 'meter' });
  });

  it('has no note for a trip that went as quoted', async () => {
    const { trip } = await aCompletedTrip();

    expect(trip.bill?.difference).toBeNull();
  });

  it('explains in rupees a fare that is far above its quote', async () => {
    const { driver, trip } = await aTripInProgress();
    await clock.advance({ seconds: trip.durationS + 3600 });

    const { bill } = await driver.endTaxiTrip({ id: trip.id });

    expect(bill?.difference).toEqual({
      distanceM: 0,
      distancePaise: 0,
      durationS: 3600,
      timePaise: 6000,
    });
  });

  it('takes the quoted distance when the phone sent no pings', async () => {
    const { driver, trip } = await aTripInProgress();
    await clock.advance({ seconds: trip.durationS });

    const ended = await driver.endTaxiTrip({ id: trip.id });

    expect(ended).toMatchObject({
      finalFarePaise: trip.fareEstimatePaise,
      bill: { distanceSource: 'quote' },
    });
  });

  it('keeps the rates of the quote when they have risen since', async () => {
    const { driver, trip } = await aTripInProgress();
    const { fares } = server.ctx.rules;
    server.ctx.rules.fares = { ...fares, mini: fares.suv };
    onTestFinished(() => void (server.ctx.rules.fares = fares));
    await clock.advance({ seconds: trip.durationS });

    const ended = await driver.endTaxiTrip({ id: trip.id });

    expect(ended.finalFarePaise).toBe(trip.fareEstimatePaise);
  });
});
