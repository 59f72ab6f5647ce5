import { readyReasons } from '@humraah/contract';
import type { Person } from '@humraah/dev-server/client/person';

import { aCard, runUpFare, topUp, type CardToken } from '../../steps/money';
import { aNewPerson, type OpenPhone, type Scenes } from '../scene';

const aDriver = () => aNewPerson({ vehicleClass: 'mini' });
const aVerifier = () => aNewPerson({ isVerifier: true });

async function payByCard(rider: Person, driver: Person, token?: CardToken) {
  await aCard(rider, token);
  await runUpFare(rider, driver, { paymentMethod: 'card' });
}

async function openProfile(openPhone: OpenPhone, signedInAs: Person) {
  const phone = await openPhone({ signedInAs });
  await phone.tap(phone.t('shell.tabs.Profile'));
  return phone;
}

export const scenes: Scenes = {
  async 'a driver leaves, and staff send their earnings'(openPhone) {
    const [driver, rider] = [await aDriver(), await aNewPerson()];
    await payByCard(rider, driver);
    await payByCard(rider, driver);
    await payByCard(await aNewPerson({ name: 'Venkatanarasimha Rajuvaripeta' }), driver);
    await runUpFare(rider, driver);
    await topUp(driver, 50_000);
    const leaving = await openProfile(openPhone, driver);
    await leaving.tap(leaving.t('profile.deletion.title'));
    await leaving.shot('01-pending-money');
    await driver.deleteMe();

    const { t, tap, type, shot } = await openProfile(openPhone, await aVerifier());
    await tap(t('staff.title'));
    await tap(t('staff.queues.payouts.title'));
    await shot('02-payouts');
    await tap(t('staff.payout.claim'));
    await shot('03-claim');
    await tap(t('staff.payout.claim'));
    await tap(t('staff.payout.markSent'));
    await type(t('staff.payout.reference'), 'x');
    await tap(t('staff.payout.confirm'));
    await shot('04-wrong-reference');
  },

  async 'a card keeps refusing a closed account’s money'(openPhone) {
    const rider = await aNewPerson();
    const { id: cardId } = await aCard(rider, 'tok_refund_fails');
    await rider.topUp({ amountPaise: 50_000, cardId });
    await rider.deleteMe();

    const { t, tap, shot, skipAhead } = await openProfile(openPhone, await aVerifier());
    for (let day = 1; day <= 7; day++) await skipAhead(24 * 3600);
    await tap(t('staff.title'));
    await tap(t('staff.queues.payouts.title'));
    await shot('card-refused');
  },

  async 'a debt and a suspension return with the number'(openPhone) {
    const [rider, verifier] = [await aNewPerson(), await aVerifier()];
    await payByCard(rider, await aDriver(), 'tok_declines');
    await verifier.suspendUser({ id: rider.id, reason: 'Abused a driver in chat.' });
    const { t, tap, shot } = await openProfile(openPhone, rider);
    await tap(t('profile.deletion.title'));
    await shot('05-delete-in-debt');
    await tap(t('profile.deletion.start'));
    await shot('06-confirmation');
    await rider.deleteMe();

    const again = await openPhone({ signedInAs: await aNewPerson({ phone: rider.user.phone }) });
    await again.tap(t('shell.tabs.Wallet'));
    await again.shot('07-returned-debt');

    const desk = await openProfile(openPhone, verifier);
    await desk.tap(t('staff.title'));
    await desk.tap(t('staff.queues.indebted.title'));
    await desk.shot('08-returned-debts');
    await desk.tap(t('staff.user.clearDebt.action'));
    await desk.shot('09-clear-debt');
  },

  async 'a driver’s new name is rejected'(openPhone) {
    const driver = await aDriver();
    await driver.updateMe({ name: 'Kiran Shetty' });
    const idCard = (await driver.listDocuments()).items.find(({ docType }) => docType === 'id');
    const { t, tap, see, shot } = await openProfile(openPhone, driver);
    const reason = readyReasons.mismatch.en;
    await (await aVerifier()).rejectDocument({ id: String(idCard?.id), reason });
    await tap(t('verification.title'));
    await see(t('verification.sendAgain.id'));
    await shot('10-id-rejected');
  },

  async 'a top-up’s reply is lost'(openPhone) {
    const user = await aNewPerson();
    await aCard(user);
    const { t, tap, see, shot, page } = await openPhone({ signedInAs: user });
    await page.route('**/wallet/topups', async (route) => {
      await route.fetch();
      await route.abort();
    });
    await tap(t('shell.tabs.Wallet'));
    await tap(t('money.wallet.topUp'));
    await tap('₹500');
    await tap(t('money.topUp.submit', { amount: '₹500' }));
    await see(t('shell.lateOutcome.topUp', { amount: '₹500' }));
    await shot('11-late-outcome');
  },
};
