import { expect, it } from 'vitest';
import { vehicleDetailsSchema } from '../schemas/verification';
import { formatPlate, normalisePlate } from './plate';

it.each([
  ['MH 12 AB 1234', 'MH12AB1234'],
  ['mh-12-ab-1234', 'MH12AB1234'],
  ['MH\u201112\u2011AB\u20141234', 'MH12AB1234'],
  ['DL 3C AB 1234', 'DL03CAB1234'],
  ['DL03CAB1234', 'DL03CAB1234'],
  ['KA 01 A 0001', 'KA01A0001'],
  ['KA011234', 'KA011234'],
  ['IND KA 01 AB 1234', 'KA01AB1234'],
  ['ka 1 a 1', 'KA01A0001'],
  ['22 BH 1234 AB', '22BH1234AB'],
])('reads %s as %s', (typed, plate) => {
  expect(normalisePlate(typed)).toBe(plate);
});

it.each(['', '1234', 'KA 12', 'KA1234', 'KA 01 AB 0000', 'KA 01 ABCD 1234', 'my car'])(
  'refuses %j',
  (typed) => {
    expect(normalisePlate(typed)).toBeNull();
  },
);

it.each([
  ['KA 01 AB O123', 'plate_letter_for_digit'],
  ['KA 01 AB l234', 'plate_letter_for_digit'],
  ['ka01abi234', 'plate_letter_for_digit'],
  ['KA O1 AB 1234', 'plate_letter_for_digit'],
  ['KA 01 AB 12O4', 'plate_letter_for_digit'],
  ['XX 01 AB 1234', 'plate_unknown_state'],
  ['my motor', 'invalid_plate'],
])('says what is wrong with %s', (typed, problem) => {
  expect(vehicleDetailsSchema.shape.plate.safeParse(typed).error?.issues[0]?.message).toBe(problem);
});

it.each(['OD 02 AO 1234', 'ka01al234', '22 BH 1234 AB', '\u200eTS 09 EA 12'])(
  'accepts %j',
  (typed) => {
    expect(vehicleDetailsSchema.shape.plate.safeParse(typed).success).toBe(true);
  },
);

it.each([
  ['MH12AB1234', 'MH 12 AB 1234'],
  ['KA011234', 'KA 01 1234'],
  ['DL03CAB1234', 'DL 3C AB 1234'],
  ['22BH1234AB', '22 BH 1234 AB'],
])('shows %s as it is painted, %s', (plate, painted) => {
  expect(formatPlate(plate)).toBe(painted);
});
