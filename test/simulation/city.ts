import type { Phone } from './phone';

export interface City {
  serverUrls: string[];
  /** While `closing`, nobody books but drivers finish what is under way. */
  phase: 'busy' | 'closing' | 'closed';
  /** Gives up every retry and wait. */
  signal: AbortSignal;
  riders: Phone[];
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
}

export function createCity(serverUrls: string[], signal: AbortSignal): City {
  return {
    serverUrls,
    phase: 'busy',
    signal,
    riders: [],
    tripsEnded: 0,
    retries: 0,
    acknowledged: { creations: [], pings: [], completedIds: [] },
  };
}
