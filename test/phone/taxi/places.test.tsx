import {
  aUser,
  indiranagar,
  koramangala,
  launchApp,
  openScreen,
  screen,
  see,
  tap,
  type,
} from '../harness';

async function searchDropOff(text: string) {
  await launchApp({ signedInAs: await aUser() });
  await screen.findByLabelText(/^Pickup: /);
  await tap('Where to?');
  await type('Drop-off', text);
}

async function quoteFromHome() {
  const rider = await aUser();
  await rider.savePlace({ kind: 'home', place: koramangala, pickupNote: 'Tower B, Gate 2' });
  await rider.savePlace({ kind: 'work', place: indiranagar, pickupNote: 'Back gate' });
  await launchApp({ signedInAs: rider });
  await screen.findByLabelText(/^Pickup: /);
  await tap(/^Taxi to Work/);
  return rider;
}

async function bookAndReadNote(rider) {
  await tap(/^Book Mini/);
  await see('Finding your Mini');
  const { items } = await rider.listTrips({ when: 'upcoming' });
  return (await rider.getTaxiTrip({ id: items[0].id })).pickupNote;
}

it('leads to the pin when only the area of an address was found', async () => {
  await searchDropOff('42, Rose Villa, Hebbal');

  await tap('Area only. Tap to pin the spot.');

  expect(await see('Drag the map to your exact spot')).toBeOnTheScreen();
});

it('names the town and the distance before a long trip', async () => {
  await searchDropOff('mysore');

  await tap('Karnataka');

  expect(await see(/^Long trip: 1\d\d km to Mysuru, Karnataka/)).toBeOnTheScreen();
});

it('saves a flat or gate line with a place', async () => {
  const user = await aUser();
  await user.savePlace({ kind: 'home', place: koramangala });
  await launchApp({ signedInAs: user });
  await openScreen('SavedPlaces');
  await tap('Home: Add flat or gate');
  await type('Flat or gate', 'Flat 302');

  await tap('Save');

  expect(await screen.findByLabelText('Home: Flat 302')).toBeOnTheScreen();
});

it('sends the line of the saved place at the pickup as the note', async () => {
  const rider = await quoteFromHome();

  expect(await bookAndReadNote(rider)).toBe('Tower B, Gate 2');
});

it('sends no note once the rider has cleared the saved line', async () => {
  const rider = await quoteFromHome();
  await tap('Note for the driver');
  await type('How will they find you?', '');
  await tap('Done');

  expect(await bookAndReadNote(rider)).toBe('');
});
