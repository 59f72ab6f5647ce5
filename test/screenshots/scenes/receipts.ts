import { serverUrl } from '../../browser/harness/server';
import { acceptTrip, bookTaxi, completeTrip, goOnline } from '../../steps/taxi';
import { aNewPerson, type Scenes } from '../scene';

async function aRiderWithABusinessTrip() {
  const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' });
  const rider = await aNewPerson({ name: 'Asha Rao' });
  await rider.addCard({ token: 'tok_succeeds' });
  await rider.saveCompany({ name: 'Example Software', gstin: '29AAACE0000A1ZQ' });
  await goOnline(driver);
  const trip = await bookTaxi(rider, { paymentMethod: 'card' });
  await acceptTrip(driver, trip);
  await driver.emit('driver:online', { online: false });
  await completeTrip(driver, trip, serverUrl());
  await rider.tagTrip({ tripRef: trip.id, business: { note: 'Client visit' } });
  return rider;
}

export const scenes: Scenes = {
  async 'a rider shares a month for the office'(openPhone) {
    const { t, tap, see, shot, type, page } = await openPhone({
      signedInAs: await aRiderWithABusinessTrip(),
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
