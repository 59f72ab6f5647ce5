import { expect, it } from 'vitest';
import { toSound, toSpellings } from './spellings';

it.each([
  ['Shanthi Nagara', 'Shanti Nagar'],
  ['Malleshwaram', 'मल्लेश्वरम'],
  ['Hebbal', 'ಹೆಬ್ಬಾಳ'],
  ['HSR Layout', 'एचएसआर लेआउट'],
  ['MG Road', 'ಎಂಜಿ ರಸ್ತೆ'],
  ['City Hospital', 'सिटी अस्पताल'],
  ['2nd Phase', 'Phase II'],
  ['4th Block', '4ನೇ ಬ್ಲಾಕ್'],
  ['Bus Station', 'bus stand'],
  ['Hosur Road', 'Hosur Main Rd'],
  ['5th Main Road', '5th Main'],
  ['Government School', 'Govt. School'],
])('spells %s and %s alike', (one, other) => {
  expect(toSpellings(other)).toEqual(toSpellings(one));
});

it.each([
  ['College', 'कॉलेज'],
  ['Tech', 'टेक'],
  ['Kitchen', 'किचन'],
  ['Lodge', 'लॉज'],
  ['Square', 'ಸ್ಕ್ವೇರ್'],
  ['Factory', 'ಫ್ಯಾಕ್ಟರಿ'],
  ['Chennai', 'சென்னை'],
  ['Vijayanagar', 'Vijay Nagar'],
  ['Apartments', 'Apartment'],
])('gives %s and %s one sound', (one, other) => {
  expect(toSound(toSpellings(other).join(''))).toBe(toSound(toSpellings(one).join('')));
});

it('keeps each number with its own unit', () => {
  expect(toSpellings('1st Main 11th A Cross')).toEqual(['1main', '11cross']);
});
