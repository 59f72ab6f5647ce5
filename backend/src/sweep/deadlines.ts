import type { Deadline } from './deadline';

export const deadlines: Deadline[] = [
  // Every timer in the product.
];
