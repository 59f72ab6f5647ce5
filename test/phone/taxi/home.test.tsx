import { formatRupees } from '@humraah/contract';
import { fireEvent } from '@testing-library/react-native';

import { MapScreen } from '../../../frontend/src/components';
import { bookTaxi, goOnline } from '../../steps/taxi';
import {
  anApprovedUser,
  aUser,
  eventually,
  hebbal,
  indiranagar,
  inMinutes,
  koramangala,
  northOf,
  phone,
  screen,
  see,
  tap,
  untilIdle,
} from '../harness';
import { launchAsReturningRider } from './launch-on-home';

/** Home draws its map only once its card has been measured. */
function measureHome() {
  const layout = { width: 360, height: 200 };
  screen
    .UNSAFE_getByType(MapScreen)
    .findAll(({ props }) => props.onLayout)
    .forEach((view) => fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} }));
}

it('draws a free car that is near', async () => {
  await goOnline(await anApprovedUser(), northOf(koramangala, 600));
  await launchAsReturningRider();

  measureHome();

  await eventually(() => expect(screen.getByTestId('map').props.nearbyCars).toHaveLength(1));
});

it('gives the fare to Home', async () => {
  const rider = await launchAsReturningRider();

  const { fares } = await rider.createQuote({ stops: [koramangala, indiranagar] });

  const fare = formatRupees(Number(fares[0]?.fareEstimatePaise));
  expect(await see(new RegExp(`^${fare} · \\d+ min$`))).toBeOnTheScreen();
});

it('shows the soonest of the upcoming trips', async () => {
  const rider = await aUser();
  await bookTaxi(rider, { scheduledAt: inMinutes(600) });
  await bookTaxi(rider, { scheduledAt: inMinutes(120), stops: [koramangala, hebbal] });

  await launchAsReturningRider(rider);

  expect(await see('Your taxi to Hebbal')).toBeOnTheScreen();
});

it('asks for no cars or fares while another screen is in front', async () => {
  const countCalls = () =>
    ['GET /taxi/nearby-cars', 'GET /taxi/saved-place-fares'].flatMap(phone.callsTo).length;
  const rider = await launchAsReturningRider();
  await see(/^₹\d+ · /);
  await tap('Where to?');
  await untilIdle();
  const before = countCalls();
  await phone.sendAppToBackground();
  await rider.savePlace({ kind: 'other', name: 'Gym', place: hebbal });

  await phone.bringAppToFront();

  await see('Gym');
  expect(countCalls()).toBe(before);
});
