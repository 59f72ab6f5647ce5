import { topUp } from '../../steps/money';
import { aUser, phone, see, tap } from '../harness';
import { openProfileAs } from './open-profile';

it('says what deleting the account would pay out', async () => {
  const user = await aUser();
  await topUp(user, 45_000);
  await openProfileAs(user);

  await tap('Delete account');

  expect(await see('₹450 is paid out to you')).toBeTruthy();
});

it('leaves no session on the phone once the account is deleted', async () => {
  await openProfileAs(await aUser());
  await tap('Delete account');
  await tap('Delete my account');

  await tap('Delete for good');

  await see('Your account has been deleted');
  expect(phone.keychain.size).toBe(0);
});
