import { beforeEach, expect, it } from 'vitest';
import {
  acceptTrip,
  airport,
  anAssignedTrip,
  anOnlineDriver,
  aTripInProgress,
  clock,
  hebbal,
  koramangala,
  mgRoad,
  mysuru,
  resetServer,
} from '../harness';

beforeEach(resetServer);

const toAirport = [koramangala, airport];

/** The rider has asked to go to the airport, which adds about 30 km. */
async function aRequest(aTrip = aTripInProgress) {
  const { rider, driver, trip } = await aTrip();
  const { id } = trip;
  const asked = await rider.changeStops({ id, stops: toAirport });
  const requestId = asked.stopRequest?.id ?? '';
  return {
    rider,
    driver,
    trip,
    asked,
    answer: (agrees: boolean) => driver.answerStopRequest({ id, requestId, agrees }),
  };
}

it('leaves the trip as it is until the driver answers', async () => {
  const { trip, asked } = await aRequest();

  expect(asked).toMatchObject({
    stops: trip.stops,
    fareEstimatePaise: trip.fareEstimatePaise,
    stopRequest: { status: 'open', stops: toAirport },
  });
});

it('asks the driver', async () => {
  const { driver } = await aRequest();

  expect(await driver.notificationKinds()).toContain('stops_requested');
});

it('takes the new route, at the estimate that both saw, when the driver agrees in time', async () => {
  const { asked, answer } = await aRequest();
  await clock.advance({ seconds: 119 });

  expect(await answer(true)).toMatchObject({
    stops: toAirport,
    fareEstimatePaise: asked.stopRequest?.fareEstimatePaise,
    stopRequest: null,
  });
});

it('takes a repeated yes as one', async () => {
  const { answer } = await aRequest();
  await answer(true);

  expect((await answer(true)).stopChanges).toHaveLength(1);
});

it('keeps the old route when the driver declines', async () => {
  const { trip, answer } = await aRequest();

  expect(await answer(false)).toMatchObject({
    stops: trip.stops,
    stopRequest: { status: 'declined' },
  });
});

it('tells the rider when two minutes pass with no answer', async () => {
  const { rider } = await aRequest();

  await clock.advance({ minutes: 2 });

  expect(await rider.notificationKinds()).toContain('stops_unanswered');
});

it('refuses a yes after two minutes', async () => {
  const { answer } = await aRequest();
  await clock.advance({ minutes: 2 });

  await expect(answer(true)).rejects.toMatchObject({ code: 'stop_request_gone' });
});

it('refuses a yes to a request that the rider has replaced with a longer one', async () => {
  const { rider, trip, answer } = await aRequest();
  await rider.changeStops({ id: trip.id, stops: [koramangala, mysuru] });

  await expect(answer(true)).rejects.toMatchObject({ code: 'stop_request_gone' });
});

it('lets the rider withdraw by sending the stops that the trip has', async () => {
  const { rider, trip } = await aRequest();

  expect((await rider.changeStops({ id: trip.id, stops: trip.stops })).stopRequest).toBeNull();
});

it('does not restart the two minutes for a request that is sent again', async () => {
  const { rider, trip, asked } = await aRequest();
  await clock.advance({ minutes: 1 });

  const again = await rider.changeStops({ id: trip.id, stops: toAirport });

  expect(again.stopRequest).toEqual(asked.stopRequest);
});

it('asks when two smaller changes together add over 10 km', async () => {
  const { rider, trip } = await aTripInProgress();
  await rider.changeStops({ id: trip.id, stops: [koramangala, hebbal] });

  const asked = await rider.changeStops({ id: trip.id, stops: [koramangala, hebbal, mgRoad] });

  expect(asked.stopRequest?.addedM).toBeLessThan(10_000);
});

it('does not put one driver’s request to the next driver', async () => {
  const { driver, trip } = await aRequest(anAssignedTrip);
  const next = await anOnlineDriver();
  await driver.cancelTaxiTrip({ id: trip.id, reason: 'other' });

  await acceptTrip(next, trip);

  expect((await next.getTaxiTrip({ id: trip.id })).stopRequest).toBeNull();
});

it('says nothing more of a request once the trip has ended', async () => {
  const { rider, driver, trip } = await aRequest();
  await driver.endTaxiTrip({ id: trip.id });

  await clock.advance({ minutes: 2 });

  expect(await rider.notificationKinds()).not.toContain('stops_unanswered');
});
