import { type } from '../harness';

export async function typeCard(number = '4242424242424242') {
  await type('Card number', number);
  await type('Expiry', '1230');
  await type('CVV', '123');
  await type('Name on card', 'Asha Rao');
}
