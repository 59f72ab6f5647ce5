import { beforeEach, expect, it } from 'vitest';
import { anApprovedUser, asUpload, aUser, aVerifier, resetServer } from '../harness';

beforeEach(resetServer);

it('puts a driver’s ID back in the queue, beside the new portrait', async () => {
  const { photoUrl } = await (await anApprovedUser()).setPhoto({}, asUpload());

  expect((await (await aVerifier()).listPendingDocuments()).items).toMatchObject([
    { docType: 'id', user: { photoUrl } },
  ]);
});

it('lets a driver work without the tick while the new portrait is checked', async () => {
  const driver = await anApprovedUser();

  expect(await driver.setPhoto({}, asUpload())).toMatchObject({
    verificationStatus: 'approved',
    idVerified: false,
  });
});

it('leaves the tick of a passenger who does not drive', async () => {
  const user = await aUser({ idVerified: true });

  expect((await user.setPhoto({}, asUpload())).idVerified).toBe(true);
});
