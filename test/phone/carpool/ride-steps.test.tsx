import { bookSeats } from '../../steps/carpool';
import {
  aUser,
  koramangala,
  mandya,
  northOf,
  openScreen,
  phone,
  relaunchApp,
  screen,
  see,
  seeNo,
  tap,
} from '../harness';
import { aRideWithAsha, aRunningRide, openAsHost } from './host-steps';

describe('a running ride', () => {
  it('shows a pickup without that passenger’s drop-off', async () => {
    await aRunningRide({ destination: mandya });

    await see('Pick up Asha');

    expect(screen.queryByText('Drop off Asha')).toBeNull();
  });

  it('moves on from Picked up with no signal, and stays there after a relaunch', async () => {
    const { ride } = await aRunningRide({ destination: mandya });
    await see('Pick up Asha');
    await phone.goOffline();
    await tap('Picked up');
    await see('Drop off Asha');
    await phone.goOnline();

    await relaunchApp();
    await openScreen('HostedRide', { rideId: ride.id });

    expect(await see('Drop off Asha')).toBeOnTheScreen();
  });

  it('does not let a second tap pick up the next passenger', async () => {
    const booked = await aRideWithAsha();
    await bookSeats(await aUser({ name: 'Vikram Shah' }), booked.ride);
    await booked.host.startRide({ id: booked.ride.id });
    await openAsHost('HostedRide', booked);
    await see('Pick up Asha');

    await tap('Picked up');

    await see('Pick up Vikram');
    expect(screen.getByRole('button', { name: 'Picked up' })).toBeDisabled();
  });

  it('moves on when the host drives away without tapping', async () => {
    await aRunningRide({ destination: mandya });
    await see('Pick up Asha');

    await phone.moveTo(northOf(koramangala, -1000));

    expect(await see('Drop off Asha')).toBeOnTheScreen();
  });

  it('warns a host who would leave a passenger before their time', async () => {
    await aRunningRide();

    await tap('Not here');

    expect(await see('You’re early. Asha has until 9:20 am to get there.')).toBeOnTheScreen();
  });

  it('refunds a passenger who was not there once the signal returns', async () => {
    const { readBooking } = await aRunningRide({ paymentMethod: 'wallet' });
    await see('Pick up Asha');
    await phone.goOffline();
    await tap('Not here');
    await tap('Yes, not picked up');
    await see(/^Not picked up: Asha/);

    await phone.goOnline();

    await seeNo(/^Not picked up: Asha/);
    expect(await readBooking()).toMatchObject({ payments: [{ status: 'refunded' }] });
  });
});
