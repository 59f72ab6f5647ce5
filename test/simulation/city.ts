import type { CityClock } from './clock';
import type { Phone } from './phone';

export interface City {
  serverUrls: string[];
  clock: CityClock;
  /** While `closing`, nobody books but drivers finish what is under way. */
  phase: 'busy' | 'closing' | 'closed';
  /** Gives up every retry and wait. */
  signal: AbortSignal;
  riders: Phone[];
  /** By driver, for those who are also signed in on a phone that lies at home. */
  secondPhones: Map<string, Phone>;
  /** Taxi trips and seat bookings that have come to an end. */
  tripsEnded: number;
  retries: number;
  /** What the servers told a phone was done, to be looked for in the database afterwards. */
  acknowledged: {
    /** What each idempotency key was answered with. */
    creations: { key: string; id: string }[];
    pings: { tripId: string; at: string }[];
    completedIds: string[];
  };
  /** What really happened, which the servers have to work out from pings and taps. */
  truth: {
    fares: { id: string; farePaise: number }[];
    drivenRideIds: string[];
    /** Their hosts pinged from far away throughout. */
    undrivenRideIds: string[];
    unpaidUpiIds: string[];
  };
  mishaps: Record<string, number>;
}

export function createCity(serverUrls: string[], clock: CityClock, signal: AbortSignal): City {
  return {
    serverUrls,
    clock,
    phase: 'busy',
    signal,
    riders: [],
    secondPhones: new Map(),
    tripsEnded: 0,
    retries: 0,
    acknowledged: { creations: [], pings: [], completedIds: [] },
    truth: { fares: [], drivenRideIds: [], undrivenRideIds: [], unpaidUpiIds: [] },
    mishaps: {},
  };
}

export function noteMishap({ mishaps }: City, name: string) {
  const key = `mishaps: ${name}`;
  mishaps[key] = (mishaps[key] ?? 0) + 1;
}
