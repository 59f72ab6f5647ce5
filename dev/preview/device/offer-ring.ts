import ring from '@humraah/frontend/assets/offer_ring.wav';
import type { Unsubscribe } from '@humraah/frontend/src/device/device';

export function startOfferRing(): Unsubscribe {
  // On the web, Metro gives an asset's address instead of an id.
  const audio = new Audio(String(ring));
  // A browser refuses to play until the page has been clicked.
  audio.play().catch(() => {});
  return () => audio.pause();
}
