import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { checkEvent } from './check-contract';

it('fails an event that has an undeclared field', () => {
  const event = { alertId: randomUUID(), phone: '+919845012345' };

  expect(() => checkEvent('alert:changed', event)).toThrow('phone');
});

it('fails an event that the contract does not name', () => {
  expect(() => checkEvent('alert:raised', {})).toThrow('no event alert:raised');
});
