import { anApprovedUser, aUser, inMinutes, offerRide, type RideOverrides } from '../harness';

export function aWoman() {
  return aUser({ isWoman: true });
}

export async function aWomenOnlyRide(overrides: RideOverrides = {}) {
  const host = await anApprovedUser({ name: 'Kavya Reddy', isWoman: true });
  const ride = await offerRide(host, { departAt: inMinutes(30), womenOnly: true, ...overrides });
  return { host, ride };
}
