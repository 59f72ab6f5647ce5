import { useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';

import { device } from '@/device/current';
import type { Unsubscribe } from '@/device/device';
import type { Scope } from './storage';

export interface StoredValue<Value> {
  get: () => Value;
  /** Changes the value at once, and resolves when it has been written to the phone. */
  set: (value: Value) => Promise<void>;
  reset: () => Promise<void>;
  /** Reads the value from the phone. app/lifecycle.ts calls this at launch. */
  restore: () => Promise<void>;
  subscribe: (listener: (value: Value, previous: Value) => void) => Unsubscribe;
}

/** Makes a value that is read from memory and survives a relaunch. List it in app/lifecycle.ts. */
export function createStoredValue<Values, Key extends keyof Values & string>(
  scope: Scope<Values>,
  key: Key,
  initial: NoInfer<Values[Key]>,
): StoredValue<Values[Key]> {
  type State = { value: Values[Key] };

  // The phone holds the bare value, as released apps wrote it, without zustand's envelope.
  const storage: PersistStorage<State> = {
    getItem: async () => ({ state: { value: (await scope.get(key)) ?? initial } }),
    setItem: (_name, { state }) => write(state.value === initial ? null : state.value),
    removeItem: () => write(null),
  };
  const store = createStore<State>()(
    persist((): State => ({ value: initial }), { name: key, storage, skipHydration: true }),
  );

  /** A phone with no room left must go on working from memory, so a failure is only reported. */
  function write(value: Values[Key] | null): Promise<void> {
    return scope.set(key, value).catch((error: unknown) => device().crashReports.capture(error));
  }

  async function set(value: Values[Key]): Promise<void> {
    await store.setState({ value });
  }

  return {
    get: () => store.getState().value,
    set,
    reset: () => set(initial),
    async restore() {
      await store.persist.rehydrate();
      if (!store.persist.hasHydrated()) throw new Error(`Could not read ${key} from the phone.`);
    },
    subscribe: (listener) => store.subscribe((now, before) => listener(now.value, before.value)),
  };
}

export function useStoredValue<Value>({ subscribe, get }: StoredValue<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}
