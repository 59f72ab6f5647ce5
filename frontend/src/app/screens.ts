import type { ComponentType } from 'react';

import { ResumePhoto } from '@/features/photos/resume-photo';
import { AddCardPage } from '@/pages/money/add-card/add-card';
import { BookingPage } from '@/pages/carpool/booking/booking';
import { CarpoolSearchPage } from '@/pages/carpool/carpool-search/carpool-search';
import { ChatPage } from '@/pages/trips/chat/chat';
import { CommutePage } from '@/pages/commutes/commute/commute';
import { CommuteFormPage } from '@/pages/commutes/commute-form/commute-form';
import { SwapSeatPage } from '@/pages/commutes/swap-seat/swap-seat';
import { DeleteAccountPage } from '@/pages/profile/delete-account/delete-account';
import { BusyAreasPage } from '@/pages/driver/busy-areas/busy-areas';
import { EarningsPage } from '@/pages/driver/earnings/earnings';
import { DriverConsolePage } from '@/pages/driver/driver-console/driver-console';
import { OnlineBar } from '@/features/driver/online-bar';
import { DriverDutyWatcher } from '@/features/driver/driver-duty-watcher';
import { DriverTripPage } from '@/pages/driver/driver-trip/driver-trip';
import { EditProfilePage } from '@/pages/profile/edit-profile/edit-profile';
import { TravelWithWomenPage } from '@/pages/profile/travel-with-women/travel-with-women';
import { EmergencyContactsPage } from '@/pages/safety/emergency-contacts/emergency-contacts';
import { GivenUpTripPage } from '@/pages/driver/given-up-trip/given-up-trip';
import { HelpPage } from '@/pages/profile/help/help';
import { HomePage } from '@/pages/taxi/home/home';
import { HostedRidePage } from '@/pages/hosting/hosted-ride/hosted-ride';
import { IncomingOffer } from '@/features/driver/incoming-offer/incoming-offer';
import { NotificationsPage } from '@/pages/trips/notifications/notifications';
import { OfferRidePage } from '@/pages/hosting/offer-ride/offer-ride';
import { OfferedRidesPage } from '@/pages/hosting/offered-rides/offered-rides';
import { PayPage } from '@/pages/money/pay/pay';
import { PaymentMethodsPage } from '@/pages/money/payment-methods/payment-methods';
import { PlaceSearchPage } from '@/pages/taxi/place-search/place-search';
import { ProfilePage } from '@/pages/profile/profile/profile';
import { QuotePage } from '@/pages/taxi/quote/quote';
import { ReportProblemPage } from '@/pages/trips/report-problem/report-problem';
import { ReviewDocumentPage } from '@/pages/staff/review-document/review-document';
import { ReviewReportPage } from '@/pages/staff/review-report/review-report';
import { RideDetailPage } from '@/pages/carpool/ride-detail/ride-detail';
import { HostProfilePage } from '@/pages/carpool/host-profile/host-profile';
import { SafetyPage } from '@/pages/safety/safety/safety';
import { ReceiptPage } from '@/pages/taxi/receipt/receipt';
import { SavedPlacesPage } from '@/pages/profile/saved-places/saved-places';
import { SendDocumentPage } from '@/pages/verification/send-document/send-document';
import { StaffAlertsPage } from '@/pages/staff/staff-alerts/staff-alerts';
import { ReviewAlertPage } from '@/pages/staff/review-alert/review-alert';
import { DeskSearchPage } from '@/pages/staff/desk-search/desk-search';
import { ReviewTripPage } from '@/pages/staff/review-trip/review-trip';
import { StaffChatPage } from '@/pages/staff/staff-chat/staff-chat';
import { StaffLogPage } from '@/pages/staff/staff-log/staff-log';
import { SosBar } from '@/features/sos/sos-bar';
import { StaffDeskPage } from '@/pages/staff/staff-desk/staff-desk';
import { StaffQueuePage } from '@/pages/staff/staff-queue/staff-queue';
import { RiderTripWatcher } from '@/features/taxi/rider-trip-watcher';
import { TaxiTripPage } from '@/pages/taxi/taxi-trip/taxi-trip';
import { TopUpPage } from '@/pages/money/top-up/top-up';
import { UpiTopUpPage } from '@/pages/money/upi-top-up/upi-top-up';
import { TripDetailPage } from '@/pages/trips/trip-detail/trip-detail';
import { TripPaymentsPage } from '@/pages/trips/trip-payments/trip-payments';
import { TripReportsPage } from '@/pages/trips/trip-reports/trip-reports';
import { LiveTripBars } from '@/features/trips/live-trip-bars';
import { UpcomingTripsWatcher } from '@/features/notifications/upcoming-trips-watcher';
import { RideCheckQuestion } from '@/features/ride-check/ride-check-question';
import { TripsPage } from '@/pages/trips/trips/trips';
import { VehicleFormPage } from '@/pages/verification/vehicle-form/vehicle-form';
import { VerificationPage } from '@/pages/verification/verification/verification';
import { WalletPage } from '@/pages/money/wallet/wallet';
import { WithdrawPage } from '@/pages/money/withdraw/withdraw';
import { ChangeStopsPage } from '@/pages/taxi/change-stops/change-stops';
import type { ScreenProps, StackParams, TabParams, TabProps } from '@/router/routes';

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
  ChangeStops: ChangeStopsPage,
  Receipt: ReceiptPage,
  // Driving
  DriverConsole: DriverConsolePage,
  BusyAreas: BusyAreasPage,
  Earnings: EarningsPage,
  DriverTrip: DriverTripPage,
  // Carpool
  RideDetail: RideDetailPage,
  HostProfile: HostProfilePage,
  Booking: BookingPage,
  OfferRide: OfferRidePage,
  OfferedRides: OfferedRidesPage,
  HostedRide: HostedRidePage,

  Commute: CommutePage,
  CommuteForm: CommuteFormPage,
  SwapSeat: SwapSeatPage,
  // Trips
  TripDetail: TripDetailPage,
  TripPayments: TripPaymentsPage,
  TripReports: TripReportsPage,
  GivenUpTrip: GivenUpTripPage,
  Chat: ChatPage,
  Notifications: NotificationsPage,
  Safety: SafetyPage,
  ReportProblem: ReportProblemPage,
  // Money
  TopUp: TopUpPage,
  UpiTopUp: UpiTopUpPage,
  AddCard: AddCardPage,
  PaymentMethods: PaymentMethodsPage,
  Pay: PayPage,
  Withdraw: WithdrawPage,
  // Account
  Verification: VerificationPage,
  SendDocument: SendDocumentPage,
  VehicleForm: VehicleFormPage,
  EditProfile: EditProfilePage,
  TravelWithWomen: TravelWithWomenPage,
  SavedPlaces: SavedPlacesPage,
  EmergencyContacts: EmergencyContactsPage,
  Help: HelpPage,
  DeleteAccount: DeleteAccountPage,
  StaffDesk: StaffDeskPage,
  StaffQueue: StaffQueuePage,
  ReviewDocument: ReviewDocumentPage,
  ReviewReport: ReviewReportPage,
  StaffAlerts: StaffAlertsPage,
  ReviewAlert: ReviewAlertPage,
  DeskSearch: DeskSearchPage,
  ReviewTrip: ReviewTripPage,
  StaffChat: StaffChatPage,
  StaffLog: StaffLogPage,
};

/** These are drawn just above the tab bar, on every tab. */
export const aboveTabs: ComponentType[] = [SosBar, OnlineBar, LiveTripBars];

/** These are mounted over every screen while someone is signed in. They use `navigationRef`. */
export const overlays: ComponentType[] = [
  // A later one is drawn over an earlier one.
  ResumePhoto,
  UpcomingTripsWatcher,
  RiderTripWatcher,
  DriverDutyWatcher,
  IncomingOffer,
  RideCheckQuestion,
];
