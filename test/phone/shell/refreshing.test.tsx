import { queryClient } from '../../../frontend/src/api/query-client';
import { aCard } from '../../steps/money';
import { launchOnTheWay } from '../driver/driving';
import { aUser, eventually, launchApp, openScreen, phone, see, tap } from '../harness';

const QUIET_MS = 400;

/** Waits until the app stops making requests, and returns those made since it was last asked. */
async function takeRequests() {
  let count;
  do {
    count = phone.line.calls.length;
    await new Promise((resolve) => setTimeout(resolve, QUIET_MS));
  } while (phone.line.calls.length > count || queryClient.isFetching() > 0);
  return phone.line.calls.splice(0).map(({ route }) => route);
}

function untilCalled(route: string) {
  return eventually(() => expect(phone.callsTo(route)).not.toEqual([]));
}

/** The app registers for push once its socket has connected, which also refreshes everything. */
async function untilIdle() {
  await untilCalled('PUT /me/push-token');
  await takeRequests();
}

describe('one chat message', () => {
  it('refetches only the chat’s unread count, and so never reroutes the driver', async () => {
    const { rider, trip } = await launchOnTheWay();
    await untilIdle();

    await rider.emit('chat:send', { tripRef: trip.id, text: 'At gate 2' });

    await untilCalled(`GET /chats/${trip.id}`);
    expect(await takeRequests()).toEqual([`GET /chats/${trip.id}`]);
  });

  it('makes at most four requests when it is read as it arrives', async () => {
    const { rider, trip } = await launchOnTheWay();
    await rider.emit('chat:send', { tripRef: trip.id, text: 'Are you near?' });
    await tap(/^(Chat|Message)/);
    await see('Are you near?');
    await untilIdle();

    await rider.emit('chat:send', { tripRef: trip.id, text: 'At gate 2' });

    await see('At gate 2');
    expect((await takeRequests()).length).toBeLessThanOrEqual(4);
  });
});

it('refetches only what an action changed', async () => {
  const user = await aUser();
  await aCard(user, 'tok_needs_bank');
  await launchApp({ signedInAs: user });
  await openScreen('PaymentMethods');
  await untilIdle();

  await tap('Visa •••• 3220');

  await untilCalled('GET /me/cards');
  expect((await takeRequests()).sort()).toEqual([
    'GET /me',
    'GET /me/cards',
    'PUT /me/default-payment',
  ]);
});
