import { setTimeout as pause } from 'node:timers/promises';
import { vehicleClassSchema, type TaxiTrip } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { indiranagar, koramangala, mgRoad, northOf } from '../places';
import type { City } from './city';
import { SPEED } from './clock';
import { unlessRefused, type Phone } from './phone';
import { choosePayment, settle, topUp, visitWallet } from './wallet';

export async function playRider(city: City, rider: Phone) {
  const { dice } = rider;
  while (city.phase === 'busy') {
    if (dice.chance(0.2)) await topUp(rider);
    if (dice.chance(0.1)) await visitWallet(rider);

    const booked = await bookTaxi(city, rider);
    if (!booked) continue;
    if (dice.chance(0.15)) {
      await pause(dice.below(500));
      await unlessRefused(rider.cancelTaxiTrip({ id: booked.id }));
    }

    const ended = await waitForEnd(rider, booked);
    if (dice.chance(0.4)) await settle(rider, ended.payments);
    city.tripsEnded++;
  }
}

async function bookTaxi(city: City, rider: Phone) {
  const { dice } = rider;
  const quote = await unlessRefused(
    rider.createQuote({
      stops: [northOf(koramangala, 1000 + dice.below(1500)), dice.pick([indiranagar, mgRoad])],
      scheduledAt: dice.chance(0.1) ? addSeconds(city.clock.now(), 3 * SPEED).toISOString() : null,
    }),
  );
  if (!quote) return undefined;

  const order = {
    quoteId: quote.id,
    vehicleClass: dice.pick(vehicleClassSchema.options),
    ...choosePayment(rider),
  };
  return rider.create((options) => rider.bookTaxi(order, options));
}

async function waitForEnd(rider: Phone, { id }: TaxiTrip) {
  for (;;) {
    await rider.waitForEvent();
    const trip = await rider.getTaxiTrip({ id });
    if (trip.endedAt) return trip;
  }
}
