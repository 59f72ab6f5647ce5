import { send } from '@humraah/dev-server/client/http';
import { expect, it, onTestFinished } from 'vitest';
import { startSampleServer } from './sample-server';

const { server, skip, signInAs } = await startSampleServer('commute');

/** The sample rider goes between Home and Work at the times that the form suggests. */
async function aSampleCommute(weekdays: number[]) {
  const rider = await signInAs('rider');
  const [home, work] = (await rider.listSavedPlaces()).items;
  const { id } = await rider.createCommute({
    origin: home.place,
    destination: work.place,
    weekdays,
    leaveAt: '09:00',
    returnAt: '18:30',
    maxSeatPricePaise: 12_000,
    paymentMethod: 'cash',
    fallback: 'taxi',
  });
  onTestFinished(async () => void (await rider.stopCommute({ id })));
  await skip({ minutes: 1 });
  return { rider, legs: async () => (await rider.getCommute({ id })).legs };
}

it('gives the sample rider a seat for every leg of a working week', async () => {
  const { legs } = await aSampleCommute([1, 2, 3, 4, 5]);

  expect((await legs()).map(({ seat }) => seat?.isConfirmed)).toEqual(Array(10).fill(true));
});

it('turns the sample rider’s seat into a taxi when its host cancels late', async () => {
  const { rider, legs } = await aSampleCommute([1]);
  await skip({ hours: 8, minutes: 55 });
  const [{ bookingId }] = await legs();

  const headers = { Authorization: `Bearer ${rider.token}` };
  await send(server.url, {
    method: 'post',
    url: '/dev/host-cancels',
    data: { bookingId },
    headers,
  });

  expect((await legs())[0].status).toBe('taxi');
});
