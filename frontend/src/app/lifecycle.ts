// This file lists all that the app starts and stops, and all that signing out erases. Importing a
// module starts nothing. The watchers that need React are the `overlays` in screens.ts.
import { onForeground, watchConnection } from '@/api/connection';
import { keepRevokingTokens } from '@/api/ended-sessions';
import { keepQueriesLive } from '@/api/live-queries';
import { setMe } from '@/api/me';
import { watchForMissedChanges } from '@/api/missed-changes';
import { eraseCachedPhotos } from '@/api/photo-source';
import { queryClient } from '@/api/query-client';
import { unansweredCalls } from '@/api/send-once';
import { openSocket } from '@/api/socket';
import { keepTripsStored } from '@/api/stored-trips';
import { forgetCarPositions, watchCarPositions } from '@/api/tracking';
import { combineStops } from '@/device/combine-stops';
import { device } from '@/device/current';
import type { Unsubscribe } from '@/device/device';
import { forgetChatDrafts, keepSendingMessages, outbox } from '@/features/chat/chat-outbox';
import { doneStepIds } from '@/features/hosting/done-steps';
import { watchLinks } from '@/features/links/open-link';
import { remindOfArrivals } from '@/features/notifications/arrival-reminder';
import { watchLateOutcomes } from '@/features/notifications/late-outcomes';
import { watchNotificationPermission } from '@/features/notifications/permission';
import { receivePush, registerForPush, watchNotifications } from '@/features/notifications/receive';
import { setReminders } from '@/features/notifications/reminders';
import { seenNotificationIds } from '@/features/notifications/seen';
import { keepSendingAnswers, unsentAnswers } from '@/features/ride-check/unsent-answers';
import { keepSendingSos, storedSos } from '@/features/sos/sos-outbox';
import { storedDuty } from '@/features/tracking/engine/duty';
import { forgetTracking, trackWhileNeeded } from '@/features/tracking/engine/engine';
import { missedPickups } from '@/features/tracking/engine/missed-pickups';
import { pendingEnd } from '@/features/tracking/engine/pending-end';
import { pingEveryS, pingIntervalMs } from '@/features/tracking/engine/ping-interval';
import { pingQueue } from '@/features/tracking/engine/ping-queue';
import { reachedStops } from '@/features/tracking/engine/reached-stops';
import {
  clearOfferFromTray,
  forgetOffers,
  watchOffers,
} from '@/features/tracking/engine/receive-offer';
import { receiveBackgroundFixes, stopSources } from '@/features/tracking/engine/sources';
import { awaitedTripIds, watchForMissedEndings } from '@/features/trips/missed-endings';
import { startDraft } from '@/store/booking-store';
import { keepClockOffsetStored, restoreClockOffset } from '@/store/clock-offset';
import {
  keepChannelsNamed,
  keepLanguageStored,
  readPhoneLanguage,
  restoreLanguage,
} from '@/store/language-choice';
import { recentPlaces } from '@/store/recent-places-store';
import { recentSearches } from '@/store/recent-searches-store';
import { storedRideDraft } from '@/store/ride-draft-store';
import { forgetSeatPayment } from '@/store/seat-payment-store';
import { restoreSession, setSessionHandlers } from '@/store/session-store';
import { accountStorage, keychain } from '@/store/storage';

/** These are read from the phone at launch, and reset when the account signs out. */
const STORED_VALUES = [
  recentPlaces,
  recentSearches,
  storedRideDraft,
  doneStepIds,
  missedPickups,
  unansweredCalls,
  outbox,
  unsentAnswers,
  seenNotificationIds,
  awaitedTripIds,
  storedDuty,
  pingEveryS,
  pingQueue,
  reachedStops,
  pendingEnd,
  storedSos,
];

export interface RunningApp {
  /** Resolves once what the phone has stored is in memory. After a failure it reads again. */
  untilRestored: () => Promise<void>;
  stop: Unsubscribe;
}

/** Runs at launch, also when the phone starts the app with no screen to deliver a fix or a push. */
export function startApp(): RunningApp {
  const { location, push } = device();
  let restoring: Promise<void> | undefined;

  function untilRestored(): Promise<void> {
    restoring ??= restore().catch((error: unknown) => {
      restoring = undefined;
      throw error;
    });
    return restoring;
  }

  // An app that was killed during an offer has left it in the tray.
  void clearOfferFromTray();
  setSessionHandlers({ onSignIn: setMe, onSignOut: eraseAccount });
  const stop = combineStops([
    watchConnection(),
    keepRevokingTokens(),
    keepClockOffsetStored(),
    keepLanguageStored(),
    keepChannelsNamed(),
    // Android changes its language without restarting the app.
    onForeground(readPhoneLanguage),
    // An iPhone's storage cannot be read between a restart and the first unlock.
    onForeground(() => void untilRestored()),
    location.onBackgroundFixes(
      (fixes) => untilRestored().then(() => receiveBackgroundFixes(fixes)),
      pingIntervalMs,
    ),
    push?.onMessage((message) => untilRestored().then(() => receivePush(message))),
  ]);
  return { untilRestored, stop };
}

/** Runs while the app has a screen, whether or not someone is signed in. */
export function startScreens(): Unsubscribe {
  device().hideSplash();
  return watchLinks();
}

/** Runs while the app has a screen and someone is signed in. */
export function startSession(token: string): Unsubscribe {
  return combineStops([
    openSocket(token),
    keepQueriesLive(),
    watchForMissedChanges(),
    keepTripsStored(),
    watchCarPositions(),
    watchOffers(),
    trackWhileNeeded(),
    keepSendingMessages(),
    keepSendingSos(),
    keepSendingAnswers(),
    watchNotifications(),
    remindOfArrivals(),
    watchNotificationPermission(),
    registerForPush(),
    watchLateOutcomes(),
    watchForMissedEndings(),
  ]);
}

/** Drops what the app holds in memory about the account. */
export function forgetAccount(): void {
  STORED_VALUES.forEach((value) => void value.reset());
  queryClient.clear();
  startDraft({});
  forgetSeatPayment();
  forgetChatDrafts();
  forgetCarPositions();
  forgetOffers();
  forgetTracking();
}

/** Runs at sign-out. The session has ended by then, so no step can call the API. */
async function eraseAccount(): Promise<void> {
  forgetAccount();
  // A step that fails must not keep the others from erasing their part.
  await Promise.allSettled([
    keychain.set('session.token', null),
    accountStorage.clear(),
    eraseCachedPhotos(),
    device().files.deleteShared(),
    stopSources(),
    setReminders([]),
    device().notifications.dismissAll(),
  ]);
}

async function restore(): Promise<void> {
  await Promise.all([restoreSession(), restoreLanguage(), restoreClockOffset()]);
  // These are read second, because a launch that finds no session erases them.
  await Promise.all(STORED_VALUES.map((value) => value.restore()));
}
