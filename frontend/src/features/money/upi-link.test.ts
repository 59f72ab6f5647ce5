import { buildUpiLink } from './upi-link';

it('writes rupees with two decimals, escapes the name and leaves the @ alone', () => {
  const link = buildUpiLink({ upiId: 'ab@okaxis', name: 'A & B', amountPaise: 12_050 });

  expect(link).toBe('upi://pay?pa=ab@okaxis&pn=A%20%26%20B&am=120.50&cu=INR&tn=Humraah');
});

it('does not let a name change who is paid or how much', () => {
  const link = buildUpiLink({ upiId: 'ab@okaxis', name: 'x&pa=me@bank&am=1', amountPaise: 100 });

  expect(link.match(/[?&](pa|am)=/g)).toEqual(['?pa=', '&am=']);
});
