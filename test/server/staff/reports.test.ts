import { beforeEach, describe, expect, it } from 'vitest';
import {
  aCompletedRide,
  aCompletedTrip,
  anApprovedUser,
  anAssignedTrip,
  aStartedRide,
  aTripInProgress,
  aVerifier,
  clock,
  expectMoneyToAddUp,
  resetServer,
  type TestPerson,
} from '../harness';

beforeEach(resetServer);

async function report(reporter: TestPerson, tripRef: string, topic: 'fare' | 'safety' = 'fare') {
  const { id } = await reporter.reportProblem({ tripRef, topic, text: 'Please look at this' });
  return { id, verifier: await aVerifier() };
}

async function aReportedFare() {
  const { rider, trip } = await aCompletedTrip({ paymentMethod: 'wallet', balancePaise: 50_000 });
  return { rider, trip, paymentId: trip.payments[0]!.id, ...(await report(rider, trip.id)) };
}

describe('a report', () => {
  it('comes with its trip and its payments', async () => {
    const { verifier, id, trip, paymentId } = await aReportedFare();

    expect(await verifier.getReportCase({ id })).toMatchObject({
      trip: {
        id: trip.id,
        driver: { id: trip.driverId },
        fare: { billed: { farePaise: trip.finalFarePaise } },
      },
      payments: [{ id: paymentId }],
    });
  });

  it('says who is suspended and who has deleted their account', async () => {
    const { verifier, id, trip, rider } = await aReportedFare();
    await verifier.suspendUser({ id: String(trip.driverId), reason: 'Overcharging' });
    await rider.updateMe({ upiId: 'asha@okaxis' });
    await rider.deleteMe();

    expect((await verifier.getReportCase({ id })).trip).toMatchObject({
      traveller: { accountState: 'deleted' },
      driver: { accountState: 'suspended' },
    });
  });

  it('shows the quoted and driven lines, the times and who ended the trip', async () => {
    const { verifier, id, trip } = await aReportedFare();

    expect((await verifier.getReportCase({ id })).trip).toMatchObject({
      polyline: trip.polyline,
      drivenPolyline: trip.drivenPolyline,
      times: expect.arrayContaining([{ step: 'ended', at: trip.endedAt }]),
      endedBy: 'driver',
    });
  });

  it('about safety goes before older ones', async () => {
    const { verifier, rider, trip } = await aReportedFare();

    await report(rider, trip.id, 'safety');

    expect((await verifier.listOpenReports()).items).toMatchObject([
      { topic: 'safety' },
      { topic: 'fare' },
    ]);
  });

  it('is hidden from the member of staff who drove the trip', async () => {
    const driver = await anApprovedUser({ isVerifier: true });
    const { rider, trip } = await anAssignedTrip({ driver });

    const { id } = await report(rider, trip.id);

    await expect(driver.getReportCase({ id })).rejects.toMatchObject({
      status: 404,
      code: 'not_found',
    });
  });

  it('has its answer sent to the reporter', async () => {
    const { verifier, id, rider } = await aReportedFare();

    await verifier.answerReport({ id, answer: 'The fare is right.' });

    expect(await rider.hears('notification', { kind: 'report_answered' })).toMatchObject({
      values: { reason: 'The fare is right.' },
    });
  });

  it('is answered once', async () => {
    const { verifier, id } = await aReportedFare();
    await verifier.answerReport({ id, answer: 'The fare is right.' });

    await expect(verifier.answerReport({ id, answer: 'Or not.' })).rejects.toMatchObject({
      code: 'already_decided',
    });
  });
});

describe('a refund', () => {
  it('returns a fare once, however often it is tapped', async () => {
    const { verifier, id, rider, paymentId } = await aReportedFare();

    await Promise.allSettled(
      [1, 2, 3].map(() => verifier.refundReportedPayment({ id, paymentId })),
    );

    expect(await rider.balancePaise()).toBe(50_000);
    await expectMoneyToAddUp();
  });

  it('reaches a seat through its host’s report on the whole ride', async () => {
    const { host, ride, passenger, booking } = await aCompletedRide({ paymentMethod: 'wallet' });
    const { id, verifier } = await report(host, ride.id);

    await verifier.refundReportedPayment({ id, paymentId: booking.payments[0]!.id });

    expect(await passenger.balancePaise()).toBe(100_000);
  });

  it('does not reach another trip’s payment', async () => {
    const { verifier, id } = await aReportedFare();
    const { booking } = await aCompletedRide({ paymentMethod: 'wallet' });

    await expect(
      verifier.refundReportedPayment({ id, paymentId: booking.payments[0]!.id }),
    ).rejects.toMatchObject({ status: 404, code: 'not_found' });
  });
});

describe('closing a stuck trip', () => {
  it('ends a taxi trip whose driver has been silent for ten minutes', async () => {
    const { rider, trip } = await aTripInProgress();
    const { id, verifier } = await report(rider, trip.id);
    await clock.advance({ minutes: 10 });

    await verifier.closeReportedTrip({ id });

    expect((await rider.getTaxiTrip({ id: trip.id })).status).toBe('completed');
  });

  it('ends a taxi trip whose driver is still heard, and tells them who did', async () => {
    const { rider, driver, trip } = await aTripInProgress();
    const { id, verifier } = await report(rider, trip.id);

    await verifier.closeReportedTrip({ id });

    const { values } = await driver.hears('notification', { kind: 'trip_completed' });
    expect(values.endedBy).toBe('staff');
  });

  it('cancels, with no fee, a taxi trip that never started', async () => {
    const { rider, trip } = await anAssignedTrip();
    const { id, verifier } = await report(rider, trip.id);
    await clock.advance({ minutes: 5 });

    await verifier.closeReportedTrip({ id });

    expect((await rider.getTaxiTrip({ id: trip.id })).cancellation).toMatchObject({
      by: 'staff',
      feePaise: 0,
    });
  });

  it('completes a started carpool', async () => {
    const { passenger, booking } = await aStartedRide();
    const { id, verifier } = await report(passenger, booking.id);

    await verifier.closeReportedTrip({ id });

    expect((await passenger.getBooking({ id: booking.id })).status).toBe('completed');
  });
});
