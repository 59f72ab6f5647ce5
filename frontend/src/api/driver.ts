import {
  formatRupees,
  type DriverEarnings,
  type DriverState,
  type Offer,
  type Payment,
} from '@humraah/contract';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { device } from '../device/current';
import { t } from '../i18n';
import { formatDistance } from '../i18n/format';
import { onSignOut } from '../store/session-store';
import { api } from './api';
import { useMe } from './me';
import { useWallet } from './money';
import { queryClient } from './query-client';
import { serverNow } from './server-clock';
import { onSocketEvent } from './socket';

const OFFER_NOTIFICATION_ID = 'offer';
/** For this long after a trip, its rider may still be at the car, waiting to pay. */
const COLLECTING_MS = 10 * 60_000;

export const driverQuery = queryOptions({
  queryKey: ['driver'],
  queryFn: () => api.getDriverState(),
});

let latestOffer: Offer | null = null;
/** The offer whose notification is in the phone's tray. */
let offerInTray: Offer | null = null;

onSocketEvent('request:offer', (offer) => void receiveOffer(offer));
onSocketEvent('request:withdrawn', () => void dropOffer());
onSignOut(clearOfferFromTray);

/** Stays empty for someone who has never sent a document, and so cannot have driven. */
export function useDriverState(): UseQueryResult<DriverState> {
  const status = useMe().data?.verificationStatus ?? 'none';
  return useQuery({ ...driverQuery, enabled: status !== 'none' });
}

export function useEarnings(): UseQueryResult<DriverEarnings> {
  return useQuery({ queryKey: ['driver-earnings'], queryFn: () => api.getDriverEarnings() });
}

/** The latest cash or UPI fare that nobody has marked as received. */
export function useFareToCollect(): Payment | undefined {
  const fares = useWallet().data?.toReceive.filter(
    ({ kind, isDue, isCharging }) => kind === 'fare' && !isDue && !isCharging,
  );
  return fares?.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))[0];
}

export function useFareBeingPaid(): Payment | undefined {
  const fare = useFareToCollect();
  const isRecent = fare && serverNow().getTime() - Date.parse(fare.createdAt) < COLLECTING_MS;
  return isRecent ? fare : undefined;
}

/** Takes an offer from the socket or from the reply to a ping, also when no screen is mounted. */
export async function receiveOffer(offer: Offer | null): Promise<void> {
  if (offer) {
    // The reply to every ping repeats an open offer.
    if (offer.expiresAt !== latestOffer?.expiresAt) showInApp(offer);
    if (AppState.currentState !== 'active') await putInTray(offer);
  } else if (latestOffer && new Date(latestOffer.expiresAt) <= serverNow()) {
    // In the background there may be no socket and no timer to stop the vibration.
    await dropOffer();
  }
}

export async function clearOfferFromTray(): Promise<void> {
  offerInTray = null;
  await device().notifications.dismiss(OFFER_NOTIFICATION_ID);
}

async function dropOffer(): Promise<void> {
  showInApp(null);
  await clearOfferFromTray();
}

function showInApp(offer: Offer | null): void {
  latestOffer = offer;
  queryClient.setQueryData(driverQuery.queryKey, (state) => state && { ...state, offer });
  // This drops any answer already on its way, which may be older than the offer.
  void queryClient.invalidateQueries(driverQuery);
}

async function putInTray(offer: Offer): Promise<void> {
  if (offerInTray?.expiresAt === offer.expiresAt) return;
  offerInTray = offer;
  await device().notifications.show({
    id: OFFER_NOTIFICATION_ID,
    channel: 'offers',
    title: t('driver.offer.notificationTitle', { fare: formatRupees(offer.fareEstimatePaise) }),
    body: t('driver.offer.notificationBody', {
      distance: formatDistance(offer.pickupDistanceM),
      place: offer.stops.at(-1)?.label ?? '',
    }),
  });
}
