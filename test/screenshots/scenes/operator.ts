import { istDate } from '@humraah/contract';

import { inMinutes, serverUrl } from '../../browser/harness/server';
import { sendDocument } from '../../steps/verification';
import { aNewPerson, type Scenes } from '../scene';

export const scenes: Scenes = {
  async 'a licence with no expiry date'(openPhone) {
    const verifier = await aNewPerson({ isVerifier: true });
    const { id } = await sendDocument(await aNewPerson({ name: 'Suresh Gowda' }), 'licence');
    await verifier.approveDocument({ id });
    const { t, tap, shot } = await openPhone({ signedInAs: verifier });
    await tap(t('shell.tabs.Profile'));
    await tap(t('staff.title'));
    await tap(t('staff.queues.documents.title'));
    await tap(t('staff.document.lists.undated'));
    await shot('undated-queue');
    // The drivers of earlier scenes may stand ahead in the queue.
    await tap(t('verification.document.licence'));
    await tap(t('staff.document.expiry.add'));
    await shot('undated-sheet');
  },

  async 'a licence that expires soon'(openPhone) {
    const owner = await aNewPerson({ name: 'Imran Sheikh', idVerified: true });
    const verifier = await aNewPerson({ isVerifier: true });
    const { id } = await sendDocument(owner, 'licence');
    const desk = await openPhone({ signedInAs: verifier });
    const { t } = desk;
    await desk.tap(t('shell.tabs.Profile'));
    await desk.tap(t('staff.title'));
    await desk.tap(t('staff.queues.documents.title'));
    await desk.tap('Imran Sheikh');
    await desk.shot('00-review');
    await desk.tap(t('staff.document.expiry.open'));
    await desk.type(t('staff.document.expiry.label'), '31/02/2040');
    await desk.tap(t('staff.document.approve'));
    await desk.shot('01-wrong-date');

    const expiresOn = istDate(new Date(await inMinutes(10 * 24 * 60)));
    await verifier.approveDocument({ id, expiresOn });
    const { tap, see, shot } = await openPhone({ signedInAs: owner });
    await tap(t('shell.tabs.Profile'));
    await tap(t('verification.title'));
    await see(t('verification.expiry.renew'));
    await shot('02-expires-soon');

    await sendDocument(owner, 'licence');
    const later = await openPhone({ signedInAs: verifier });
    await later.tap(t('shell.tabs.Profile'));
    await later.tap(t('staff.title'));
    await later.tap(t('staff.queues.documents.title'));
    await later.tap('Imran Sheikh');
    await later.shot('02-renewal');
    await later.tap(t('staff.document.approve'));
    await later.see(t('staff.document.expiry.title'));
    await later.shot('02-renewal-date');
  },

  async 'the legal pages and their links'(openPhone) {
    const signedOut = await openPhone();
    await signedOut.see(signedOut.t('profile.help.pages.privacy'));
    await signedOut.shot('03-sign-in');

    const { t, tap, see, scrollTo, shot, page } = await openPhone({
      signedInAs: await aNewPerson(),
    });
    await tap(t('shell.tabs.Profile'));
    await tap(t('profile.help.title'));
    await see(t('profile.help.grievance'));
    await shot('04-help');
    await scrollTo(t('profile.help.pages.delete-account'));
    await shot('05-help-links');
    await page.goto(`${serverUrl()}/privacy`);
    await shot('06-privacy');
    await page.goto(`${serverUrl()}/delete-account`);
    await page.locator('nav').scrollIntoViewIfNeeded();
    await shot('07-delete-account');
  },
};
