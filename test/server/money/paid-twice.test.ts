import { afterEach, beforeEach, expect, it } from 'vitest';
import { aCompletedTrip, expectMoneyToAddUp, resetServer, topUp } from '../harness';
import { aFee } from './builders';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

it('returns a collected due once, however often its payee confirms that UPI came too', async () => {
  const { payer, payee, payment } = await aFee({ amountPaise: 2800 });
  await topUp(payer, 50_000);
  await aCompletedTrip({ rider: payer, paymentMethod: 'wallet' });
  const beforePaise = await payer.balancePaise();

  await payee.markReceived({ id: payment.id, method: 'upi' });
  await payee.markReceived({ id: payment.id, method: 'upi' });

  expect(await payer.balancePaise()).toBe(beforePaise + 2800);
});
