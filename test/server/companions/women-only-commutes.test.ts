import { beforeEach, expect, it } from 'vitest';
import { aCommuter, at, sweep } from '../commutes/builders';
import { koramangala, resetServer, whitefield } from '../harness';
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
