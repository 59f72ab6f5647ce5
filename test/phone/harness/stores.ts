// Records every store that the app creates, as zustand's guide to testing advises.
import type { StateCreator, StoreApi } from 'zustand';

const mockStores = new Set<StoreApi<unknown>>();

jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  return {
    ...zustand,
    create: mockRecording(zustand.create),
    createStore: mockRecording(zustand.createStore),
  };
});

function mockRecording(create: (initializer: StateCreator<unknown>) => StoreApi<unknown>) {
  return function createAndRecord(initializer?: StateCreator<unknown>) {
    // A store with middleware is made in two calls, as in `create()(initializer)`.
    if (!initializer) return createAndRecord;
    const store = create(initializer);
    mockStores.add(store);
    return store;
  };
}

export function resetStores() {
  mockStores.forEach((store) => store.setState(store.getInitialState(), true));
}
