import { beforeEach, expect, it } from 'vitest';
import {
  aBookedSeat,
  anApprovedUser,
  anOnlineDriver,
  approvePending,
  aTripInProgress,
  aVerifier,
  goOnline,
  inMinutes,
  offerRide,
  resetServer,
  sendDocument,
  type TestPerson,
} from '../harness';

beforeEach(resetServer);

async function rejectNewName<Person extends TestPerson>(person: Person) {
  const verifier = await aVerifier();
  await person.updateMe({ name: 'Kiran Shetty' });
  const [idCard] = (await verifier.listPendingDocuments()).items;
  await verifier.rejectDocument({ id: idCard!.id, reason: 'Another name' });
  return person;
}

it('refuses going online', async () => {
  const driver = await rejectNewName(await anApprovedUser());

  await expect(goOnline(driver)).rejects.toMatchObject({ code: 'not_verified' });
});

it('refuses offering a ride', async () => {
  const host = await rejectNewName(await anApprovedUser());

  await expect(offerRide(host, { departAt: inMinutes(60) })).rejects.toMatchObject({
    code: 'not_verified',
  });
});

it('takes an online driver offline', async () => {
  const driver = await rejectNewName(await anOnlineDriver());

  expect((await driver.getDriverState()).online).toBe(false);
});

it('cancels and refunds the host’s upcoming rides', async () => {
  const { host, passenger } = await aBookedSeat({ paymentMethod: 'wallet' });

  await rejectNewName(host);

  expect(await passenger.balancePaise()).toBe(100_000);
});

it('lets a trip that is under way finish', async () => {
  const { driver, trip } = await aTripInProgress();

  await rejectNewName(driver);

  expect((await driver.endTaxiTrip({ id: trip.id })).status).toBe('completed');
});

it('is not undone by sending another ID', async () => {
  const driver = await rejectNewName(await anApprovedUser());

  await sendDocument(driver);

  expect((await driver.getMe()).verificationStatus).toBe('pending');
});

it('is undone once another ID is approved', async () => {
  const driver = await rejectNewName(await anApprovedUser());
  await sendDocument(driver);

  await approvePending(await aVerifier(), driver);

  expect((await driver.getMe()).verificationStatus).toBe('approved');
});
