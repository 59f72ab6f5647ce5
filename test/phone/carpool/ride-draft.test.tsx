import { goBack, inMinutes, openScreen, relaunchApp, screen, see, tap, type } from '../harness';
import { aDraft, openAsHost, ridesOf } from './host-steps';
import { aRide } from './passenger-steps';

describe('a draft of a ride', () => {
  it('survives the app being killed', async () => {
    const host = await aDraft();
    await type('Note for passengers', 'By the bank');

    await relaunchApp();
    await tap('Carpool');
    await tap('Continue your draft');
    await see('Suggested');
    await tap('Publish ride');

    await see('Your ride is published');
    expect(await ridesOf(host)).toMatchObject([{ note: 'By the bank' }]);
  });

  it('is gone once it is discarded', async () => {
    await aDraft();
    await goBack();

    await tap('Discard ride');

    await tap('Carpool');
    expect(await see('Earn from spare seats')).toBeOnTheScreen();
  });

  it('is gone once it is published', async () => {
    await aDraft();

    await tap('Publish ride');
    await see('Your ride');

    await openScreen('OfferRide', undefined);
    await see('Publish ride');
    expect(screen.queryByText('Start over')).toBeNull();
  });

  it('copies tomorrow’s ride to the first free day', async () => {
    const { host, ride } = await aRide({ departAt: inMinutes(24 * 60) });
    await openAsHost('HostedRide', { host, ride });

    await tap('Offer this ride again');
    await tap('Publish ride');

    await see('Your ride is published');
    expect((await ridesOf(host))[1]).toMatchObject({ departAt: '2027-03-11T03:30:00.000Z' });
  });
});
