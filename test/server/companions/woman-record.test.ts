import { beforeEach, expect, it } from 'vitest';
import {
  aUser,
  aVerifier,
  bookSeats,
  db,
  resetServer,
  sendDocument,
  type TestPerson,
} from '../harness';
import { aWoman, aWomenOnlyRide } from './women';

beforeEach(resetServer);

async function idOf(person: TestPerson) {
  const { items } = await person.listDocuments();
  return { id: items.find(({ docType }) => docType === 'id')!.id };
}

async function anApplicant() {
  const applicant = await aUser({ idVerified: true });
  await applicant.requestWomanRecord();
  return { applicant, verifier: await aVerifier(), document: await idOf(applicant) };
}

it('puts an approved ID back before the verifier, with her request', async () => {
  const { verifier } = await anApplicant();

  const { items } = await verifier.listPendingDocuments();

  expect(items).toMatchObject([{ docType: 'id', asksWomanRecord: true }]);
});

it('is approved when the verifier confirms it', async () => {
  const { applicant, verifier, document } = await anApplicant();

  await verifier.approveDocument({ ...document, isWoman: true });

  expect((await applicant.getMe()).womanRecord).toBe('approved');
});

it('is rejected when the verifier approves only the ID', async () => {
  const { applicant, verifier, document } = await anApplicant();

  await verifier.approveDocument(document);

  expect(await applicant.getMe()).toMatchObject({ womanRecord: 'rejected', idVerified: true });
});

it('is never made for someone who did not ask', async () => {
  const [person, verifier] = [await aUser(), await aVerifier()];
  const { id } = await sendDocument(person);

  await verifier.approveDocument({ id, isWoman: true });

  expect((await person.getMe()).womanRecord).toBe('none');
});

it('can be removed by its owner', async () => {
  const woman = await aWoman();

  expect((await woman.removeWomanRecord()).womanRecord).toBe('none');
});

it('cannot be removed while she has a seat on a women-only ride', async () => {
  const [{ ride }, woman] = [await aWomenOnlyRide(), await aWoman()];
  await bookSeats(woman, ride);

  await expect(woman.removeWomanRecord()).rejects.toMatchObject({ code: 'woman_record_in_use' });
});

it('gives up her women-only seats when her ID is rejected', async () => {
  const [{ ride }, woman, verifier] = [await aWomenOnlyRide(), await aWoman(), await aVerifier()];
  const { id } = await bookSeats(woman, ride);
  await woman.updateMe({ name: 'Ashok Rao' });

  await verifier.rejectDocument({ ...(await idOf(woman)), reason: 'The name differs.' });

  expect((await woman.getBooking({ id })).status).toBe('cancelled');
});

it('is erased with the account, along with her rides’ mark', async () => {
  const { host } = await aWomenOnlyRide();

  await host.deleteMe();

  expect(await db.rows('SELECT woman_record, women_only FROM users, carpool_rides')).toEqual([
    { womanRecord: 'none', womenOnly: false },
  ]);
});
