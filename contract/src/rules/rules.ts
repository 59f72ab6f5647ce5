import { z } from 'zod';

const MINUTE_S = 60;
const HOUR_S = 3600;
const DAY_S = 86_400;

function setting(standard: number): z.ZodDefault<z.ZodInt> {
  return z.int().nonnegative().default(standard);
}

export interface FareRates {
  basePaise: number;
  perKmPaise: number;
  perMinPaise: number;
}

function fareRates(basePaise: number, perKmPaise: number): z.ZodPrefault<z.ZodType<FareRates>> {
  return z
    .strictObject({
      basePaise: setting(basePaise),
      perKmPaise: setting(perKmPaise),
      perMinPaise: setting(100),
    })
    .prefault({});
}

/** These are the product's amounts and time limits. An operator may override any of them. */
export const rulesSchema = z.strictObject({
  fares: z
    .strictObject({
      mini: fareRates(4000, 1000),
      sedan: fareRates(6000, 1400),
      suv: fareRates(9000, 2000),
    })
    .prefault({}),
  taxi: z
    .strictObject({
      quoteHoldS: setting(10 * MINUTE_S),
      scheduleMinAheadS: setting(15 * MINUTE_S),
      scheduleMaxAheadS: setting(7 * DAY_S),
      dispatchLeadS: setting(15 * MINUTE_S),
      searchWindowS: setting(5 * MINUTE_S),
      keepSearchingS: setting(15 * MINUTE_S),
      searchRadiusM: setting(5000),
      offerWindowS: setting(20),
      arrivalRadiusM: setting(200),
      freeCancelS: setting(3 * MINUTE_S),
      cancelFeePaise: setting(3000),
      noShowWaitS: setting(5 * MINUTE_S),
      pinAttempts: setting(5),
      pinLockS: setting(2 * MINUTE_S),
      driverAgreesAboveM: setting(10_000),
      driverAgreesWithinS: setting(2 * MINUTE_S),
      guestTripsPerDay: setting(5),
      abandonedAfterS: setting(10 * MINUTE_S),
      endGraceS: setting(5 * MINUTE_S),
      endAnswerS: setting(15 * MINUTE_S),
      fareNotePercent: setting(20),
    })
    .prefault({}),
  tolls: z
    .strictObject({
      onAnyTripOverM: setting(50_000),
      maxBasePaise: setting(15_000),
      maxPerKmPaise: setting(300),
      addAfterEndS: setting(DAY_S),
    })
    .prefault({}),
  tracking: z.strictObject({ pingEveryS: setting(5), silentAfterS: setting(60) }).prefault({}),
  carpool: z
    .strictObject({
      matchRadiusM: setting(2000),
      minPricePerKmPaise: setting(100),
      maxPricePerKmPaise: setting(500),
      commissionPercent: setting(10),
      requestExpiryS: setting(2 * HOUR_S),
      seatHoldS: setting(10 * MINUTE_S),
      startOpensS: setting(30 * MINUTE_S),
      cancelUnstartedAfterS: setting(2 * HOUR_S),
      completeOverdueAfterS: setting(6 * HOUR_S),
      publishMaxAheadS: setting(90 * DAY_S),
      maxUpcomingRides: setting(400),
      leaveEarlyS: setting(5 * MINUTE_S),
      neverCameBeyondM: setting(2000),
      hostLateAfterS: setting(15 * MINUTE_S),
      denialWindowS: setting(DAY_S),
      oneDenialEveryS: setting(90 * DAY_S),
    })
    .prefault({}),
  commute: z
    .strictObject({
      seatWithinS: setting(30 * MINUTE_S),
      fallbackLeadS: setting(45 * MINUTE_S),
      summaryHour: z.int().min(12).max(23).default(20),
      missesToPause: z.int().positive().default(2),
    })
    .prefault({}),
  rideCheck: z
    .strictObject({
      offRouteM: setting(1000),
      furtherM: setting(1500),
      longStopS: setting(10 * MINUTE_S),
      longStopBetweenCitiesS: setting(30 * MINUTE_S),
      betweenCitiesM: setting(50_000),
      silenceS: setting(10 * MINUTE_S),
      endedShortM: setting(1000),
      answerS: setting(3 * MINUTE_S),
    })
    .prefault({}),
  wallet: z
    .strictObject({
      minTopUpPaise: setting(5000),
      maxTopUpPaise: setting(1_000_000),
      // The database refuses a balance above ₹20,000, so the cap can only be lowered.
      capPaise: z.int().positive().max(2_000_000).default(2_000_000),
      minPayoutPaise: setting(10_000),
      maxDuesPaise: setting(50_000),
    })
    .prefault({}),
  claims: z
    .strictObject({
      answerWithinS: setting(DAY_S),
      notReceivedWithinS: setting(7 * DAY_S),
      maxOpenObjections: setting(2),
      fareAbovePercent: z.int().min(100).default(200),
    })
    .prefault({}),
  ratings: z
    .strictObject({
      windowS: setting(7 * DAY_S),
      flagBelowAverage: z.number().min(1).max(5).default(3),
      flagFromCount: setting(10),
    })
    .prefault({}),
  chat: z.strictObject({ openAfterEndS: setting(DAY_S) }).prefault({}),
  sos: z
    .strictObject({ offeredAfterEndS: setting(HOUR_S), lastsS: setting(2 * HOUR_S) })
    .prefault({}),
  deletion: z.strictObject({ keptForDays: setting(90) }).prefault({}),
  signIn: z
    .strictObject({
      codeExpiryS: setting(5 * MINUTE_S),
      codeAttempts: setting(5),
      resendAfterS: setting(30),
    })
    .prefault({}),
});

export type Rules = z.infer<typeof rulesSchema>;

export const standardRules: Rules = rulesSchema.parse({});
