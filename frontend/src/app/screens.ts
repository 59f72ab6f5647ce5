import type { ComponentType } from 'react';

import { DriverDutyWatcher } from '@/features/driver/driver-duty-watcher';
import { IncomingOffer } from '@/features/driver/incoming-offer/incoming-offer';
import { OnlineBar } from '@/features/driver/online-bar';
import { UpcomingTripsWatcher } from '@/features/notifications/upcoming-trips-watcher';
import { ResumePhoto } from '@/features/photos/resume-photo';
import { RideCheckQuestion } from '@/features/ride-check/ride-check-question';
import { SosBar } from '@/features/sos/sos-bar';
import { RiderTripWatcher } from '@/features/taxi/rider-trip-watcher';
import { LiveTripBars } from '@/features/trips/live-trip-bars';
import { BookingPage } from '@/pages/carpool/booking/booking';
import { CarpoolSearchPage } from '@/pages/carpool/carpool-search/carpool-search';
import { HostProfilePage } from '@/pages/carpool/host-profile/host-profile';
import { RideDetailPage } from '@/pages/carpool/ride-detail/ride-detail';
import { CommutePage } from '@/pages/commutes/commute/commute';
import { CommuteFormPage } from '@/pages/commutes/commute-form/commute-form';
import { SwapSeatPage } from '@/pages/commutes/swap-seat/swap-seat';
import { BusyAreasPage } from '@/pages/driver/busy-areas/busy-areas';
import { DriverConsolePage } from '@/pages/driver/driver-console/driver-console';
import { DriverTripPage } from '@/pages/driver/driver-trip/driver-trip';
import { EarningsPage } from '@/pages/driver/earnings/earnings';
import { GivenUpTripPage } from '@/pages/driver/given-up-trip/given-up-trip';
import { HostedRidePage } from '@/pages/hosting/hosted-ride/hosted-ride';
import { OfferRidePage } from '@/pages/hosting/offer-ride/offer-ride';
import { OfferedRidesPage } from '@/pages/hosting/offered-rides/offered-rides';
import { AddCardPage } from '@/pages/money/add-card/add-card';
import { PayPage } from '@/pages/money/pay/pay';
import { PaymentMethodsPage } from '@/pages/money/payment-methods/payment-methods';
import { TopUpPage } from '@/pages/money/top-up/top-up';
import { UpiTopUpPage } from '@/pages/money/upi-top-up/upi-top-up';
import { WalletPage } from '@/pages/money/wallet/wallet';
import { WithdrawPage } from '@/pages/money/withdraw/withdraw';
import { DeleteAccountPage } from '@/pages/profile/delete-account/delete-account';
import { EditProfilePage } from '@/pages/profile/edit-profile/edit-profile';
import { HelpPage } from '@/pages/profile/help/help';
import { ProfilePage } from '@/pages/profile/profile/profile';
import { SavedPlacesPage } from '@/pages/profile/saved-places/saved-places';
import { TravelWithWomenPage } from '@/pages/profile/travel-with-women/travel-with-women';
import { EmergencyContactsPage } from '@/pages/safety/emergency-contacts/emergency-contacts';
import { SafetyPage } from '@/pages/safety/safety/safety';
import { DeskSearchPage } from '@/pages/staff/desk-search/desk-search';
import { ReviewAlertPage } from '@/pages/staff/review-alert/review-alert';
import { ReviewDocumentPage } from '@/pages/staff/review-document/review-document';
import { ReviewReportPage } from '@/pages/staff/review-report/review-report';
import { ReviewTripPage } from '@/pages/staff/review-trip/review-trip';
import { StaffAlertsPage } from '@/pages/staff/staff-alerts/staff-alerts';
import { StaffChatPage } from '@/pages/staff/staff-chat/staff-chat';
import { StaffDeskPage } from '@/pages/staff/staff-desk/staff-desk';
import { StaffLogPage } from '@/pages/staff/staff-log/staff-log';
import { StaffQueuePage } from '@/pages/staff/staff-queue/staff-queue';
import { ChangeStopsPage } from '@/pages/taxi/change-stops/change-stops';
import { HomePage } from '@/pages/taxi/home/home';
import { PlaceSearchPage } from '@/pages/taxi/place-search/place-search';
import { QuotePage } from '@/pages/taxi/quote/quote';
import { ReceiptPage } from '@/pages/taxi/receipt/receipt';
import { TaxiTripPage } from '@/pages/taxi/taxi-trip/taxi-trip';
import { ChatPage } from '@/pages/trips/chat/chat';
import { NotificationsPage } from '@/pages/trips/notifications/notifications';
import { ReportProblemPage } from '@/pages/trips/report-problem/report-problem';
import { TripDetailPage } from '@/pages/trips/trip-detail/trip-detail';
import { TripPaymentsPage } from '@/pages/trips/trip-payments/trip-payments';
import { TripReportsPage } from '@/pages/trips/trip-reports/trip-reports';
import { TripsPage } from '@/pages/trips/trips/trips';
import { SendDocumentPage } from '@/pages/verification/send-document/send-document';
import { VehicleFormPage } from '@/pages/verification/vehicle-form/vehicle-form';
import { VerificationPage } from '@/pages/verification/verification/verification';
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
