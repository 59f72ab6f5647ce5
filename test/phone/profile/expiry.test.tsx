import { istDate } from '@humraah/contract';

import { sendDocument } from '../../steps/verification';
import {
  aUser,
  aVerifier,
  eventually,
  inMinutes,
  launchApp,
  openScreen,
  phone,
  see,
  tap,
  type,
} from '../harness';

async function sendRenewal() {
  const user = await aUser();
  const { id } = await sendDocument(user, 'licence');
  const expiresOn = istDate(new Date(await inMinutes(10 * 24 * 60)));
  await (await aVerifier()).approveDocument({ id, expiresOn });
  await launchApp({ signedInAs: user });
  await openScreen('Verification');
  await tap('Send the new one');
  await tap('Take photo');
  await tap('Send');
}

it('records the date that a verifier types', async () => {
  const user = await aUser();
  const { id } = await sendDocument(user, 'licence');
  await launchApp({ signedInAs: await aVerifier() });
  await openScreen('ReviewDocument', { id });

  await tap('Approve with an expiry date');
  await type('Valid until (DD/MM/YYYY)', '5/3/2040');
  await tap('Approve');

  await see('Document approved');
  expect((await user.listDocuments()).items).toMatchObject([{ expiresOn: '2040-03-05' }]);
});

it('adds a date to a licence that was approved without one', async () => {
  const [user, verifier] = [await aUser(), await aVerifier()];
  const { id } = await sendDocument(user, 'licence');
  await verifier.approveDocument({ id });
  await launchApp({ signedInAs: verifier });
  await openScreen('ReviewDocument', { id });

  await tap('Add the expiry date');
  await type('Valid until (DD/MM/YYYY)', '5/3/2040');
  await tap('Save the date');

  await see('Expiry date saved');
  expect((await user.listDocuments()).items).toMatchObject([{ expiresOn: '2040-03-05' }]);
});

it('shows the old licence’s date while its renewal is in review', async () => {
  await sendRenewal();

  await see('In review');
  expect(await see(/^Valid until \d/)).toBeOnTheScreen();
});

it('deletes the renewal’s photo from the phone once it is sent', async () => {
  await sendRenewal();

  await eventually(() => expect(phone.hasPhotoOnDisk).toBe(false));
});
