import { aCard, runUpFee } from '../../steps/money';
import {
  anApprovedUser,
  aUser,
  doubleTap,
  launchApp,
  openScreen,
  phone,
  see,
  serverUrl,
  tap,
} from '../harness';

it('sends one payment when Pay is tapped twice', async () => {
  const rider = await aUser();
  await aCard(rider);
  await runUpFee(serverUrl(), rider, await anApprovedUser());
  const [fee] = (await rider.getWallet()).toPay;
  await launchApp({ signedInAs: rider });
  await openScreen('Pay', { paymentId: String(fee?.id) });
  await tap('Pay now');
  await tap(/^Visa/);

  await doubleTap('Pay ₹30');

  await see('Done');
  expect(phone.callsTo(`POST /payments/${fee?.id}/pay`)).toHaveLength(1);
});
