import { aCard, type CardToken } from '../../steps/money';
import { aUser, launchApp, openScreen, see } from '../harness';

/** The form is ready to add ₹500 by card. */
export async function openTopUp(token?: CardToken) {
  const user = await aUser();
  await aCard(user, token);
  await launchApp({ signedInAs: user });
  await openScreen('TopUp', { amountPaise: 50_000 });
  await see(/^Visa/);
  return user;
}
