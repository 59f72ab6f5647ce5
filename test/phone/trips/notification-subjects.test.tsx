import { randomUUID } from 'node:crypto';

import { notificationKindSchema, type NotificationKind, type TripLink } from '@humraah/contract';

import { navigationRef } from '../../../frontend/src/router/navigation-ref';
import { topUp } from '../../steps/money';
import {
  aUser,
  aVerifier,
  clock,
  eventually,
  launchApp,
  openScreen,
  phone,
  see,
  tap,
} from '../harness';
import { aBookedSeat, anAssignedTrip } from './builders';

/** Every kind that is not listed here opens the trip's own screen for the reader's role. */
const KINDS_BY_SCREEN: Record<string, NotificationKind[]> = {
  Chat: ['new_message'],
  OfferedRides: ['series_ending'],
  Commute: [
    'commute_booked',
    'commute_unfilled',
    'commute_wallet_short',
    'commute_no_seat',
    'commute_host_late',
    'commute_paused',
  ],
  TripReports: ['report_answered'],
  TripPayments: [
    'payment_received',
    'payment_due',
    'refund_issued',
    'repayment_owed',
    'due_said_paid',
    'payment_claimed',
    'claim_objected',
    'claim_upheld',
    'payment_refunded',
    'payment_waived',
    'fare_corrected',
    'payer_left',
  ],
  Wallet: [
    'topup_succeeded',
    'topup_failed',
    'topup_rejected',
    'due_not_received',
    'returned_to_card',
    'card_refused_return',
    'payout_created',
    'payout_sent',
    'debt_returned',
    'debt_repaid',
    'debt_cleared',
  ],
  Verification: [
    'document_approved',
    'document_rejected',
    'document_expiring',
    'document_expired',
    'verification_approved',
    'vehicle_transferred',
  ],
  Profile: ['account_suspended', 'account_restored'],
  StaffQueue: ['payout_taken_over'],
};

function screenFor(kind: NotificationKind, tripScreen: string) {
  const listed = Object.entries(KINDS_BY_SCREEN).find(([, kinds]) => kinds.includes(kind));
  return listed?.[0] ?? tripScreen;
}

function untilOn(screen: string) {
  return eventually(() => expect(navigationRef.getCurrentRoute()?.name).toBe(screen));
}

async function someoneOnATaxi(role: 'rider' | 'driver') {
  const taxi = await anAssignedTrip();
  return { reader: taxi[role], trip: { kind: 'taxi', id: taxi.trip.id } as TripLink };
}

async function someoneOnACarpool(role: 'passenger' | 'host') {
  const seat = await aBookedSeat();
  return { reader: seat[role], trip: { kind: 'booking', id: seat.booking.id } as TripLink };
}

describe.each([
  ['rider', () => someoneOnATaxi('rider'), 'TaxiTrip', 'TaxiTrip'],
  ['driver', () => someoneOnATaxi('driver'), 'DriverTrip', 'DriverTrip'],
  ['passenger', () => someoneOnACarpool('passenger'), 'Booking', 'Taxi'],
  ['host', () => someoneOnACarpool('host'), 'HostedRide', 'Taxi'],
])('for a %s', (_role, someoneOnATrip, tripScreen, firstScreen) => {
  it('every kind of notification opens its subject', async () => {
    const { reader, trip } = await someoneOnATrip();
    await launchApp({ signedInAs: reader });
    await untilOn(firstScreen);
    const createdAt = clock.now().toISOString();

    // A ride check goes to the tray only while the app is away.
    await phone.sendAppToBackground();
    const screensByLink = new Map<string, Set<string>>();
    for (const kind of notificationKindSchema.options) {
      await phone.receivePush({
        id: randomUUID(),
        kind,
        values: {},
        trip,
        createdAt,
        readAt: null,
      });
      const link = phone.shownNotifications.at(-1)?.url ?? '';
      screensByLink.set(link, new Set(screensByLink.get(link)).add(screenFor(kind, tripScreen)));
    }
    await phone.bringAppToFront();

    // Many kinds share a link, and each link needs to be opened only once.
    for (const [url, screens] of screensByLink) {
      await openScreen('Tabs', { screen: 'Taxi' });
      await phone.openLink(url);
      await untilOn([...screens].join(' and '));
    }
  });

  it('“Your report has an answer” shows the report with its answer', async () => {
    const { reader, trip } = await someoneOnATrip();
    const { id } = await reader.reportProblem({ tripRef: trip.id, topic: 'fare', text: 'Why?' });
    await (await aVerifier()).answerReport({ id, answer: 'The fare is right.' });
    await launchApp({ signedInAs: reader });
    await untilOn(firstScreen);
    await openScreen('Notifications');

    await tap('Your report has an answer');

    expect(await see('Humraah’s answer')).toBeOnTheScreen();
  });
});

describe('“Your report has an answer” shows the answer', () => {
  async function aDriverWhoGaveUp() {
    const { driver, trip } = await anAssignedTrip();
    const report = await driver.reportProblem({ tripRef: trip.id, topic: 'safety', text: 'Rude.' });
    await driver.cancelTaxiTrip({ id: trip.id, reason: 'other' });
    return { reader: driver, report };
  }

  async function aHostWhoReportedTheRide() {
    const { host, ride } = await aBookedSeat();
    const report = await host.reportProblem({ tripRef: ride.id, topic: 'safety', text: 'Rude.' });
    return { reader: host, report };
  }

  it.each([
    ['a driver who gave the trip up', aDriverWhoGaveUp],
    ['a host who reported the whole ride', aHostWhoReportedTheRide],
  ])('to %s', async (_who, someoneWithAReport) => {
    const { reader, report } = await someoneWithAReport();
    await (await aVerifier()).answerReport({ id: report.id, answer: 'We have warned them.' });
    await launchApp({ signedInAs: reader, link: 'humraah://notifications' });

    await tap('Your report has an answer');

    expect(await see('Humraah’s answer')).toBeOnTheScreen();
  });
});

it('shows a driver the trip that was taken from them', async () => {
  const { driver } = await anAssignedTrip();
  await clock.advance({ minutes: 10 });
  await launchApp({ signedInAs: driver, link: 'humraah://notifications' });

  await tap('Your trip has gone to other drivers');

  await untilOn('GivenUpTrip');
});

describe('“Money added” opens the wallet', () => {
  async function launchAndTopUp() {
    const user = await aUser();
    await launchApp({ signedInAs: user });
    await eventually(() => expect(phone.callsTo('PUT /me/push-token')).not.toEqual([]));
    await topUp(user, 50_000);
  }

  it('from the tray', async () => {
    await launchAndTopUp();
    await eventually(() => expect(phone.shownNotifications).toHaveLength(1));

    await phone.tapNotification(phone.shownNotifications[0]!);

    await untilOn('Wallet');
  });

  it('from a toast', async () => {
    phone.permissions.notifications = 'blocked';
    await launchAndTopUp();

    await tap('Open');

    await untilOn('Wallet');
  });

  it('from the inbox', async () => {
    await launchAndTopUp();
    await openScreen('Notifications');

    await tap('Money added');

    await untilOn('Wallet');
  });
});
