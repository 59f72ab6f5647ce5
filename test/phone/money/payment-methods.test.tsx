import { aCard } from '../../steps/money';
import {
  aUser,
  eventually,
  goBack,
  launchApp,
  openScreen,
  phone,
  screen,
  see,
  seeNo,
  tap,
  type,
  untilStored,
} from '../harness';
import { typeCard } from './type-card';

async function openMethods() {
  const user = await aUser();
  await aCard(user, 'tok_needs_bank');
  await launchApp({ signedInAs: user });
  await openScreen('PaymentMethods');
  return user;
}

it('makes a card the default', async () => {
  const user = await openMethods();

  await tap('Visa •••• 3220');

  await eventually(async () => expect((await user.getMe()).defaultPaymentMethod).toBe('card'));
});

it('removes a card after asking', async () => {
  const user = await openMethods();

  await tap('Remove Visa •••• 3220');
  await tap('Remove');

  await eventually(async () => expect((await user.listCards()).items).toEqual([]));
  await seeNo(/3220/);
});

it('names the card that will take a removed default card’s place', async () => {
  const user = await aUser();
  await aCard(user, 'tok_needs_bank');
  const { last4 } = await aCard(user);
  await launchApp({ signedInAs: user });
  await openScreen('PaymentMethods');

  await tap('Remove Visa •••• 3220');

  expect(await see(new RegExp(`${last4} will become your default card`))).toBeOnTheScreen();
});

it('saves a UPI ID however it is typed', async () => {
  await openMethods();
  await tap('Add your UPI ID');

  await type('UPI ID', ' Asha @ OkAxis ');
  await tap('Save');

  expect(await see('asha@okaxis')).toBeOnTheScreen();
});

it('offers no card on a phone without a tokenizer', async () => {
  phone.hasCardTokenizer = false;

  await openMethods();

  await untilStored('acceptsCards');
  expect(screen.queryAllByText(/Visa|Add a card/)).toEqual([]);
});

it('keeps no card number on the phone', async () => {
  await openMethods();
  await tap('Add a card');
  await typeCard();

  await tap('Save card');

  await untilStored('"last4":"4242"');
  expect([...phone.storage.values()].join()).not.toMatch(/4242 ?4242/);
});

it('shows why the tokenizer refused a card', async () => {
  await openMethods();
  await tap('Add a card');
  await typeCard('5555555555554444');

  await tap('Save card');

  expect(await see(/Only the test cards work here/)).toBeOnTheScreen();
});

it('asks before a half-typed card is lost', async () => {
  await openMethods();
  await tap('Add a card');
  await type('Card number', '4242');

  await goBack();

  expect(await see('Leave without saving this card?')).toBeOnTheScreen();
});
