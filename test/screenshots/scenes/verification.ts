import { readyReasons } from '@humraah/contract';

import { approvePending, sendAllDocuments } from '../../steps/verification';
import { aNewPerson, type Phone, type Scenes } from '../scene';

async function openVerification({ t, tap, see }: Phone) {
  await tap(t('shell.tabs.Profile'));
  await tap(t('verification.title'));
  await see(t('verification.aboutYou'));
}

export const scenes: Scenes = {
  async 'a new user sends documents'(openPhone) {
    const phone = await openPhone({
      signedInAs: await aNewPerson(),
      permissions: { camera: 'blocked' },
    });
    const { t, tap, type, see, shot } = phone;
    await openVerification(phone);
    await shot('01-checklist');
    await tap(t('verification.photograph.id'));
    await shot('02-guide');
    await tap(t('profile.photo.take'));
    await shot('03-camera-blocked');
    await phone.pickPhoto(t('profile.photo.choose'));
    await shot('04-check-photo');

    await phone.goOffline();
    await tap(t('verification.send.submit'));
    await shot('05-not-sent');
    await phone.goOnline();
    await phone.page.route('**/me/verifications', async (route) => {
      if (route.request().method() === 'POST') await shot('06-uploading');
      await route.continue();
    });
    await tap(t('verification.send.submit'));
    await see(t('verification.photograph.licence'));

    await tap(t('verification.document.vehicle_rc'));
    await shot('07-vehicle-form');
    await type(t('verification.vehicle.plate'), 'KA 01');
    await type(t('verification.vehicle.make'), 'Maruti');
    await tap(t('common.continue'));
    await shot('08-vehicle-errors');
  },

  async 'documents are reviewed'(openPhone) {
    const [owner, verifier] = [await aNewPerson(), await aNewPerson({ isVerifier: true })];
    const { licence } = await sendAllDocuments(owner, {
      plate: `KA 05 MJ 1${owner.user.phone.slice(-3)}`,
    });
    const phone = await openPhone({ signedInAs: owner });
    const { t, tap, see, shot } = phone;
    await openVerification(phone);
    await shot('09-pending');

    await verifier.rejectDocument({
      id: licence.id,
      reason: readyReasons.blurred.en,
    });
    await approvePending(verifier, owner);
    await see(t('verification.sendAgain.licence'));
    await shot('10-rejected');
    await tap(t('verification.sendAgain.licence'));
    await phone.pickPhoto(t('profile.photo.take'));
    await tap(t('verification.send.submit'));
    await see(t('verification.summary.pending.title'));

    await approvePending(verifier, owner);
    await phone.relaunch();
    await openVerification(phone);
    await shot('11-approved');
    await tap(t('verification.document.licence'));
    await shot('12-sent-document');
    await tap(t('common.back'));
    await tap(t('verification.vehicle.change', { name: 'White Maruti Swift' }));
    await shot('13-change-vehicle');
  },
};
