// Released apps have stored values of these shapes, so any field that is added must be optional.
import type { Place, RideOffer, Sos } from '@humraah/contract';

import type { StackParams } from '@/router/routes';

export interface RecentSearch {
  origin: Place;
  destination: Place;
  seats: number;
}

/** The form holds these values while a ride is being offered or edited. */
export interface RideDraft {
  /** An end of the route is null until it is chosen. */
  stops: (Place | null)[];
  /** The recommended stops are published too. A draft that the first release stored lacks this. */
  addsStops?: boolean;
  departAt: string;
  repeat: NonNullable<RideOffer['repeat']> | null;
  returnAt: string | null;
  vehicleId: string;
  seatsTotal: number;
  /**
   * The price is in rupees, as typed. It is null until the host types, and the route's suggestion
   * is used.
   */
  price: string | null;
  instantBook: boolean;
  verifiedOnly: boolean;
  /** A draft that an earlier version stored lacks this. */
  womenOnly?: boolean;
  note: string;
}

/** A call that was sent with an Idempotency-Key and has not been answered. */
export interface Attempt {
  /** The call's URL and body, as a JSON pair. */
  call: string;
  key: string;
  sentAtMs: number;
  /** The navigator's key for the screen that made the call. */
  screenKey?: string;
}

export interface OutgoingMessage {
  clientId: string;
  tripRef: string;
  recipientId: string;
  text: string;
  /** Holds the server's reason once it has refused the message, which is then not sent again. */
  refusal?: string;
}

/** A tap on End trip that has not reached the server. */
export interface PendingEnd {
  tripId: string;
  at: string;
  tollsPaise?: number;
}

/** A stop that the driver or host has passed, as their own phone recorded it. */
export interface ReachedStop {
  tripId: string;
  stopIdx: number;
  at: string;
  isSent: boolean;
}

export type PhotoPurpose =
  { subject: 'portrait' } | { subject: 'document'; document: StackParams['SendDocument'] };

/** Describes an SOS that was pressed on this phone. */
export interface StoredSos {
  tripRef: string;
  endsAt: string;
  /** This is null while the phone has something to tell the server. */
  reply: Sos | null;
  /** The user has tapped "I'm safe", and the server has not heard yet. */
  isSafe: boolean;
}
