import { formatRupees, nameDestination, type Offer } from '@humraah/contract';

import { isAppInFront } from '@/api/connection';
import { driverQuery } from '@/api/driver';
import { queryClient } from '@/api/query-client';
import { onSocketEvent } from '@/api/socket';
import { serverNow } from '@/clock/server-clock';
import { combineStops } from '@/device/combine-stops';
import { device } from '@/device/current';
import type { Unsubscribe } from '@/device/device';
import { t } from '@/i18n';
import { formatDistance } from '@/i18n/format';
import { storedDuty } from './duty';

const OFFER_NOTIFICATION_ID = 'offer';

let latestOffer: Offer | null = null;
/** The offer whose notification is in the phone's tray. */
let offerInTray: Offer | null = null;
let trayTimer: ReturnType<typeof setTimeout> | undefined;

export function watchOffers(): Unsubscribe {
  return combineStops([
    onSocketEvent('request:offer', (offer) => void receiveOffer(offer)),
    onSocketEvent('request:withdrawn', () => void dropOffer()),
  ]);
}

export function forgetOffers(): void {
  latestOffer = null;
  offerInTray = null;
  clearTimeout(trayTimer);
}

/** Takes an offer from the socket or from the reply to a ping, also when no screen is mounted. */
export async function receiveOffer(offer: Offer | null): Promise<void> {
  if (offer) {
    // The reply to every ping repeats an open offer.
    if (offer.expiresAt !== latestOffer?.expiresAt) showInApp(offer);
    if (!isAppInFront()) await putInTray(offer);
  } else {
    await dropLapsedOffer();
  }
}

/** Android pauses timers in the background and there may be no signal, so each fix calls this too. */
export async function dropLapsedOffer(): Promise<void> {
  if (latestOffer && new Date(latestOffer.expiresAt) <= serverNow()) await dropOffer();
}

export async function clearOfferFromTray(): Promise<void> {
  offerInTray = null;
  clearTimeout(trayTimer);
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
  if (offerInTray?.expiresAt === offer.expiresAt || storedDuty.get().isOnAnotherPhone) return;
  offerInTray = offer;
  clearTimeout(trayTimer);
  trayTimer = setTimeout(clearOfferFromTray, Date.parse(offer.expiresAt) - serverNow().getTime());
  await device().notifications.show({
    id: OFFER_NOTIFICATION_ID,
    channel: 'offers',
    title: t('driver.offer.notificationTitle', { fare: formatRupees(offer.fareEstimatePaise) }),
    body: t('driver.offer.notificationBody', {
      distance: formatDistance(offer.pickupDistanceM),
      place: nameDestination(offer.stops),
    }),
  });
}
