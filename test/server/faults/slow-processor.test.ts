import { assert, beforeEach, expect, it, onTestFinished } from 'vitest';
import { aBookedSeat, aCard, aTripInProgress, aUser, resetServer, server } from '../harness';

beforeEach(resetServer);

/** The processor answers no charge and no refund until the returned function is called. */
function hangProcessor() {
  const { cards } = server.ctx;
  assert(cards);
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  server.ctx.cards = {
    ...cards,
    charge: (...args) => answered.then(() => cards.charge(...args)),
    refund: (...args) => answered.then(() => cards.refund(...args)),
  };
  onTestFinished(() => {
    server.ctx.cards = cards;
  });
  return answer;
}

it('answers a host who cancels while the card refund is still at the processor', async () => {
  const { host, ride } = await aBookedSeat({ paymentMethod: 'card' });
  hangProcessor();

  const cancelled = await host.cancelRide({ id: ride.id });

  expect(cancelled.status).toBe('cancelled');
});

it('refunds to the wallet when the card refund fails after the reply', async () => {
  const { host, passenger, ride } = await aBookedSeat({
    paymentMethod: 'card',
    card: 'tok_refund_fails',
  });
  const answer = hangProcessor();
  await host.cancelRide({ id: ride.id });

  answer();

  await expect.poll(passenger.balancePaise, { timeout: 10_000 }).toBe(130_000);
});

it('sends the end of a trip to the rider while their card is still being charged', async () => {
  const rider = await aUser();
  await aCard(rider, 'tok_succeeds');
  const { driver, trip } = await aTripInProgress({ rider, paymentMethod: 'card' });
  const answer = hangProcessor();

  const ending = driver.endTaxiTrip({ id: trip.id });

  expect(await rider.hears('trip:status', { status: 'completed' })).toMatchObject({
    tripId: trip.id,
  });
  answer();
  await ending;
});
