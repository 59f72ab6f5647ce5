import type { Card } from '@humraah/contract';

// Route params cannot hold a function, so the screen that opened Add card waits here.
let onSaved: ((card: Card) => void) | undefined;

export function awaitNewCard(listener: (card: Card) => void): void {
  onSaved = listener;
}

export function handBackNewCard(card: Card): void {
  onSaved?.(card);
}

export function stopAwaitingNewCard(): void {
  onSaved = undefined;
}
