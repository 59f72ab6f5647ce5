import { formatRupees } from '@humraah/contract';

import { indiranagar } from '../../places';
import { aCard, runUpFee, topUp } from '../../steps/money';
import {
  anApprovedUser,
  aUser,
  eventually,
  launchApp,
  phone,
  see,
  serverUrl,
  tap,
} from '../harness';

/** The rider owes ₹30, and pays by wallet. */
async function openQuote(balancePaise: number) {
  const rider = await aUser();
  await rider.savePlace({ kind: 'home', place: indiranagar });
  await aCard(rider);
  await topUp(rider, balancePaise);
  await rider.setDefaultPayment({ paymentMethod: 'wallet' });
  await runUpFee(serverUrl(), rider, await anApprovedUser());
  await launchApp({ signedInAs: rider });
  await tap('Taxi to Home');
}

it('suggests a top-up for the fare and the dues together', async () => {
  await openQuote(5000);

  const sum = await see(/^₹\d+ fare \+ ₹30 earlier dues$/);

  const farePaise = parseInt(String(sum.props.children).slice(1)) * 100;
  expect(await see(`Top up ${formatRupees(farePaise + 3000 - 5000)}`)).toBeOnTheScreen();
});

it('books with a wallet that covers the fare but not the dues', async () => {
  await openQuote(12_000);
  await see(/^Your wallet covers the fare/);

  await tap(/^Book Mini/);

  await eventually(() => expect(phone.callsTo('POST /taxi/trips')).toHaveLength(1));
});
