import { expect, it } from 'vitest';
import { formatPhone, normalisePhone } from './phone';

it.each([
  '9123456789',
  '09123456789',
  '919123456789',
  '+91 91234-56789',
  '0091 9123456789',
  '+91 09123456789',
  ' (91234) 56789 ',
  '(+91) 91234 56789',
  '+(91) 9123456789',
  'tel:+919123456789',
  '+91\u200991234\u202f56789',
  '\u2068+91 91234 56789\u2069',
  '९१२३४५६७८९',
  '೯೧೨೩೪೫೬೭೮೯',
  '\u202a+91\u00a091234\u00a056789\u202c',
])('reads %j as +919123456789', (typed) => {
  expect(normalisePhone(typed)).toBe('+919123456789');
});

it.each(['6000123456', '9198765432'])('keeps all ten digits of %s', (typed) => {
  expect(normalisePhone(typed)).toBe(`+91${typed}`);
});

it.each(['912345678', '5123456789', '+1 415 555 0100', 'call me', ''])('refuses %j', (typed) => {
  expect(normalisePhone(typed)).toBeNull();
});

it('shows a number in two groups of five', () => {
  expect(formatPhone('+919123456789')).toBe('+91 91234 56789');
});
