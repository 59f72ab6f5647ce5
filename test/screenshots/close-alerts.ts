import { rideCheckReasonSchema } from '@humraah/contract';
import { aNewPerson } from './scene';

/**
 * A trip that an earlier scene left running falls silent, which alerts staff at night. That alert
 * would cover every staff screen in the scenes that follow.
 */
export async function closeRideCheckAlerts() {
  const verifier = await aNewPerson({ phone: '9845099999', name: 'Night Desk', isVerifier: true });
  const { items } = await verifier.listOpenAlerts();
  for (const { id, causes } of items) {
    if (!causes.every((cause) => rideCheckReasonSchema.safeParse(cause).success)) continue;
    await verifier.takeAlert({ id });
    await verifier.closeAlert({ id, note: 'Rang the traveller, who is fine.' });
  }
  verifier.socket.close();
}
