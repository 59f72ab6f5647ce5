// When a call's reply is lost, the app asks the server what became of it and tells the user.
import { formatRupees, type TripRole } from '@humraah/contract';
import { StackActions } from '@react-navigation/native';

import { api } from '@/api/api';
import { isAppInFront, isOnline } from '@/api/connection';
import { CARPOOL_KEYS, TAXI_KEYS, WALLET_KEYS } from '@/api/key-groups';
import { refreshKeys } from '@/api/query-client';
import { dropAttempt, readUnanswered } from '@/api/send-once';
import { serverNow } from '@/clock/server-clock';
import { showToast } from '@/components';
import type { Unsubscribe } from '@/device/device';
import { openTripScreen } from '@/features/trips/open-trip';
import { t } from '@/i18n';
import { navigationRef } from '@/router/navigation-ref';
import { hasScreenOpenFor, isOnHome } from '@/router/open-screens';
import { finishDraft } from '@/store/booking-store';
import type { Attempt } from '@/store/stored-shapes';

const ASK_EVERY_MS = 3000;
/** A call that the server has not acted on after this long never reached it. */
const ARRIVES_WITHIN_MS = 2 * 60_000;

interface Outcome {
  message: string;
  hasFailed?: boolean;
  /** The tab that lists what the call made. */
  tab?: 'Wallet' | 'Trips' | 'Carpool';
  /** The taxi or the seat that the call booked. */
  trip?: { role: TripRole; id: string };
}

let isAsking = false;
/** Holds the `sentAtMs` of each try that never arrived, so that it is not asked about again. */
const neverArrived = new Set<number>();

export function watchLateOutcomes(): Unsubscribe {
  const timer = setInterval(() => void askAboutUnanswered(), ASK_EVERY_MS);
  return () => {
    clearInterval(timer);
    neverArrived.clear();
  };
}

async function askAboutUnanswered(): Promise<void> {
  if (isAsking || !isOnline() || !canBeSeen()) return;
  isAsking = true;
  try {
    for (const attempt of readUnanswered()) {
      // A second toast would replace the first, so the next outcome waits for the next turn.
      if (await showOutcome(attempt)) break;
    }
  } catch {
    // The signal has gone again, and the next turn asks once more.
  }
  isAsking = false;
}

function canBeSeen(): boolean {
  return isAppInFront() && navigationRef.isReady();
}

/** Returns false while there is nothing to show. */
async function showOutcome(attempt: Attempt): Promise<boolean> {
  const outcome = await findOutcome(attempt);
  if (!outcome || !canBeSeen() || !(await dropAttempt(attempt))) return false;

  const { message, hasFailed, tab, trip } = outcome;
  if (trip?.role === 'rider') finishDraft();
  const screen = navigationRef.getCurrentRoute();
  const isOnForm = screen?.key === attempt.screenKey;
  const opensItself = trip !== undefined && (isOnForm || isOnHome());
  const open = (): void => {
    navigationRef.dispatch(StackActions.popTo('Tabs', tab && { screen: tab }));
    if (trip) openTripScreen(trip.role, trip.id);
  };
  // The form has done its job, and another tap on its button would now do it twice.
  if (opensItself || (isOnForm && tab === 'Trips')) open();
  else if (isOnForm && !hasFailed) navigationRef.goBack();

  const isInView = trip
    ? opensItself || hasScreenOpenFor(trip.id)
    : isOnForm || screen?.name === tab;
  const action =
    (trip || tab) && !isInView ? { label: t('notifications.open'), onPress: open } : undefined;
  showToast(message, { kind: hasFailed ? 'error' : 'success', action });
  void refreshKeys(
    tab === 'Wallet' ? WALLET_KEYS : [...TAXI_KEYS, ...CARPOOL_KEYS, ...WALLET_KEYS],
  );
  return true;
}

async function findOutcome({ call, key, sentAtMs }: Attempt): Promise<Outcome | undefined> {
  if (neverArrived.has(sentAtMs)) return undefined;
  const { createdId } = await api.getAttempt({ key });
  if (!createdId) {
    if (serverNow().getTime() - sentAtMs > ARRIVES_WITHIN_MS) neverArrived.add(sentAtMs);
    return undefined;
  }

  const [url, body]: [string, { amountPaise: number }] = JSON.parse(call);
  if (url === '/wallet/topups') return findTopUpOutcome(createdId);
  if (url === '/wallet/payouts') {
    const amount = formatRupees(body.amountPaise);
    return { message: t('shell.lateOutcome.withdrawal', { amount }), tab: 'Wallet' };
  }
  if (url === '/commutes') return { message: t('commutes.lateOutcome'), tab: 'Carpool' };
  if (url === '/reports') return { message: t('shell.lateOutcome.report') };
  if (url === '/carpool/rides') return { message: t('shell.lateOutcome.ride'), tab: 'Trips' };
  const role = url === '/taxi/trips' ? 'rider' : 'passenger';
  return { message: t('shell.lateOutcome.booking'), trip: { role, id: createdId } };
}

/** A top-up that waits at the bank has no outcome yet, so trying again must still lead to it. */
async function findTopUpOutcome(id: string): Promise<Outcome | undefined> {
  const { status, amountPaise } = await api.getPayment({ id });
  if (status === 'pending') return undefined;
  const amount = formatRupees(amountPaise);
  return status === 'succeeded'
    ? { message: t('shell.lateOutcome.topUp', { amount }), tab: 'Wallet' }
    : { message: t('money.topUp.declined'), hasFailed: true };
}
