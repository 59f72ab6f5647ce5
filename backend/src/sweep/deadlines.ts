import { documentExpiry } from '../service/account/document-expiry';
import { carpoolDeadlines } from '../service/carpool/deadlines';
import { commuteDeadlines } from '../service/commutes/deadlines';
import { moneyDeadlines } from '../service/money/deadlines';
import { repaidDebtDeadline } from '../service/money/earlier-debts';
import { smsOutbox } from '../service/notifications/sms-outbox';
import { tidyUp } from '../service/operations/tidy-up';
import { unansweredRideCheck } from '../service/safety/ride-check/ask-traveller';
import { tripWatch } from '../service/safety/ride-check/watch-trips';
import { stopRequestExpiry } from '../service/taxi/answer-stop-request';
import { taxiTraceCheck } from '../service/taxi/check-trace';
import { dispatchDeadlines } from '../service/taxi/dispatch-deadlines';
import { quoteExpiry } from '../service/taxi/quote-trip';
import { unusedRoutes } from '../service/tracking/unused-routes';
import { seatSwapDeadlines } from '../service/trips/seat-swap/deadlines';
import type { Deadline, Poll } from './deadline';

/** The sweeper fires these, which are all the timers in the product. */
export const deadlines: (Deadline | Poll)[] = [
  ...carpoolDeadlines,
  ...commuteDeadlines,
  ...moneyDeadlines,
  repaidDebtDeadline,
  ...dispatchDeadlines,
  ...seatSwapDeadlines,
  documentExpiry,
  taxiTraceCheck,
  stopRequestExpiry,
  tripWatch,
  unansweredRideCheck,
  quoteExpiry,
  smsOutbox,
  tidyUp,
  unusedRoutes,
];
