import { eventually, phone, relaunchApp, seeNo, tap } from '../harness';
import { aRiderBooks, launchAsDriver } from './driving';

async function anOfferInTheTray() {
  await launchAsDriver();
  await eventually(() => expect(phone.isTrackingInBackground).toBe(true));
  await phone.sendAppToBackground();
  await aRiderBooks();
  await eventually(() => expect(phone.shownNotifications).toMatchObject([{ channel: 'offers' }]));
}

it('rings on screen until it is declined', async () => {
  await launchAsDriver();
  await aRiderBooks();
  await eventually(() => expect(phone.isRinging).toBe(true));

  await tap('Decline');

  await seeNo('New request');
  expect(phone.isRinging).toBe(false);
});

it('leaves the ringing to its notification in the background', async () => {
  await anOfferInTheTray();

  expect(phone.isRinging).toBe(false);
});

it('leaves the tray at the first fix after it lapses, even with no signal', async () => {
  await anOfferInTheTray();
  await phone.goOffline();
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 21_000);

  await phone.moveTo(phone.position);

  now.mockRestore();
  expect(phone.shownNotifications).toEqual([]);
});

it('is cleared from the tray after the app was killed', async () => {
  await launchAsDriver();
  phone.shownNotifications.push({ id: 'offer', channel: 'offers', title: '₹150', body: '2 km' });

  await relaunchApp();

  expect(phone.shownNotifications).toEqual([]);
});
