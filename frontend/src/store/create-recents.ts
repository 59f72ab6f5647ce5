import { create } from 'zustand';

import { device } from '@/device/current';
import { onSignOut, whileSignedIn } from './session-store';

interface RecentsOptions<Item> {
  storageKey: string;
  limit: number;
  isSame: (one: Item, other: Item) => boolean;
}

interface Recents<Item> {
  /** Newest first. */
  useItems: () => Item[];
  remember: (item: Item) => void;
  forget: () => Promise<void>;
}

/** What the user chose lately. It stays on this phone, and goes when the account signs out. */
export function createRecents<Item>({
  storageKey,
  limit,
  isSame,
}: RecentsOptions<Item>): Recents<Item> {
  const useStore = create<{ items: Item[] }>(() => ({ items: [] }));

  function remember(item: Item): void {
    const others = useStore.getState().items.filter((old) => !isSame(old, item));
    const items = [item, ...others].slice(0, limit);
    useStore.setState({ items });
    void device().storage.setItem(storageKey, JSON.stringify(items));
  }

  function forget(): Promise<void> {
    useStore.setState({ items: [] });
    return device().storage.removeItem(storageKey);
  }

  whileSignedIn(() => {
    let isSameSession = true;
    void device()
      .storage.getItem(storageKey)
      .then((stored) => {
        if (stored && isSameSession) useStore.setState({ items: JSON.parse(stored) });
      });
    return () => {
      isSameSession = false;
    };
  });
  onSignOut(forget);

  return { useItems: () => useStore((store) => store.items), remember, forget };
}
