import { moneyDeadlines } from '../service/money/deadlines';
import { taxiDispatch } from '../service/taxi/dispatch';
import { quoteExpiry } from '../service/taxi/quote-trip';
import type { Deadline } from './deadline';

export const deadlines: Deadline[] = [
  // Every timer in the product.
  ...moneyDeadlines,
  taxiDispatch,
  quoteExpiry,
];
