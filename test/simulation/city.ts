import type { CityClock } from './clock';
import type { Phone } from './phone';

export interface City {
  serverUrls: string[];
  clock: CityClock;
  /** While `closing`, nobody books but drivers finish what is under way. */
  phase: 'busy' | 'closing' | 'closed';
  /** Aborting this signal ends every retry and wait. */
  signal: AbortSignal;
  riders: Phone[];
  commuters: Phone[];
  /**
   * Some drivers are also signed in on a phone that they left at home. The key is the driver's id.
   */
  secondPhones: Map<string, Phone>;
  /** Counts the taxi trips and seat bookings that have ended. */
  tripsEnded: number;
  retries: number;
  /**
   * Records what the servers told a phone was done. The audit looks for each item in the database.
   */
  acknowledged: {
    /** Pairs each idempotency key with the id that the server returned for it. */
    creations: { key: string; id: string }[];
    pings: { tripId: string; at: string }[];
    completedIds: string[];
  };
  /** Records what really happened, which the servers have to work out from pings and taps. */
  truth: {
    fares: { id: string; farePaise: number }[];
    drivenRideIds: string[];
    /** The hosts of these rides pinged from far away the whole time. */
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
    commuters: [],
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
