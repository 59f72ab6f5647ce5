import type { Context } from '@humraah/backend/context';
import { addCard } from '@humraah/backend/service/money/cards';
import { topUp } from '@humraah/backend/service/money/top-up';
import { markNotificationsRead } from '@humraah/backend/service/notifications/inbox';
import { addContact } from '@humraah/backend/service/profile/contacts';
import { savePlace } from '@humraah/backend/service/profile/saved-places';
import { SIMULATED, type Cast } from './cast';
import { daysAgo, sharePastRide, takePastTaxi } from './past';
import { places } from './places';
import { COMMUTE, TIMETABLE, WOMEN_ONLY_RUN } from './timetable';

const { airport, btmLayout, hsrLayout, indiranagar, jayanagar, koramangala, manyata, mgRoad } =
  places;

export async function setUpSampleRider(ctx: Context, { rider }: Cast): Promise<void> {
  const past = daysAgo(ctx, 14);
  await savePlace(past, rider, {
    kind: 'home',
    name: '',
    place: hsrLayout,
    pickupNote: 'Tower B, Gate 2',
  });
  await savePlace(past, rider, { kind: 'work', name: '', place: manyata, pickupNote: '' });
  await savePlace(past, rider, { kind: 'other', name: 'Amma’s', place: jayanagar, pickupNote: '' });
  await addContact(past, rider, { name: 'Rohan Sharma', phone: '+919000000100' });
  const card = await addCard(past, rider, 'tok_succeeds');
  await topUp(past, rider, { amountPaise: 200_000, cardId: card.id });
}

export async function takePastTaxis(ctx: Context, cast: Cast): Promise<void> {
  const { rider: riderId, driver: driverId } = cast;
  for (const [idx, key] of SIMULATED.drivers.entries()) {
    await takePastTaxi(daysAgo(ctx, 13, 9 + idx), {
      riderId: cast.sneha,
      driverId: cast[key],
      stops: [btmLayout, koramangala],
      stars: 5,
    });
  }
  await takePastTaxi(daysAgo(ctx, 12, 5, 40), {
    riderId,
    driverId: cast.harpreet,
    stops: [hsrLayout, airport],
    paymentMethod: 'card',
    stars: 5,
    comment: 'Early, and helped with the bags.',
  });
  await takePastTaxi(daysAgo(ctx, 9, 21, 15), {
    riderId,
    driverId,
    stops: [airport, indiranagar, hsrLayout],
    paymentMethod: 'card',
    stars: 5,
    comment: 'Spotless car.',
  });
  await takePastTaxi(daysAgo(ctx, 5, 11, 5), {
    riderId,
    driverId: cast.suresh,
    stops: [hsrLayout, jayanagar],
    stars: 4,
  });
  await takePastTaxi(daysAgo(ctx, 3, 14, 20), {
    riderId: cast.nikhil,
    driverId,
    stops: [jayanagar, mgRoad],
    paymentMethod: 'upi',
    stars: 4,
  });
  await takePastTaxi(daysAgo(ctx, 1, 10, 35), {
    riderId: cast.sneha,
    driverId,
    stops: [btmLayout, indiranagar],
    stars: 5,
  });
  await takePastTaxi(daysAgo(ctx, 1, 19, 50), {
    riderId,
    driverId,
    stops: [mgRoad, koramangala],
    paymentMethod: 'wallet',
  });
}

export async function sharePastRides(ctx: Context, cast: Cast): Promise<void> {
  await sharePastRide(daysAgo(ctx, 4, 8, 45), cast.host, COMMUTE, [
    { passengerId: cast.rider, paymentMethod: 'wallet', stars: 5 },
    { passengerId: cast.nikhil, paymentMethod: 'upi', stars: 4 },
    { passengerId: cast.sneha, paymentMethod: 'cash', stars: 5 },
  ]);
  await sharePastRide(daysAgo(ctx, 15), cast.meghna, WOMEN_ONLY_RUN, [
    {
      passengerId: cast.nisha,
      paymentMethod: 'cash',
      stars: 5,
      comment: 'A calm, careful driver.',
    },
    { passengerId: cast.sneha, paymentMethod: 'upi', stars: 4, comment: 'She waited for me.' },
  ]);
  // The last few hosts get no past rides, so that they appear as new hosts with no rating.
  for (const [idx, run] of TIMETABLE.slice(0, 7).entries()) {
    await sharePastRide(daysAgo(ctx, 6 + idx), cast[run.host], run, [
      { passengerId: cast.nikhil, paymentMethod: 'cash', stars: 5, comment: 'Left on time.' },
      { passengerId: cast.sneha, paymentMethod: 'upi', stars: 5 - (idx % 2) },
    ]);
  }
}

export async function readOldNotifications(
  ctx: Context,
  { rider, driver, host }: Cast,
): Promise<void> {
  for (const userId of [rider, driver, host]) await markNotificationsRead(ctx, userId);
}
