import { beforeEach, describe, expect, it } from 'vitest';
import {
  anApprovedUser,
  aPassenger,
  approvePending,
  aUser,
  aVerifier,
  bookSeats,
  driveRide,
  expectMoneyToAddUp,
  inMinutes,
  offerRide,
  resetServer,
  sendAllDocuments,
  sendDocument,
  sendRc,
  server,
} from '../harness';

beforeEach(resetServer);

async function aPendingId() {
  const [user, verifier] = [await aUser(), await aVerifier()];
  return { user, verifier, ...(await sendDocument(user)) };
}

describe('sending a document', () => {
  it('makes the user pending', async () => {
    const { user } = await aPendingId();

    expect((await user.getMe()).verificationStatus).toBe('pending');
  });

  it('is refused while the same one is in review', async () => {
    const { user } = await aPendingId();

    await expect(sendDocument(user)).rejects.toMatchObject({ code: 'document_in_review' });
  });

  it('is refused once the same one is approved', async () => {
    await expect(sendDocument(await anApprovedUser())).rejects.toMatchObject({
      code: 'document_already_approved',
    });
  });

  it('replaces a rejected one', async () => {
    const { user, verifier, id } = await aPendingId();
    await verifier.rejectDocument({ id, reason: 'Blurred' });

    await sendDocument(user);

    expect((await user.listDocuments()).items).toMatchObject([{ status: 'pending', reason: null }]);
  });

  it('needs a vehicle for an RC', async () => {
    await expect(sendDocument(await aUser(), 'vehicle_rc')).rejects.toMatchObject({
      status: 400,
      code: 'invalid_input',
    });
  });
});

describe('the verifier queue', () => {
  it('is oldest first', async () => {
    const { verifier, id } = await aPendingId();
    const later = await sendDocument(await aUser());

    expect((await verifier.listPendingDocuments()).items).toMatchObject([{ id }, { id: later.id }]);
  });

  it('sets an RC beside its vehicle and its sender', async () => {
    const { id } = await sendRc(await aUser());

    expect(await (await aVerifier()).getDocumentCase({ id })).toMatchObject({
      user: { name: 'Asha Rao' },
      vehicle: { plate: 'KA01AB1234' },
    });
  });

  it('leaves out the verifier’s own documents', async () => {
    const verifier = await aVerifier();

    await sendDocument(verifier);

    expect((await verifier.listPendingDocuments()).items).toEqual([]);
  });
});

describe('a decision', () => {
  it('on one’s own document is refused', async () => {
    const verifier = await aVerifier();
    const { id } = await sendDocument(verifier);

    await expect(verifier.approveDocument({ id })).rejects.toMatchObject({ code: 'own_case' });
  });

  it('is made once when two verifiers decide together', async () => {
    const { user, verifier, id } = await aPendingId();
    const colleague = await aVerifier();

    await Promise.allSettled([
      verifier.approveDocument({ id }),
      colleague.rejectDocument({ id, reason: 'Blurred' }),
    ]);

    expect(await user.notificationKinds()).toHaveLength(1);
  });

  it('to reject needs a reason', async () => {
    const { verifier, id } = await aPendingId();

    await expect(verifier.rejectDocument({ id, reason: ' ' })).rejects.toMatchObject({
      code: 'required',
    });
  });

  it('to reject tells the user why', async () => {
    const { user, verifier, id } = await aPendingId();

    await verifier.rejectDocument({ id, reason: 'Blurred' });

    expect(await user.hears('notification')).toMatchObject({
      kind: 'document_rejected',
      values: { docType: 'id', reason: 'Blurred' },
    });
  });

  it('to approve the ID earns the badge and no more', async () => {
    const { user, verifier, id } = await aPendingId();

    await verifier.approveDocument({ id });

    expect(await user.getMe()).toMatchObject({ idVerified: true, roles: ['rider', 'passenger'] });
  });

  it('to approve the last of the three tells the user that they can drive', async () => {
    const user = await aUser();
    await sendAllDocuments(user);

    await approvePending(await aVerifier(), user);

    expect(await user.notificationKinds()).toEqual([
      'verification_approved',
      'document_approved',
      'document_approved',
    ]);
  });

  it('to reject a second vehicle leaves the user approved', async () => {
    const user = await anApprovedUser();
    const { id } = await sendRc(user);

    await (await aVerifier()).rejectDocument({ id, reason: 'Expired' });

    expect((await user.getMe()).verificationStatus).toBe('approved');
  });
});

it('lets a new user mend a document, be approved, publish, earn, withdraw and leave', async () => {
  const [user, verifier] = [await aUser(), await aVerifier()];
  const { licence, rc } = await sendAllDocuments(user);
  await verifier.rejectDocument({ id: licence.id, reason: 'Blurred' });
  await sendDocument(user, 'licence');
  await approvePending(verifier, user);
  const ride = await offerRide(user, { departAt: inMinutes(20), vehicleId: rc.vehicleId! });
  await bookSeats(await aPassenger(), ride, { seats: 2, paymentMethod: 'wallet' });
  await user.startRide({ id: ride.id });
  await driveRide(server.url, user, ride);
  await user.completeRide({ id: ride.id });
  await user.updateMe({ upiId: 'asha@bank' });
  await user.withdraw({ amountPaise: 50_000 });

  await user.deleteMe();

  expect((await verifier.listPayoutsToSend()).items).toMatchObject([
    { amountPaise: 50_000, upiId: 'asha@bank' },
    { amountPaise: 4000, upiId: 'asha@bank' },
  ]);
  await expectMoneyToAddUp();
});
