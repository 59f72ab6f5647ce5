import type { ComponentType } from 'react';

import { ResumePhoto } from '../components/photos/resume-photo';
import { launchLateOutcomes } from '../notifications/late-outcomes';
import { launchNotifications } from '../notifications/receive';
import { AddCardPage } from '../pages/add-card/add-card';
import { BookingPage } from '../pages/booking/booking';
import { CarpoolSearchPage } from '../pages/carpool-search/carpool-search';
import { ChatPage } from '../pages/chat/chat';
import { DeleteAccountPage } from '../pages/delete-account/delete-account';
import { DriverConsolePage } from '../pages/driver-console/driver-console';
import { OnlineBar } from '../pages/driver-console/online-bar';
import { WhileOnDuty } from '../pages/driver-console/while-on-duty';
import { DriverTripPage } from '../pages/driver-trip/driver-trip';
import { EditProfilePage } from '../pages/edit-profile/edit-profile';
import { EmergencyContactsPage } from '../pages/emergency-contacts/emergency-contacts';
import { GivenUpTripPage } from '../pages/given-up-trip/given-up-trip';
import { HelpPage } from '../pages/help/help';
import { HomePage } from '../pages/home/home';
import { HostedRidePage } from '../pages/hosted-ride/hosted-ride';
import { IncomingOffer } from '../pages/incoming-offer/incoming-offer';
import { NotificationsPage } from '../pages/notifications/notifications';
import { OfferRidePage } from '../pages/offer-ride/offer-ride';
import { OfferedRidesPage } from '../pages/offered-rides/offered-rides';
import { PayPage } from '../pages/pay/pay';
import { PaymentMethodsPage } from '../pages/payment-methods/payment-methods';
import { PlaceSearchPage } from '../pages/place-search/place-search';
import { ProfilePage } from '../pages/profile/profile';
import { QuotePage } from '../pages/quote/quote';
import { ReportProblemPage } from '../pages/report-problem/report-problem';
import { ReviewDocumentPage } from '../pages/review-document/review-document';
import { ReviewReportPage } from '../pages/review-report/review-report';
import { RideDetailPage } from '../pages/ride-detail/ride-detail';
import { SafetyPage } from '../pages/safety/safety';
import { ReceiptPage } from '../pages/receipt/receipt';
import { SavedPlacesPage } from '../pages/saved-places/saved-places';
import { SendDocumentPage } from '../pages/send-document/send-document';
import { StaffDeskPage } from '../pages/staff-desk/staff-desk';
import { StaffQueuePage } from '../pages/staff-queue/staff-queue';
import { RiderTripWatcher } from '../pages/taxi-trip/rider-trip-watcher';
import { TaxiTripPage } from '../pages/taxi-trip/taxi-trip';
import { TopUpPage } from '../pages/top-up/top-up';
import { TripDetailPage } from '../pages/trip-detail/trip-detail';
import { LiveTripBars } from '../pages/trips/live-trip-bars';
import { TripKeeper } from '../pages/trips/trip-keeper';
import { TripsPage } from '../pages/trips/trips';
import { VehicleFormPage } from '../pages/vehicle-form/vehicle-form';
import { VerificationPage } from '../pages/verification/verification';
import { WalletPage } from '../pages/wallet/wallet';
import { WithdrawPage } from '../pages/withdraw/withdraw';
import { launchTracking } from '../tracking/engine';
import type { ScreenProps, StackParams, TabParams, TabProps } from './routes';

export const tabScreens: { [Name in keyof TabParams]: ComponentType<TabProps<Name>> } = {
  Taxi: HomePage,
  Carpool: CarpoolSearchPage,
  Trips: TripsPage,
  Wallet: WalletPage,
  Profile: ProfilePage,
};

/** The screens that open over the tabs. */
export const stackScreens: {
  [Name in Exclude<keyof StackParams, 'Tabs'>]: ComponentType<ScreenProps<Name>>;
} = {
  // Taxi
  PlaceSearch: PlaceSearchPage,
  Quote: QuotePage,
  TaxiTrip: TaxiTripPage,
  Receipt: ReceiptPage,
  // Driving
  DriverConsole: DriverConsolePage,
  DriverTrip: DriverTripPage,
  // Carpool
  RideDetail: RideDetailPage,
  Booking: BookingPage,
  OfferRide: OfferRidePage,
  OfferedRides: OfferedRidesPage,
  HostedRide: HostedRidePage,
  // Trips
  TripDetail: TripDetailPage,
  GivenUpTrip: GivenUpTripPage,
  Chat: ChatPage,
  Notifications: NotificationsPage,
  Safety: SafetyPage,
  ReportProblem: ReportProblemPage,
  // Money
  TopUp: TopUpPage,
  AddCard: AddCardPage,
  PaymentMethods: PaymentMethodsPage,
  Pay: PayPage,
  Withdraw: WithdrawPage,
  // Account
  Verification: VerificationPage,
  SendDocument: SendDocumentPage,
  VehicleForm: VehicleFormPage,
  EditProfile: EditProfilePage,
  SavedPlaces: SavedPlacesPage,
  EmergencyContacts: EmergencyContactsPage,
  Help: HelpPage,
  DeleteAccount: DeleteAccountPage,
  StaffDesk: StaffDeskPage,
  StaffQueue: StaffQueuePage,
  ReviewDocument: ReviewDocumentPage,
  ReviewReport: ReviewReportPage,
};

/** Drawn just above the tab bar, on every tab. */
export const aboveTabs: ComponentType[] = [OnlineBar, LiveTripBars];

/** Mounted over every screen for as long as someone is signed in. They use `navigationRef`. */
export const overlays: ComponentType[] = [
  // Back to front
  ResumePhoto,
  TripKeeper,
  RiderTripWatcher,
  WhileOnDuty,
  IncomingOffer,
];

/** Run once as the app loads, outside React, also when the phone starts it with no screen. */
export const launchTasks: (() => void)[] = [
  launchTracking,
  launchNotifications,
  launchLateOutcomes,
];
