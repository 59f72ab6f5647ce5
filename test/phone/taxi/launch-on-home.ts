import type { Person } from '@humraah/dev-server/client/person';

import { aUser, indiranagar, launchApp, screen } from '../harness';

/** Opens Home, with the pickup found, for a rider whose Home is in Indiranagar. */
export async function launchAsReturningRider(given?: Person) {
  const rider = given ?? (await aUser());
  await rider.savePlace({ kind: 'home', place: indiranagar });
  await launchApp({ signedInAs: rider });
  await screen.findByLabelText(/^Pickup: /);
  return rider;
}
