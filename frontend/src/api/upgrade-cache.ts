// An updated app may first be opened with no signal, so the replies that its earlier version cached
// must still be readable. They get a default for each field that has been added since.
import {
  rulesSchema,
  type AppConfig,
  type Booking,
  type EmergencyContact,
  type Offer,
  type CarpoolRide,
  type Payment,
  type Report,
  type RideAlert,
  type SavedPlace,
  type TaxiTrip,
  type TripSummary,
  type User,
  type Verification,
  type Wallet,
} from '@humraah/contract';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

interface AddedFields {
  /** An object is of this kind if it has all these fields, which no other kind has together. */
  knownBy: PropertyKey[];
  defaults: object;
}

function added<Reply>(knownBy: (keyof Reply)[], defaults: Partial<Reply>): AddedFields {
  return { knownBy, defaults };
}

const ADDED_FIELDS = [
  added<Payment>(['payeeUpiId'], {
    tripDestination: null,
    canSayNotReceived: false,
    canSayPaid: false,
    claimCause: null,
    claimStatus: null,
    claimEndsAt: null,
    remedy: null,
  }),
  added<Wallet>(['withdrawablePaise'], { heldPaise: 0, upiTopUps: [] }),
  added<AppConfig>(['operatorUpiId'], {
    textsScheduledTrips: false,
    textsGuests: false,
    textsSos: false,
    textsTripLinks: false,
    grievance: null,
  }),
  added<User>(['roles', 'walletBalancePaise'], { allowsCalls: null, womanRecord: 'none' }),
  added<RideAlert>(['id', 'origin', 'destination', 'date', 'seats'], { womenOnly: false }),
  added<Verification>(['docType', 'imageUrl'], { expiresOn: null }),
  added<EmergencyContact>(['id', 'name', 'phone'], { autoShare: 'never' }),
  added<SavedPlace>(['kind', 'name', 'place'], { pickupNote: '' }),
  added<Booking>(['rideId', 'passengerId'], {
    verdict: null,
    strandedPlace: null,
    deniedAt: null,
    replacesTripId: null,
    business: null,
  }),
  added<CarpoolRide>(['stopTimes', 'hostId'], {
    acceptsUpi: true,
    seriesId: null,
    womenOnly: false,
    coPassengers: null,
  }),
  added<TaxiTrip>(['lostDrivers'], {
    meterStop: null,
    ending: null,
    roadsidePoints: [],
    isDriverAtPickup: false,
    womanDriver: false,
    guest: null,
    wait: null,
    stopChanges: [],
    stopRequest: null,
    keepSearching: false,
    rebookedAsId: null,
    maxTollsPaise: 0,
    business: null,
  }),
  added<NonNullable<TaxiTrip['bill']>>(['roundingPaise', 'duesPaise'], {
    correctionPaise: 0,
    tollsPaise: 0,
    carriedOverPaise: 0,
  }),
  added<TripSummary>(['nextAction'], {
    refundedPaise: 0,
    waivedPaise: 0,
    endedAt: null,
    guestName: null,
    isBusiness: false,
  }),
  added<Offer>(['pickupDistanceM', 'rider'], { pickupDurationS: null, wait: null }),
  added<Report>(['topic', 'answer'], { cause: null, figures: null }),
];

export function parseAndUpgradeCache(stored: string): PersistedClient {
  return JSON.parse(stored, (key, value: unknown) => {
    if (typeof value !== 'object' || value === null) return value;
    if (key === 'rules') return rulesSchema.safeParse(value).data ?? value;
    const kind = ADDED_FIELDS.find(({ knownBy }) => knownBy.every((field) => field in value));
    return kind ? { ...kind.defaults, ...value } : value;
  });
}
