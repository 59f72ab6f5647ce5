import { beforeEach, expect, it } from 'vitest';
import {
  anApprovedUser,
  approvePending,
  aUser,
  aVerifier,
  resetServer,
  sendDocument,
} from '../harness';

beforeEach(resetServer);

const newName = { name: 'Kiran Shetty' };

it('takes the tick off a new name', async () => {
  const user = await aUser({ idVerified: true });

  expect((await user.updateMe(newName)).idVerified).toBe(false);
});

it('keeps the tick when only capitals and spaces change', async () => {
  const user = await aUser({ idVerified: true });

  expect((await user.updateMe({ name: ' ASHA  rao' })).idVerified).toBe(true);
});

it('puts a driver’s ID back in the queue, beside the new name', async () => {
  await (await anApprovedUser()).updateMe(newName);

  expect((await (await aVerifier()).listPendingDocuments()).items).toMatchObject([
    { docType: 'id', user: newName },
  ]);
});

it('gives the tick back once the ID is approved again', async () => {
  const user = await aUser({ idVerified: true });
  await user.updateMe(newName);

  await approvePending(await aVerifier(), user);

  expect((await user.getMe()).idVerified).toBe(true);
});

it('lets a driver work while the new name is checked', async () => {
  const driver = await anApprovedUser();

  expect((await driver.updateMe(newName)).verificationStatus).toBe('approved');
});

it('refuses the approval of a verifier who saw the old name', async () => {
  const user = await aUser();
  const { id } = await sendDocument(user);

  await user.updateMe(newName);

  await expect((await aVerifier()).approveDocument({ id })).rejects.toMatchObject({
    status: 404,
    code: 'not_found',
  });
});

it('lets nobody start driving on a licence that was approved under another name', async () => {
  const user = await aUser();
  await sendDocument(user, 'licence');
  await approvePending(await aVerifier(), user);

  await user.updateMe(newName);

  expect((await user.listDocuments()).items).toMatchObject([{ status: 'pending' }]);
});

it('lists one user’s pending documents, so that a verifier can find the new case', async () => {
  const user = await aUser();
  await sendDocument(await aUser());
  const { id } = await sendDocument(user);

  const { items } = await (await aVerifier()).listPendingDocuments({ userId: user.id });

  expect(items).toMatchObject([{ id }]);
});
