import { expect, it } from 'vitest';
import { SMS_KINDS, SMS_TEMPLATES } from './sms-templates';
import { wordSms } from './word-sms';

it.each([
  ['Asha Rao', 'Asha Rao'],
  ['K. Lakshmi', 'K Lakshmi'],
  ['प्रिया शर्मा', 'प्रिया शर्मा'],
  ['win.example/prize', 'win example'],
  ['Ring 9123456789 now for a loan', 'Ring now'],
  ['{url}', 'url'],
  ['A'.repeat(60), 'A'.repeat(24)],
  ['🙂', 'Someone'],
])('texts the name "%s" as "%s"', (name, texted) => {
  const text = wordSms({ kind: 'trip_link', language: 'en', values: { name } });

  expect(text).toContain(`Humraah: ${texted} is on a trip`);
});

it.each(SMS_KINDS)('gives %s the same blanks in both languages', (kind) => {
  const blanksOf = (words: string) => words.match(/\{\w+\}/g)?.sort();

  expect(blanksOf(SMS_TEMPLATES[kind].words.hi)).toEqual(blanksOf(SMS_TEMPLATES[kind].words.en));
});
