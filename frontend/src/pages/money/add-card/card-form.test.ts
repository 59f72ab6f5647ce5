import { cardFormSchema, groupCardNumber, slashExpiry, type TypedCard } from './card-form';

function check(typed: Partial<TypedCard>) {
  const card = { number: '4242424242424242', expiry: '03/30', cvv: '123', name: 'Asha Rao' };
  return cardFormSchema(new Date('2027-03-31T23:00:00+05:30')).safeParse({ ...card, ...typed });
}

it.each(['4242 4242 4242 4242', '4242-4242-4242-4242', '४२४२४२४२४२४२४२४२'])(
  'reads the number %s',
  (number) => {
    expect(check({ number }).data?.number).toBe('4242424242424242');
  },
);

it('takes a RuPay number', () => {
  expect(check({ number: '6073 8497 0000 4947' }).success).toBe(true);
});

it.each(['', '4242', '4242 4242 4242 4243'])('refuses the number "%s"', (number) => {
  expect(check({ number }).error?.issues).toMatchObject([{ message: 'Check the card number.' }]);
});

it.each(['03/30', '0330', '3/30', '330', '03 / 2030', '03-30'])('reads the expiry %s', (expiry) => {
  expect(check({ expiry }).data).toMatchObject({ expiryMonth: 3, expiryYear: 2030 });
});

it.each(['', '13/30', '00/30', '03/3'])('refuses the expiry "%s"', (expiry) => {
  expect(check({ expiry }).error?.issues).toMatchObject([{ message: 'Enter it as MM/YY.' }]);
});

it('takes a card until the end of its month', () => {
  expect(check({ expiry: '03/27' }).success).toBe(true);
});

it('refuses a card that ran out last month', () => {
  expect(check({ expiry: '02/27' }).error?.issues).toMatchObject([
    { message: 'This card has expired.' },
  ]);
});

it('groups a number in fours, with no space at the end to trap backspace', () => {
  expect(groupCardNumber('42424242')).toBe('4242 4242');
});

it.each([
  ['12', '12'],
  ['123', '12/3'],
  ['33', '3/3'],
  ['12/', '12/'],
])('shows the typed expiry %s as %s', (typed, shown) => {
  expect(slashExpiry(typed)).toBe(shown);
});
