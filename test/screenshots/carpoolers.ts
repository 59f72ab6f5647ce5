import { inMinutes } from '../browser/harness/server';
import { indiranagar, koramangala, whitefield } from '../places';
import { offerRide, type RideOverrides } from '../steps/carpool';
import { topUp } from '../steps/money';
import { aNewPerson } from './scene';

export const commute = { stops: [koramangala, indiranagar, whitefield], pricePerSeatPaise: 7000 };

export async function aPassenger() {
  const passenger = await aNewPerson({ name: 'Asha Rao' });
  await topUp(passenger, 100_000);
  return passenger;
}

export async function aRide(overrides: RideOverrides = {}, name = 'Ravi Kumar') {
  const host = await aNewPerson({ name, vehicleClass: 'sedan' });
  const ride = await offerRide(host, { departAt: await inMinutes(25), ...overrides });
  return { host, ride, withdraw: () => host.cancelRide({ id: ride.id }) };
}
