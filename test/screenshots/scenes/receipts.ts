import { aNewPerson, samplePerson, type Scenes } from '../scene';

export const scenes: Scenes = {
  async 'a rider shares a month for the office'(openPhone) {
    const { t, tap, see, shot, type, page } = await openPhone({
      signedInAs: await samplePerson('rider'),
    });
    await tap(t('shell.tabs.Trips'));
    await tap(t('trips.when.past'));
    await shot('past');
    await tap(t('receipts.month'));
    await shot('choose-month');
    await tap(t('receipts.allMonths'));
    await tap(t('receipts.title'));
    await see(/Example Software/);
    await shot('share-month');
    await Promise.all([page.waitForEvent('download'), tap(t('receipts.shareAs.pdf'))]);

    await tap(t('receipts.company.title'));
    await type(t('receipts.company.gstin'), '29AAACE0000A1');
    await tap(t('common.save'));
    await shot('company');
  },

  async 'a rider has no receipts'(openPhone) {
    const { t, tap, see, shot } = await openPhone({ signedInAs: await aNewPerson() });
    await tap(t('shell.tabs.Trips'));
    await tap(t('trips.when.past'));
    await tap(t('receipts.business'));
    await tap(t('receipts.title'));
    await see(t('receipts.noneYet'));
    await shot('no-receipts');
  },
};
