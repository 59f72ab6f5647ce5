import { createStore } from 'zustand/vanilla';

import type { CarFeed, CarPosition } from '../device';

export interface MovableCarFeed extends CarFeed {
  /** Null takes the car off the map. */
  moveTo(position: CarPosition | null): void;
}

export function createCarFeed(
  intervalMs: () => number,
  first: CarPosition | null = null,
): MovableCarFeed {
  const store = createStore<CarPosition | null>(() => first);
  return {
    current: store.getState,
    subscribe: store.subscribe,
    intervalMs,
    moveTo: (position) => store.setState(position, true),
  };
}
