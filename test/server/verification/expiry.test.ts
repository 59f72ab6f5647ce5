import { addIstDays, istDate } from '@humraah/contract';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  aUser,
  aVerifier,
  clock,
  goOnline,
  inMinutes,
  offerRide,
  resetServer,
  sendAllDocuments,
  sendDocument,
  server,
  swift,
} from '../harness';

const DAY_MINUTES = 24 * 60;

beforeEach(resetServer);

function inDays(days) {
  return istDate(addIstDays(server.ctx.clock.now(), days));
}

/** Approves a driver whose licence or RC is valid for 40 more days. */
async function aDriverWithExpiring(paper: 'licence' | 'rc') {
  const [user, verifier] = [await aUser(), await aVerifier()];
  const documents = await sendAllDocuments(user);
  for (const [name, { id }] of Object.entries(documents)) {
    await verifier.approveDocument({ id, expiresOn: name === paper ? inDays(40) : undefined });
  }
  await user.updateMe({ upiId: 'ravi@example' });
  const [vehicle] = (await user.listVehicles()).items;
  const { docType, vehicleId } = documents[paper];
  const driver = { ...user, vehicle };
  return { driver, verifier, renew: () => sendDocument(driver, docType, vehicleId ?? undefined) };
}

async function countReminders(driver) {
  return (await driver.notificationKinds()).filter((kind) => kind === 'document_expiring').length;
}

describe('recording the date', () => {
  async function approveLicence(expiresOn) {
    const user = await aUser();
    const { id } = await sendDocument(user, 'licence');
    await (await aVerifier()).approveDocument({ id, expiresOn });
    return (await user.listDocuments()).items[0];
  }

  it.each(['2040-03-05', '05/03/2040', '5-3-2040', '05032040', '०५.०३.२०४०'])(
    'reads %s',
    async (typed) => {
      expect(await approveLicence(typed)).toMatchObject({ expiresOn: '2040-03-05' });
    },
  );

  it.each([
    ['31/02/2040', 'invalid_date'],
    ['05/03/40', 'invalid_date'],
    ['05/03/2020', 'document_has_expired'],
  ])('refuses %s', async (typed, code) => {
    await expect(approveLicence(typed)).rejects.toMatchObject({ code });
  });
});

describe('a document that was approved without a date', () => {
  async function anUndatedLicence() {
    const { driver, verifier } = await aDriverWithExpiring('rc');
    const { items } = await verifier.listPendingDocuments({ which: 'undated' });
    const addDate = (expiresOn) => verifier.approveDocument({ id: items[0].id, expiresOn });
    return { driver, items, addDate };
  }

  it('is listed for verifiers', async () => {
    const { items } = await anUndatedLicence();

    expect(items).toMatchObject([{ docType: 'licence', status: 'approved' }]);
  });

  it('brings its owner a reminder once it has a date', async () => {
    const { driver, addDate } = await anUndatedLicence();

    await addDate(inDays(31));
    await clock.advance({ days: 2 });

    expect(await countReminders(driver)).toBe(1);
  });

  it('expires at once if its date has passed', async () => {
    const { driver, addDate } = await anUndatedLicence();

    await addDate(inDays(-3));
    await clock.advance({ seconds: 1 });

    expect(await driver.getMe()).toMatchObject({ verificationStatus: 'rejected' });
  });

  it('takes a date only once', async () => {
    const { addDate } = await anUndatedLicence();
    await addDate(inDays(31));

    await expect(addDate(inDays(900))).rejects.toMatchObject({ code: 'already_decided' });
  });
});

it.each([
  [9, 0],
  [11, 1],
  [32, 1],
  [34, 2],
  [40, 2],
])('after %i of 40 days has reminded the owner %i times', async (days, count) => {
  const { driver } = await aDriverWithExpiring('licence');

  for (let day = 0; day < days; day++) await clock.advance({ days: 1 });

  expect(await countReminders(driver)).toBe(count);
});

describe.each(['licence', 'rc'] as const)('an expiring %s', (paper) => {
  it('is still valid on its last day', async () => {
    const { driver } = await aDriverWithExpiring(paper);

    await clock.advance({ days: 40 });

    expect((await driver.getMe()).verificationStatus).toBe('approved');
  });

  it('stops its owner going online the day after', async () => {
    const { driver } = await aDriverWithExpiring(paper);

    await clock.advance({ days: 41 });

    await expect(goOnline(driver)).rejects.toMatchObject({ code: 'not_verified' });
  });

  it('cancels the rides that were to follow it', async () => {
    const { driver } = await aDriverWithExpiring(paper);
    await clock.advance({ days: 39 });
    const ride = await offerRide(driver, { departAt: inMinutes(4 * DAY_MINUTES) });

    await clock.advance({ days: 2 });

    expect(await driver.getRide({ id: ride.id })).toMatchObject({ status: 'cancelled' });
  });

  it('stays in force when its renewal is rejected', async () => {
    const { driver, verifier, renew } = await aDriverWithExpiring(paper);

    await verifier.rejectDocument({ id: (await renew()).id, reason: 'It is blurred.' });

    await expect(offerRide(driver, { departAt: inMinutes(60) })).resolves.toMatchObject({
      status: 'open',
    });
  });

  it('is replaced by an approved renewal', async () => {
    const { driver, verifier, renew } = await aDriverWithExpiring(paper);
    await verifier.approveDocument({ id: (await renew()).id, expiresOn: inDays(400) });

    await clock.advance({ days: 41 });

    const statuses = (await driver.listDocuments()).items.map(({ status }) => status);
    expect(statuses).toEqual(['approved', 'approved', 'approved']);
  });

  it('is not extended by a renewal that nobody has reviewed', async () => {
    const { driver, renew } = await aDriverWithExpiring(paper);
    await renew();

    await clock.advance({ days: 41 });

    expect((await driver.getMe()).verificationStatus).toBe('pending');
  });

  it('is not brought back by a renewal that is given no new date', async () => {
    const { verifier, renew } = await aDriverWithExpiring(paper);
    await clock.advance({ days: 41 });

    const approving = verifier.approveDocument({ id: (await renew()).id });

    await expect(approving).rejects.toMatchObject({ code: 'document_has_expired' });
  });

  it('can be renewed after it has expired', async () => {
    const { driver, verifier, renew } = await aDriverWithExpiring(paper);
    await clock.advance({ days: 41 });

    await verifier.approveDocument({ id: (await renew()).id, expiresOn: inDays(400) });

    expect((await driver.getMe()).verificationStatus).toBe('approved');
  });
});

it('keeps an RC’s date when its vehicle is edited', async () => {
  const { driver, verifier } = await aDriverWithExpiring('rc');

  await driver.changeVehicle({ ...swift, id: driver.vehicle.id, colour: 'Red' });

  expect((await verifier.listPendingDocuments()).items).toMatchObject([{ expiresOn: inDays(40) }]);
});

it('reviews only the renewal when a vehicle is edited while one is waiting', async () => {
  const { driver, verifier, renew } = await aDriverWithExpiring('rc');
  const { imageUrl } = await renew();

  await driver.changeVehicle({ ...swift, id: driver.vehicle.id, colour: 'Red' });

  expect((await verifier.listPendingDocuments()).items).toMatchObject([{ imageUrl }]);
});
