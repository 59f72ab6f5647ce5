import { aCard, runUpFare, topUp } from '../../steps/money';
import { sendDocument } from '../../steps/verification';
import { aNewPerson, SMALLEST_PHONE, type Phone, type Scenes } from '../scene';

async function openQueue({ t, tap }: Phone, queue: 'documents' | 'reports') {
  await tap(t('shell.tabs.Profile'));
  await tap(t('staff.title'));
  await tap(t(`staff.queues.${queue}.title`));
}

export const scenes: Scenes = {
  async 'a top-up over the cap, a default card and a second contact'(openPhone) {
    const user = await aNewPerson();
    await topUp(user, 1_000_000);
    await topUp(user, 1_000_000);
    await aCard(user, 'tok_needs_bank');
    await aCard(user, 'tok_declines');
    await user.addContact({ name: 'Amma', phone: '9845012345' });
    const { t, tap, type, see, shot, scrollTo } = await openPhone({
      signedInAs: user,
      size: { width: 360, height: 480 },
    });
    await tap(t('shell.tabs.Wallet'));
    await tap(t('money.wallet.topUp'));
    await type(t('money.topUp.amount'), '500');
    await scrollTo(t('money.addCard'));
    await shot('01-top-up-scrolled');
    await tap(t('money.topUp.submit', { amount: '₹500' }));
    await shot('02-top-up-refused');
    await tap(t('common.back'));

    await tap(t('shell.tabs.Profile'));
    await tap(t('money.methods.title'));
    await tap(t('money.methods.remove', { card: 'Visa •••• 3220' }));
    await shot('03-remove-default-card');
    await tap(t('common.notNow'));
    await tap(t('common.back'));

    await tap(t('profile.contacts.title'));
    await tap(t('profile.contacts.add'));
    await type(t('profile.contacts.name'), 'Lakshmi');
    await type(t('profile.contacts.phone'), '98450 12345');
    await tap(t('common.save'));
    await see(/.Amma/);
    await shot('04-second-contact');
  },

  async 'staff meet suspended, deleted and renamed users'(openPhone) {
    const verifier = await aNewPerson({ isVerifier: true });
    const rider = await aNewPerson({ name: 'Venkatanarasimha Raju' });
    const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' });
    const { tripRef } = await runUpFare(rider, driver);
    await rider.reportProblem({ tripRef: String(tripRef), topic: 'safety', text: 'He shouted.' });
    await verifier.suspendUser({ id: driver.id, reason: 'Abuse' });
    await sendDocument(rider);

    const small = await openPhone({ signedInAs: verifier, ...SMALLEST_PHONE });
    await openQueue(small, 'reports');
    await small.tap('He shouted.');
    await small.scrollTo(small.t('staff.user.suspend.action'));
    await small.shot('05-report-people');
    await small.scrollTo(/^निलंबित$/);
    await small.shot('05-report-suspended');

    const phone = await openPhone({ signedInAs: verifier });
    const { t, tap, see, shot } = phone;
    await openQueue(phone, 'documents');
    await tap(t('verification.document.id'));
    await see(t('staff.document.claimed'));
    await rider.updateMe({ name: 'Kiran Shetty' });
    await tap(t('staff.document.approve'));
    await see('Kiran Shetty');
    await shot('06-renamed');
    await rider.deleteMe();
    await tap(t('staff.document.approve'));
    await see(t('staff.document.gone'));
    await shot('07-case-gone');
  },
};
