import { answerAtBank, topUp } from '../../steps/money';
import { clock, phone, screen, see, seeNo, serverUrl, tap, type } from '../harness';
import { openTopUp } from './open-top-up';

it('reads an amount as people write it', async () => {
  await openTopUp();

  await type('Amount', 'Rs. 1,250.5');
  await tap('Add ₹1,250.50');

  expect(await see('₹1,250.50 added to your wallet')).toBeOnTheScreen();
});

it.each([
  ['49', 'Enter an amount from ₹50 to ₹10,000.'],
  ['10001', 'Enter an amount from ₹50 to ₹10,000.'],
  ['five', 'Enter an amount in rupees, like 250.'],
])('says what is wrong with the amount %s', async (typed, problem) => {
  await openTopUp();

  await type('Amount', typed);
  await tap(/^Add (₹|money)/);

  expect(await see(problem)).toBeOnTheScreen();
});

it('says how much room a nearly full wallet has', async () => {
  await topUp(await openTopUp(), 1_980_000);

  await tap('Add ₹500');

  expect(await see(/You can add ₹200 more/)).toBeOnTheScreen();
});

it('keeps the amount when the card is declined', async () => {
  await openTopUp('tok_declines');

  await tap('Add ₹500');

  await see(/Your card was declined, and nothing was charged/);
  expect(screen.getByDisplayValue('500')).toBeOnTheScreen();
});

it('opens the bank’s page, and finishes once the bank approves', async () => {
  await openTopUp('tok_needs_bank');
  await tap('Add ₹500');
  await see('Your bank needs your approval');

  await answerAtBank(serverUrl(), phone.openedLinks[0], 'approve');

  expect(await see('₹500 added to your wallet')).toBeOnTheScreen();
});

it('returns to the form when the bank declines', async () => {
  await openTopUp('tok_needs_bank');
  await tap('Add ₹500');
  await see('Your bank needs your approval');

  await answerAtBank(serverUrl(), phone.openedLinks[0], 'decline');

  expect(await see(/Your card was declined, and nothing was charged/)).toBeOnTheScreen();
});

it('waits for an answer that the processor lost', async () => {
  await openTopUp('tok_times_out');
  await tap('Add ₹500');
  await seeNo('Add ₹500');

  await clock.advance({ seconds: 5 });

  expect(await see('₹500 added to your wallet')).toBeOnTheScreen();
});

it('blocks a top-up while offline', async () => {
  await openTopUp();

  await phone.goOffline();

  expect(screen.getByRole('button', { name: 'Add ₹500' })).toBeDisabled();
});
