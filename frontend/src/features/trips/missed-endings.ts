// A trip can end while the app is closed or has no signal. The app shows how once it finds out.
import type { TripStatus, TripSummary } from '@humraah/contract';

import { isAppInFront, onForeground } from '@/api/connection';
import { onSocketEvent } from '@/api/socket';
import { onTripsFetched, type FetchedTrips } from '@/api/trips';
import { showToast } from '@/components';
import { combineStops } from '@/device/combine-stops';
import type { Unsubscribe } from '@/device/device';
import { openLink } from '@/features/links/open-link';
import { t } from '@/i18n';
import { navigationRef } from '@/router/navigation-ref';
import { hasScreenOpenFor, isOnHome } from '@/router/open-screens';
import { accountStorage } from '@/store/storage';
import { createStoredValue } from '@/store/stored-value';
import { openTripScreen } from './open-trip';
import { describeStatus } from './trip-status-tag';

const ENDED: TripStatus[] = ['completed', 'cancelled', 'rejected', 'no_driver'];

/** Holds the trips that this phone knew as upcoming, and whose end the user has not been shown. */
export const awaitedTripIds = createStoredValue(accountStorage, 'trips.awaited', []);

export function watchForMissedEndings(): Unsubscribe {
  let pastTrips: TripSummary[] = [];

  function followList({ when, trips }: FetchedTrips): void {
    if (when === 'upcoming') return startAwaiting(trips.map(({ id }) => id));
    pastTrips = trips;
    showMissed();
  }

  function showMissed(): void {
    if (!isAppInFront() || !navigationRef.isReady()) return;
    const missed = pastTrips.filter(({ id }) => awaitedTripIds.get().includes(id));
    if (missed.length === 0) return;
    stopAwaiting(missed.map(({ id }) => id));
    showEndings(missed.filter(({ id }) => !hasScreenOpenFor(id)));
  }

  return combineStops([
    onTripsFetched(followList),
    onForeground(showMissed),
    navigationRef.addListener('ready', showMissed),
    // A user who has the app open either ended the trip or gets a notification about it.
    onSocketEvent('trip:status', ({ tripId, status }) => {
      if (isAppInFront() && ENDED.includes(status)) stopAwaiting([tripId]);
    }),
  ]);
}

/** Opens one trip's screen, or the past list for several. Away from Home, it only offers to. */
function showEndings(trips: TripSummary[]): void {
  // A driver who gave a trip up knows that, and one who had it taken away is shown on its screen.
  const [trip, ...others] = trips.filter(({ giveUpReason }) => !giveUpReason);
  if (!trip) return;
  const isOnlyOne = others.length === 0;
  const open = (): void =>
    isOnlyOne ? openTripScreen(trip.role, trip.id) : openLink('humraah://trips/past');
  if (isOnHome()) return open();

  const message = isOnlyOne
    ? t('trips.missed.single', {
        place: trip.stops.at(-1)?.label ?? '',
        status: describeStatus(trip),
      })
    : t('trips.missed.several', { number: others.length + 1 });
  showToast(message, { action: { label: t('notifications.open'), onPress: open } });
}

function startAwaiting(ids: string[]): void {
  const added = ids.filter((id) => !awaitedTripIds.get().includes(id));
  if (added.length > 0) void awaitedTripIds.set([...awaitedTripIds.get(), ...added]);
}

function stopAwaiting(ids: string[]): void {
  void awaitedTripIds.set(awaitedTripIds.get().filter((id) => !ids.includes(id)));
}
