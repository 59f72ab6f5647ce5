import type { Deadline } from '../../sweep/deadline';
import { claimDeadline } from './claims';
import { holdDeadline } from './earning-holds';
import { billChargeDeadline } from './pay-by-card';
import { cardRefundDeadline } from './refunds';
import { topUpChargeDeadline } from './top-up';
import { unansweredDueDeadline } from './unanswered-dues';

export const moneyDeadlines: Deadline[] = [
  topUpChargeDeadline,
  billChargeDeadline,
  cardRefundDeadline,
  claimDeadline,
  unansweredDueDeadline,
  holdDeadline,
];
