import { createPerson, type Person } from '@humraah/dev-server/client/person';
import { runUpFee } from './money';

/**
 * The rider leaves a ₹30 fee unpaid and deletes the account. Returns their number's new account.
 */
export async function returnWithDebt(serverUrl: string, rider: Person, driver: Person) {
  await runUpFee(serverUrl, rider, driver);
  await rider.deleteMe();
  return createPerson(serverUrl, { phone: rider.user.phone });
}

/** Claims a payout and records its transfer. */
export async function sendPayout(verifier: Person, id: string, reference = '706800000001') {
  await verifier.claimPayout({ id });
  return verifier.markPayoutSent({ id, reference });
}
