import { drawDocument } from '@humraah/dev-server/draw-document';

import { indiranagar, koramangala } from '../../places';
import { runUpFare, topUp } from '../../steps/money';
import { earnFlag, oweCommissionByUpi } from '../../steps/staff';
import { acceptTrip, bookTaxi, goOnline, startTrip } from '../../steps/taxi';
import { asUpload, sendRc, swift } from '../../steps/verification';
import { aNewPerson, type OpenPhone, type Scenes } from '../scene';

const aDriver = (name = 'Ravi Kumar') => aNewPerson({ name, vehicleClass: 'mini' });

async function openDesk(openPhone: OpenPhone) {
  const phone = await openPhone({ signedInAs: await aNewPerson({ isVerifier: true }) });
  await phone.tap(phone.t('shell.tabs.Profile'));
  await phone.tap(phone.t('staff.title'));
  return phone;
}

export const scenes: Scenes = {
  async 'a verifier reviews documents'(openPhone) {
    const owner = await aNewPerson({ name: 'Imran Sheikh' });
    const { id: vehicleId } = await owner.addVehicle(swift);
    const licence = await drawDocument('Driving licence', ['IMRAN SHEIKH', 'Valid till 04-2039']);
    const rc = await drawDocument('Registration certificate', [
      'KA01AB1234',
      'MARUTI SWIFT, WHITE',
    ]);
    await owner.sendDocument({ docType: 'licence' }, asUpload(licence));
    await owner.sendDocument({ docType: 'vehicle_rc', vehicleId }, asUpload(rc));

    const { t, tap, see, shot, page } = await openDesk(openPhone);
    await shot('01-desk');
    await tap(t('staff.queues.documents.title'));
    await shot('02-documents');
    await tap(t('verification.document.licence'));
    await shot('03-licence');
    await page.mouse.dblclick(220, 200, { delay: 40 });
    await shot('04-zoomed');
    await tap(t('staff.document.approve'));
    await tap(t('verification.document.vehicle_rc'));
    await shot('05-rc');
    await tap(t('staff.document.reject'));
    await tap(t('staff.document.reasons.blurred'));
    await shot('06-reject');
    await tap(t('staff.document.confirmReject'));
    await see(t('staff.document.rejected'));
  },

  async 'staff answer reports'(openPhone) {
    const [rider, driver] = [await aNewPerson(), await aDriver()];
    await topUp(rider, 50_000);
    const { tripRef } = await runUpFare(rider, driver, { paymentMethod: 'wallet' });
    await rider.reportProblem({
      tripRef: String(tripRef),
      topic: 'fare',
      text: 'The driver ended the trip before we had moved, and I was still charged.',
    });
    await goOnline(driver);
    const stuck = await bookTaxi(rider);
    await acceptTrip(driver, stuck);
    await startTrip(driver, stuck);
    await rider.reportProblem({
      tripRef: stuck.id,
      topic: 'safety',
      text: 'I got out, but the trip is still running.',
    });

    const { t, tap, shot } = await openDesk(openPhone);
    await tap(t('staff.queues.reports.title'));
    await shot('07-reports');
    await tap(t('trips.report.topic.safety'));
    await shot('08-stuck-trip');
    await tap(t('common.back'));
    await tap(t('trips.report.topic.fare'));
    await shot('09-report');
    await tap(t('staff.report.refund.action'));
    await shot('10-refund');
    await tap(t('common.close'));
    await tap(t('staff.report.answer'));
    await shot('11-answer');
  },

  async 'staff suspend a flagged driver'(openPhone) {
    await earnFlag(await aDriver('Suresh Gowda'), await aNewPerson());
    const { t, tap, type, shot } = await openDesk(openPhone);
    await tap(t('staff.queues.flagged.title'));
    await shot('12-flagged');
    await tap(t('staff.user.suspend.action'));
    await shot('13-suspend');
    await type(t('staff.reason'), 'Repeated reports of unsafe driving.');
    await tap(t('staff.user.suspend.confirm'));
    await shot('14-empty-queue');
  },

  async 'staff confirm commission'(openPhone) {
    const [host, passenger] = [await aDriver('Kavya Menon'), await aNewPerson()];
    const { expiresAt } = await passenger.createQuote({ stops: [koramangala, indiranagar] });
    await oweCommissionByUpi(host, passenger, expiresAt);

    const { t, tap, shot } = await openDesk(openPhone);
    await tap(t('staff.queues.commission.title'));
    await shot('17-commission');
    await tap(t('staff.commission.action'));
    await shot('17-commission-reference');
    await tap(t('common.close'));
    await tap(t('common.back'));
    await tap(t('staff.queues.suspended.title'));
    await shot('18-suspended');
  },

  async 'a verifier moves a sold car to its buyer'(openPhone) {
    const seller = await aDriver();
    await sendRc(await aNewPerson({ name: 'Farhan Ali' }), { plate: seller.vehicle?.plate });

    const { t, tap, see, shot } = await openDesk(openPhone);
    await tap(t('staff.queues.documents.title'));
    await tap('Farhan Ali');
    await shot('19-sold-car');
    await tap(t('staff.document.approve'));
    await shot('20-move-plate');
    await tap(t('staff.document.plate.confirm'));
    await see(t('staff.document.approved'));
  },
};
