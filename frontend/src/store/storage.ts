// This file lists everything that the app keeps on the phone. Released apps wrote these keys in
// these formats, so changing either loses what users have stored.
import type { Duty, Ping, Place, RideCheckAnswer } from '@humraah/contract';

import { device } from '@/device/current';
import type {
  Attempt,
  OutgoingMessage,
  PendingEnd,
  PhotoPurpose,
  ReachedStop,
  RecentSearch,
  RideDraft,
  StoredSos,
} from './stored-shapes';

interface Format<Value> {
  parse: (stored: string) => Value;
  serialize: (value: Value) => string;
}

export interface Scope<Values> {
  get<Key extends keyof Values & string>(key: Key): Promise<Values[Key] | null>;
  /** Setting null removes the key. */
  set<Key extends keyof Values & string>(key: Key, value: Values[Key] | null): Promise<void>;
  clear(): Promise<void>;
}

const text: Format<string> = { parse: String, serialize: String };

const commaSeparated: Format<string[]> = {
  parse: (stored) => stored.split(','),
  serialize: (items) => items.join(','),
};

function json<Value>(): Format<Value> {
  return { parse: JSON.parse, serialize: JSON.stringify };
}

/** These values belong to the phone, and stay when the account signs out. */
export const deviceStorage = createScope('storage', {
  language: text,
  'clock.offsetMs': json<number>(),
  'notifications.asked': text,
});

/** These values belong to whoever is signed in, and signing out erases all of them. */
export const accountStorage = createScope('storage', {
  'session.userId': text,
  'query-cache': text,
  'recent-places': json<Place[]>(),
  'recent-carpool-searches': json<RecentSearch[]>(),
  'hosting.draft': json<RideDraft | null>(),
  'hosting.doneSteps': json<string[]>(),
  'hosting.missedPickups': json<string[]>(),
  'unanswered-calls': json<Attempt[]>(),
  'chat-outbox': json<OutgoingMessage[]>(),
  'ride-check.answers': json<RideCheckAnswer[]>(),
  'photo-purpose': json<PhotoPurpose>(),
  'notifications.seen': commaSeparated,
  'trips.awaited': json<string[]>(),
  sos: json<StoredSos | null>(),
  'tracking.duty': json<Duty>(),
  'tracking.pingEveryS': json<number>(),
  'tracking.pings': json<Ping[]>(),
  'tracking.reachedStops': json<ReachedStop[]>(),
  'tracking.pendingEnd': json<PendingEnd | null>(),
});

/** Tokens are kept in the keychain, where a read rejects while the phone is locked. */
export const keychain = createScope('secureStorage', {
  'session.token': text,
  'session.ended': json<string[]>(),
});

function createScope<Values>(
  place: 'storage' | 'secureStorage',
  formats: { [Key in keyof Values]: Format<Values[Key]> },
): Scope<Values> {
  return {
    async get(key) {
      const stored = await device()[place].getItem(key);
      return stored === null ? null : formats[key].parse(stored);
    },
    set(key, value) {
      if (value === null) return device()[place].removeItem(key);
      return device()[place].setItem(key, formats[key].serialize(value));
    },
    async clear() {
      await Promise.all(Object.keys(formats).map((key) => device()[place].removeItem(key)));
    },
  };
}
