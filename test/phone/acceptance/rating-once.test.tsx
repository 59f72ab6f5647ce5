import { acceptTrip, bookTaxi, completeTrip, goOnline } from '../../steps/taxi';
import { anApprovedUser, aUser, launchApp, screen, see, tap, type, untilIdle } from '../harness';

/** The rider's phone, on a completed trip, with four stars chosen and not yet sent. */
async function aRatingReadyToSend() {
  const [rider, driver] = [await aUser(), await anApprovedUser({ name: 'Ravi Kumar' })];
  await goOnline(driver);
  const trip = await bookTaxi(rider);
  await acceptTrip(driver, trip);
  await completeTrip(driver, trip);

  await launchApp({ signedInAs: rider });
  await tap('Trips');
  await tap('Past');
  await tap('Rate this trip');
  await tap('4 stars');
  return { rider, trip };
}

it('keeps the stars and the comment given to a completed trip', async () => {
  const { rider, trip } = await aRatingReadyToSend();
  await type('Add a comment (optional)', 'Smooth ride');

  await tap('Submit rating');

  await see('You rated Ravi');
  expect((await rider.getRating({ tripRef: trip.id })).given).toMatchObject({
    stars: 4,
    comment: 'Smooth ride',
  });
});

it('offers no way to rate the trip again', async () => {
  await aRatingReadyToSend();

  await tap('Submit rating');

  await see('You rated Ravi');
  expect(screen.queryByLabelText('5 stars')).toBeNull();
});

it('blocks a second rating when the first came from another phone', async () => {
  const { rider, trip } = await aRatingReadyToSend();
  await untilIdle();
  await rider.rateTrip({ tripRef: trip.id, stars: 2 });

  await tap('Submit rating');

  expect(await see('You have already rated this trip.')).toBeOnTheScreen();
});
