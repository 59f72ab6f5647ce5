import { runUpFare, runUpFee, topUp } from '../../steps/money';
import { anApprovedUser, aUser, phone, see, serverUrl, tap } from '../harness';
import { openProfileAs } from './open-profile';

it('says what deleting the account would return', async () => {
  const user = await aUser();
  await topUp(user, 45_000);
  await openProfileAs(user);

  await tap('Delete account');

  expect(await see('₹450 goes back to your card')).toBeTruthy();
});

it('lists a fare that the driver has yet to receive', async () => {
  const driver = await anApprovedUser();
  await runUpFare(await aUser(), driver);
  await openProfileAs(driver);

  await tap('Delete account');

  expect(await see('From Asha Rao')).toBeTruthy();
});

it('says in the confirmation that a debt returns with the number', async () => {
  const rider = await aUser();
  await runUpFee(serverUrl(), rider, await anApprovedUser());
  await openProfileAs(rider);
  await tap('Delete account');

  await tap('Delete my account');

  expect(await see(/^Your unpaid ₹30 is due again .* within 90 days/)).toBeTruthy();
});

it('leaves no session on the phone once the account is deleted', async () => {
  await openProfileAs(await aUser());
  await tap('Delete account');
  await tap('Delete my account');

  await tap('Delete permanently');

  await see('Your account has been deleted');
  expect(phone.keychain.size).toBe(0);
});
