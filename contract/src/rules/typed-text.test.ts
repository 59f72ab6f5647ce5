import { expect, it } from 'vitest';
import { nameSchema, signInCodeSchema, upiIdSchema } from '../schemas/account';
import { cleanTypedText } from './typed-text';

it.each([
  ['a zero-width space', 'As\u200bha'],
  ['direction marks', '\u202aAsha\u202c\u200e'],
  ['isolates with spaces inside them', '\u2068 Asha \u2069'],
  ['a byte-order mark', '\ufeffAsha'],
  ['a soft hyphen', 'A\u00adsha'],
  ['blank fillers', '\u3164Asha\u2800'],
  ['a control code', 'Asha\u0007'],
  ['a joiner between Latin letters', 'As\u200dha'],
])('removes %s', (_marks, typed) => {
  expect(cleanTypedText(typed)).toBe('Asha');
});

it.each([
  ['the joiner in a Kannada word', 'ಲಾಲ್\u200cಬಾಗ್'],
  ['the joiner in a Marathi word', 'दर्\u200dया'],
  ['the joiner that ends a Malayalam word', 'അവന്\u200d'],
  ['a joined emoji', '👩🏽\u200d⚕\ufe0f'],
  ['a keycap', '1\ufe0f\u20e3'],
  ['a line break', 'Gate 2\nTower B'],
])('keeps %s', (_marks, typed) => {
  expect(cleanTypedText(typed)).toBe(typed);
});

it.each(['\u200b', '\u200d\u200c', '\ufe0f'])('refuses %j as an empty name', (typed) => {
  expect(nameSchema.safeParse(typed).error?.issues[0]?.message).toBe('invalid_name');
});

it('accepts a UPI ID inside direction marks', () => {
  expect(upiIdSchema.parse('\u202aasha@okbank\u202c')).toBe('asha@okbank');
});

it('accepts a UPI ID with Hindi digits', () => {
  expect(upiIdSchema.parse('९१२३४५६७८९@ybl')).toBe('9123456789@ybl');
});

it('accepts a sign-in code inside direction marks', () => {
  expect(signInCodeSchema.parse('\u2066123456\u2069')).toBe('123456');
});
