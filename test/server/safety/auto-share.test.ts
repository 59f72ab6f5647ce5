import type { AutoShare } from '@humraah/contract';
import { beforeEach, expect, it } from 'vitest';
import {
  aBookedSeat,
  anApprovedUser,
  aTripInProgress,
  clock,
  inMinutes,
  offerRide,
  resetServer,
} from '../harness';
import { AMMA, aRiderWithContact, sentTexts } from './sos-steps';

beforeEach(resetServer);

it('texts a contact nothing until that is chosen', async () => {
  await clock.advanceTo('2027-03-09T23:00:00+05:30');

  await aTripInProgress({ rider: (await aRiderWithContact()).rider });

  expect(await sentTexts('trip_link')).toEqual([]);
});

it.each<[AutoShare, string, number]>([
  ['always', '12:00', 1],
  ['night', '12:00', 0],
  ['night', '20:55', 1],
  ['night', '23:00', 1],
])('with "%s", a taxi that starts at %s sends %i text', async (autoShare, time, count) => {
  await clock.advanceTo(`2027-03-09T${time}:00+05:30`);
  const { rider, contact } = await aRiderWithContact();
  await rider.changeContact({ id: contact.id, autoShare });

  await aTripInProgress({ rider });

  expect(await sentTexts('trip_link')).toHaveLength(count);
});

it('texts a passenger’s contact the booking’s own link when the ride starts', async () => {
  const { host, ride, passenger, booking } = await aBookedSeat();
  const { id } = await passenger.addContact(AMMA);
  await passenger.changeContact({ id, autoShare: 'always' });
  await clock.advanceTo(ride.departAt);

  await host.startRide({ id: ride.id });

  const { url } = await passenger.createShareLink({ tripRef: booking.id });
  expect(await sentTexts('trip_link')).toMatchObject([
    { phone: AMMA.phone, text: expect.stringContaining(new URL(url).pathname) },
  ]);
});

it('stops at 20 texts in an hour for a host who keeps starting and cancelling rides', async () => {
  const host = await anApprovedUser();
  for (const digit of [1, 2, 3, 4, 5]) {
    const { id } = await host.addContact({ name: 'Stranger', phone: `984501234${digit}` });
    await host.changeContact({ id, autoShare: 'always' });
  }

  for (let count = 0; count < 5; count++) {
    const { id } = await offerRide(host, { departAt: inMinutes(20) });
    await host.startRide({ id });
    await host.cancelRide({ id, reason: 'Change of plan' });
  }

  expect(await sentTexts('trip_link')).toHaveLength(20);
});
