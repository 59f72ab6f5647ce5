import { koramangala, mysuru } from '../../places';
import { goOnline } from '../../steps/taxi';
import {
  anApprovedUser,
  aUser,
  eventually,
  goBack,
  phone,
  screen,
  see,
  tap,
  type,
} from '../harness';
import { openProfileAs } from './open-profile';

async function editNameAndPhoto(user: Awaited<ReturnType<typeof aUser>>) {
  await openProfileAs(user);
  await tap('Edit profile');
  await type('Full name', 'Asha Iyer');
  await tap('Choose from gallery');
  await see('Remove photo');
}

it('saves a new name and photo', async () => {
  const user = await aUser();
  await editNameAndPhoto(user);

  await tap('Save');

  await see('Profile saved');
  expect(await user.getMe()).toMatchObject({ name: 'Asha Iyer', photoUrl: expect.any(String) });
});

it('changes nothing when the photo of a new name and photo fails to upload', async () => {
  const user = await aUser({ idVerified: true });
  await editNameAndPhoto(user);
  phone.failNextCall('PUT /me/photo');

  await tap('Save');

  await eventually(() => expect(phone.callsTo('PUT /me/photo')).toHaveLength(1));
  await goBack();
  await tap('Discard changes');
  expect(await user.getMe()).toMatchObject({ name: user.user.name, idVerified: true });
});

it('says that only the photo was saved when the new name fails to upload', async () => {
  await editNameAndPhoto(await aUser());
  phone.failNextCall('PATCH /me');

  await tap('Save');

  expect(await see(/^Your photo was saved, but your name was not/)).toBeOnTheScreen();
});

it('asks before a changed name is thrown away', async () => {
  await openProfileAs(await aUser());
  await tap('Edit profile');
  await type('Full name', 'Asha Iyer');

  await goBack();

  expect(await see('Leave without saving?')).toBeTruthy();
});

it('switches to Hindi', async () => {
  await openProfileAs(await aUser());
  await tap('Language');

  await tap('हिन्दी');

  expect(await see('सेव की हुई जगहें')).toBeTruthy();
});

it('saves a searched place under a name', async () => {
  const user = await aUser();
  await openProfileAs(user);
  await tap('Saved places');
  await tap('Add another place');
  await type(/search/i, 'Indiranagar');
  await tap('Indiranagar');
  await type('Name', 'Gym');

  await tap('Save');

  await see('Other places');
  expect((await user.listSavedPlaces()).items).toMatchObject([
    { name: 'Gym', place: { label: 'Indiranagar' } },
  ]);
});

it('brings a removed place back with Undo', async () => {
  const user = await aUser();
  await user.savePlace({ kind: 'work', place: mysuru });
  await openProfileAs(user);
  await tap('Saved places');
  await tap('Remove Work');
  await see('Add work');

  await tap('Undo');

  expect(await see('Mysuru')).toBeTruthy();
});

it('adds an emergency contact however the number is typed', async () => {
  await openProfileAs(await aUser());
  await tap('Emergency contacts');
  await tap('Add a contact');
  await type('Name', 'Lakshmi');
  await type('Mobile number', '098450-12345');

  await tap('Save');

  expect(await see('+91 98450 12345')).toBeTruthy();
});

it('asks before a half-typed contact is lost', async () => {
  await openProfileAs(await aUser());
  await tap('Emergency contacts');
  await tap('Add a contact');
  await type('Name', 'Lakshmi');
  await tap('Close');

  await tap('Keep editing');

  expect(await screen.findByDisplayValue('Lakshmi')).toBeTruthy();
});

it('takes a driver offline on signing out', async () => {
  const driver = await anApprovedUser();
  const rider = await aUser();
  await goOnline(driver);
  await openProfileAs(driver);
  await tap('Sign out');

  await tap('Sign out');

  await eventually(async () => {
    const { fares } = await rider.createQuote({ stops: [koramangala, mysuru] });
    expect(fares[0]?.nearestDriver).toBeNull();
  });
});
