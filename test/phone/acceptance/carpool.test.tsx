import { bookSeats } from '../../steps/carpool';
import { anOpenBooking, aRide, searchToMysuru } from '../carpool/passenger-steps';
import { aUser, inMinutes, launchApp, openScreen, screen, see, tap, type } from '../harness';

it('shows 1 seat left after a passenger finds a ride with 3 and books 2', async () => {
  await aRide({ departAt: inMinutes(24 * 60) });
  await launchApp({ signedInAs: await aUser() });

  await tap('Carpool');
  await tap('Increase Seats');
  await tap('Going to');
  await type('Search for a place', 'mandya');
  await tap('Mandya');
  await tap('Tomorrow');
  await tap('Ravi Kumar');
  await tap('Book 2 seats · ₹600');

  await see('Your 2 seats are booked');
  expect(await see('1 seat left')).toBeOnTheScreen();
});

it('leaves a ride with 1 seat out of a search for 2', async () => {
  const { ride } = await aRide();
  await bookSeats(await aUser(), ride, { seats: 2 });
  await searchToMysuru();
  await see('1 seat left');

  await tap('Increase Seats');

  await see('No rides match — try another date');
  expect(screen.queryByText('Ravi Kumar')).toBeNull();
});

it('refunds and notifies a passenger who has paid when the host cancels', async () => {
  const { host, ride, passenger } = await anOpenBooking({ seats: 2, paymentMethod: 'wallet' });

  await host.cancelRide({ id: ride.id });

  await see('₹600 has been refunded to your wallet.');
  expect(await passenger.getMe()).toMatchObject({ walletBalancePaise: 100_000 });
  await openScreen('Notifications');
  expect(await see('The host cancelled your ride')).toBeOnTheScreen();
});
