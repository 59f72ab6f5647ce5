import { driveRide } from '../../steps/carpool';
import { clock, koramangala, mandya, screen, see, serverUrl, tap } from '../harness';
import { aRideWithAsha, aRunningRide, openAsHost } from './host-steps';
import { anOpenBooking } from './passenger-steps';

describe('a host', () => {
  it('is told before completing who was not seen to ride', async () => {
    await aRunningRide();
    await tap('Stops');

    await tap('Complete ride');

    expect(await see('Not confirmed by GPS: Asha')).toBeOnTheScreen();
  });

  it('is told before completing whom the car never fetched', async () => {
    const { host, ride } = await aRunningRide({ origin: mandya });
    const at = clock.now().toISOString();
    await host.sendPings({ pings: [{ ...koramangala, tripId: ride.id, at }] });
    await tap('Stops');

    await tap('Complete ride');

    expect(await see('GPS shows no pickup: Asha')).toBeOnTheScreen();
  });

  it('who took cash and then cancelled sees that it is to be returned', async () => {
    const booked = await aRideWithAsha();
    const { host, ride, readBooking } = booked;
    await host.startRide({ id: ride.id });
    await host.markReceived({ id: (await readBooking()).payments[0].id });
    await host.cancelRide({ id: ride.id });

    await openAsHost('HostedRide', booked);

    expect(await see('₹300 to return')).toBeOnTheScreen();
    expect(screen.queryByText('Refunded')).toBeNull();
  });

  it('who cancelled after a middle stop sees what that passenger earned them', async () => {
    const booked = await aRideWithAsha({ destination: mandya, paymentMethod: 'wallet' });
    const { host, ride } = booked;
    await host.startRide({ id: ride.id });
    await driveRide(serverUrl(), host, ride, { untilStopIdx: 1 });
    await host.cancelRide({ id: ride.id });

    await openAsHost('HostedRide', booked);

    expect(await see('₹270')).toBeOnTheScreen();
  });
});

describe('a passenger', () => {
  it('who was not seen to ride is refunded on saying that they did not', async () => {
    const { host, ride } = await anOpenBooking({ paymentMethod: 'wallet' });
    await host.startRide({ id: ride.id });
    await host.completeRide({ id: ride.id });

    await tap('I didn’t ride');
    await tap('Yes, I didn’t ride');

    expect(await see('₹300 has been refunded to your wallet.')).toBeOnTheScreen();
  });

  it('can cancel on a host who has set off but is 15 minutes late', async () => {
    const { host, ride } = await anOpenBooking({ paymentMethod: 'wallet' });
    await clock.advance({ minutes: 36 });
    await host.startRide({ id: ride.id });
    await see('Ravi Kumar is late');

    await tap('Cancel booking');
    await tap('Yes, cancel');

    expect(await see('₹300 has been refunded to your wallet.')).toBeOnTheScreen();
  });

  it('who is stranded at Mandya is offered a taxi from there, for a few hundred rupees', async () => {
    const { host, ride } = await anOpenBooking();
    await host.startRide({ id: ride.id });
    await driveRide(serverUrl(), host, ride, { untilStopIdx: 1 });

    await host.cancelRide({ id: ride.id });
    await clock.advance({ seconds: 1 });
    await tap('I’m fine');

    expect(await see(/^Book a taxi · ₹[45]\d\d$/)).toBeOnTheScreen();
  });
});
