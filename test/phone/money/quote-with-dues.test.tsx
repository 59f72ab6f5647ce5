import { formatRupees } from '@humraah/contract';

import { indiranagar, koramangala } from '../../places';
import { aCard, runUpFee, topUp } from '../../steps/money';
import {
  anApprovedUser,
  aUser,
  eventually,
  launchApp,
  phone,
  screen,
  see,
  serverUrl,
  tap,
} from '../harness';

/** The rider owes ₹30, and pays by wallet. Gives the Mini's fare. */
async function openQuote(balancePaise: number) {
  const rider = await aUser();
  await rider.savePlace({ kind: 'home', place: indiranagar });
  await aCard(rider);
  await topUp(rider, balancePaise);
  await rider.setDefaultPayment({ paymentMethod: 'wallet' });
  await runUpFee(serverUrl(), rider, await anApprovedUser());
  await launchApp({ signedInAs: rider });
  await screen.findByLabelText(/^Pickup: /);
  await tap('Taxi to Home');
  const { fares } = await rider.createQuote({ stops: [koramangala, indiranagar] });
  return Number(fares[0]?.fareEstimatePaise);
}

it('suggests a top-up for the fare and the dues together', async () => {
  const farePaise = await openQuote(5000);

  await see(formatRupees(farePaise + 3000));

  expect(await see(`Top up ${formatRupees(farePaise + 3000 - 5000)}`)).toBeOnTheScreen();
});

it('books with a wallet that covers the fare but not the dues', async () => {
  await openQuote(12_000);
  await see(/^Your wallet covers the fare/);

  await tap(/^Book Mini/);

  await eventually(() => expect(phone.callsTo('POST /taxi/trips')).toHaveLength(1));
});
