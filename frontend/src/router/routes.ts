import type {
  DeskCounts,
  DocType,
  PaymentMethod,
  Place,
  TripKind,
  TripRole,
  TripSummary,
  TripTag,
  UpiTopUp,
} from '@humraah/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { PhotoFile } from '@/device/device';

export type SignInParams = {
  Phone: undefined;
  Code: { phone: string; resendAt: string };
};

export type TabParams = {
  Taxi: undefined;
  /** `date` is a day in India, such as `2027-03-12`. */
  Carpool:
    | { origin?: Place; destination?: Place; date?: string; seats?: number; womenOnly?: boolean }
    | undefined;
  Trips: { when: 'upcoming' | 'past'; role?: TripRole; month?: string; tag?: TripTag } | undefined;
  Wallet: undefined;
  Profile: undefined;
};

export interface TripToRepeat {
  origin: Place;
  destination: Place;
  at: string;
  paymentMethod: PaymentMethod;
  womenOnly: boolean;
}

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  PlaceSearch: { focus?: 'pickup' | 'dropoff' } | undefined;
  Quote: undefined;
  TaxiTrip: { tripId: string };
  ChangeStops: { tripId: string };
  Receipt: { tripId: string };
  Chat: { tripRef: string };

  DriverConsole: undefined;
  BusyAreas: undefined;
  Earnings: undefined;
  DriverTrip: { tripId: string };

  RideDetail: { rideId: string; origin?: Place; destination?: Place; seats?: number };
  HostProfile: { rideId: string };
  Booking: { bookingId: string };
  /** With a ride's id it edits that ride, or with `isCopy` offers another like it. */
  OfferRide: { rideId: string; isCopy?: boolean } | { backFromTripId: string } | undefined;
  OfferedRides: { when: 'upcoming' | 'past' } | undefined;
  HostedRide: { rideId: string };

  Commute: { commuteId?: string } | undefined;
  /** With a commute's id it edits that commute. With a trip it starts from that trip's journey. */
  CommuteForm: { commuteId?: string; trip?: TripToRepeat } | undefined;
  SwapSeat: { legId: string };

  GivenUpTrip: { trip: TripSummary };
  TripDetail: { kind: TripKind; id: string };
  TripPayments: { kind: Exclude<TripKind, 'ride'>; id: string };
  TripReports: { kind: TripKind; id: string };
  Notifications: undefined;
  Safety: { tripRef: string };
  /** With a topic and a text, the report is ready to send. */
  ReportProblem: { tripRef: string; topic?: 'fare'; text?: string };
  EmergencyContacts: undefined;

  TopUp: { amountPaise?: number } | undefined;
  UpiTopUp: { topUp: UpiTopUp };
  /** The route with the key `openerKey` gets an `AddCardResult` in its params. */
  AddCard: { openerKey: string } | undefined;
  PaymentMethods: undefined;
  Pay: { paymentId: string };
  Withdraw: undefined;

  Verification: undefined;
  /** A `recoveredPhoto` was taken while the app was killed, and the screen starts with it. */
  SendDocument: { docType: DocType; vehicleId?: string; recoveredPhoto?: PhotoFile };
  VehicleForm: { vehicleId?: string } | undefined;
  TravelWithWomen: undefined;
  EditProfile: { recoveredPhoto?: PhotoFile } | undefined;
  SavedPlaces: undefined;
  Help: undefined;
  DeleteAccount: undefined;
  StaffDesk: undefined;
  StaffQueue: { queue: keyof DeskCounts };
  ReviewDocument: { id: string };
  ReviewReport: { id: string };
  StaffAlerts: undefined;
  ReviewAlert: { id: string };
  DeskSearch: undefined;
  ReviewTrip: { tripRef: string };
  StaffChat: { tripRef: string };
  StaffLog: undefined;
};

export type AddCardResult = { newCardId?: string };

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<StackParams>
>;

// This is how React Navigation learns the routes, so that `useNavigation()` is typed everywhere.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
