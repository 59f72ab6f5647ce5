import { startTrip } from '../../steps/taxi';
import { indiranagar, koramangala, mandya, phone, see, tap, type } from '../harness';
import { launchOnTheWay } from './driving';

async function launchOnLongTrip() {
  const scene = await launchOnTheWay({ stops: [koramangala, mandya] });
  await startTrip(scene.driver, scene.trip);
  await see('End trip');
  return scene;
}

async function endWithTolls(typed: string) {
  await tap('End trip');
  await type('Tolls and parking that you paid', typed);
  await tap('End and show fare');
}

describe('tolls that are typed with no signal', () => {
  it('are checked against the limit at once', async () => {
    await launchOnLongTrip();
    await phone.goOffline();

    await endWithTolls('5,000');

    expect(await see(/^On this trip you can add up to ₹/)).toBeOnTheScreen();
  });

  it('reach the bill when the signal returns', async () => {
    await launchOnLongTrip();
    await phone.goOffline();
    await endWithTolls('120');
    await see(/^Meter stopped at/);

    await phone.goOnline();

    expect(await see('Includes ₹120 for tolls and parking')).toBeOnTheScreen();
  });

  it('do not hold up the End of a trip that was shortened meanwhile', async () => {
    const { rider, trip } = await launchOnLongTrip();
    await phone.goOffline();
    await rider.changeStops({ id: trip.id, stops: [koramangala, indiranagar] });
    await endWithTolls('120');
    await see(/^Meter stopped at/);

    await phone.goOnline();

    expect(await see('Trip complete')).toBeOnTheScreen();
  });
});
