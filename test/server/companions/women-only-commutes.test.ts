import { beforeEach, describe, expect, it } from 'vitest';
import { aCommuter, aHost, at, sweep } from '../commutes/builders';
import { aScheduledTrip, clock, koramangala, resetServer, whitefield } from '../harness';
import { aWoman, aWomenOnlyRide } from './women';

beforeEach(resetServer);

const commuteRide = {
  departAt: at('12:00'),
  stops: [koramangala, whitefield],
  pricePerSeatPaise: 6000,
};

it('leaves a man’s new commute without a seat on a women-only ride', async () => {
  await aWomenOnlyRide(commuteRide);

  const { leg } = await aCommuter();
  await sweep();

  expect((await leg()).bookingId).toBeNull();
});

it('tells a man’s waiting commute nothing when a women-only ride is published', async () => {
  const { reload } = await aCommuter();
  await sweep();
  const before = await reload();

  await aWomenOnlyRide(commuteRide);
  await sweep();

  expect(await reload()).toEqual(before);
});

it('seats a woman’s waiting commute on it', async () => {
  const { booking } = await aCommuter({}, await aWoman());

  const { ride } = await aWomenOnlyRide(commuteRide);
  await sweep();

  expect((await booking()).rideId).toBe(ride.id);
});

describe('a women-only commute', () => {
  it('is refused to a passenger with no record', async () => {
    await expect(aCommuter({ womenOnly: true })).rejects.toMatchObject({
      code: 'woman_record_needed',
    });
  });

  it('passes over a cheaper ride that is open to all', async () => {
    await aHost({ pricePerSeatPaise: 5000 });
    const { ride } = await aWomenOnlyRide(commuteRide);

    const { booking } = await aCommuter({ womenOnly: true }, await aWoman());

    expect((await booking()).rideId).toBe(ride.id);
  });

  it('falls back to a taxi with a woman driver', async () => {
    const { taxi } = await aCommuter({ womenOnly: true, fallback: 'taxi' }, await aWoman());

    await clock.advanceTo(at('11:15'));

    expect((await taxi()).womanDriver).toBe(true);
  });

  it('gives up the seats that it took before it became one', async () => {
    await aHost();
    const { passenger, terms, commute, leg } = await aCommuter({}, await aWoman());

    await passenger.changeCommute({ ...terms, id: commute.id, womenOnly: true });

    expect((await leg()).bookingId).toBeNull();
  });

  it('stays one through an edit that does not mention it', async () => {
    const { passenger, terms, commute } = await aCommuter({ womenOnly: true }, await aWoman());

    const edited = await passenger.changeCommute({
      ...terms,
      id: commute.id,
      womenOnly: undefined,
    });

    expect(edited.womenOnly).toBe(true);
  });

  it('keeps its passenger from removing her record', async () => {
    const { passenger } = await aCommuter({ womenOnly: true }, await aWoman());

    await expect(passenger.removeWomanRecord()).rejects.toMatchObject({
      code: 'woman_record_in_use',
    });
  });
});

describe('a scheduled taxi that asks for a woman driver', () => {
  async function aTaxiWithAWoman() {
    const { stops, departAt: scheduledAt } = commuteRide;
    return aScheduledTrip({ rider: await aWoman(), stops, scheduledAt, womanDriver: true });
  }

  it('is offered only a women-only seat in its place', async () => {
    await aHost({ pricePerSeatPaise: 5000 });
    const { ride } = await aWomenOnlyRide(commuteRide);

    const { rider, trip } = await aTaxiWithAWoman();

    expect((await rider.getSeatSwap({ id: trip.id })).ride?.id).toBe(ride.id);
  });

  it('passes that wish on to the taxi that a commute books after it finds nobody', async () => {
    const { rider } = await aTaxiWithAWoman();
    const { legId, taxi } = await aCommuter({}, rider);
    await clock.advanceTo(at('11:45'));
    await clock.advanceTo(at('11:50'));

    await rider.bookLegTaxi({ id: legId });

    expect(await taxi()).toMatchObject({ scheduledAt: null, womanDriver: true });
  });
});
