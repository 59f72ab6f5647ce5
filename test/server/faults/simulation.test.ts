import { beforeAll, expect, it } from 'vitest';
import { simulate } from '../../simulation/simulate';

const wantedCounts = [
  'taxi trips: completed',
  'taxi trips: cancelled',
  'taxi trips booked for later',
  'seat bookings: completed',
  'seats judged: carried',
  'commute seats',
  'commute taxis',
  'fares checked',
  'payments: cancellation_fee',
  'paid by cash',
  'paid by card',
  'paid by upi',
  'paid by wallet',
  'pings acknowledged',
  'calls tried again',
];

let outcome: Awaited<ReturnType<typeof simulate>>;

beforeAll(async () => {
  outcome = await simulate({ seed: 'short', trips: 120, kills: 2, wantedCounts });
}, 420_000);

it('bills what was driven, and loses nothing, while servers are killed, connections cut and card answers lost', () => {
  expect(outcome.broken).toEqual([]);
});

it.each(wantedCounts)('has some of "%s" in the run', (what) => {
  expect(outcome.counts[what]).toBeGreaterThan(0);
});
