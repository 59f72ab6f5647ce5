import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { kannelSettings } from '../gateway/kannel';
import { loadConfig, serverSettings } from './config';

const SETTINGS = {
  DATABASE_URL: 'postgres://localhost/humraah',
  PUBLIC_URL: 'https://humraah.example/',
  CODE_SECRET: 'x'.repeat(32),
  SUPPORT_PHONE: '080 4000 0000',
  SUPPORT_EMAIL: 'care@humraah.example',
  OPERATOR_UPI_ID: 'operator@example',
  PROXY_HOPS: '0',
};

it.each([
  ['DATABASE_URL', 'mysql://localhost'],
  ['PORT', 'eighty'],
  ['CODE_SECRET', 'short'],
  ['RULES', '{fares'],
  ['RULES', '{"fares": {"rickshaw": {}}}'],
])('names %s when it is %j', (name, value) => {
  expect(() => loadConfig({ ...SETTINGS, [name]: value })).toThrow(name);
});

it('changes only the rule that is overridden', () => {
  const { rules } = loadConfig({ ...SETTINGS, RULES: '{"fares": {"mini": {"basePaise": 5000}}}' });

  expect(rules.fares.mini).toEqual({ basePaise: 5000, perKmPaise: 1000, perMinPaise: 100 });
});

it('has every setting in .env.example', () => {
  const example = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');

  const names = Object.keys({ ...serverSettings.shape, ...kannelSettings.shape });

  expect(names.filter((name) => !example.includes(`${name}=`))).toEqual([]);
});
