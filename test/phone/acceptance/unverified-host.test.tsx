import { aUser, goBack, launchApp, screen, see, tap } from '../harness';

async function openOfferRideUnverified() {
  await launchApp({ signedInAs: await aUser() });
  await tap('Carpool');
  await tap('Offer a ride');
}

it('sends an unverified user from Offer ride to Verification', async () => {
  await openOfferRideUnverified();

  await see('Get verified to drive and host');
  expect(screen.queryByText('Publish ride')).toBeNull();
});

it('goes back from there to the Carpool tab', async () => {
  await openOfferRideUnverified();
  await see('Get verified to drive and host');

  await goBack();

  expect(await see('My offered rides')).toBeOnTheScreen();
});
