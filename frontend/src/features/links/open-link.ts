import { idSchema } from '@humraah/contract';
import { StackActions } from '@react-navigation/native';

import { markAsRead } from '@/api/notifications';
import { showToast } from '@/components/toast';
import { device } from '@/device/current';
import type { Unsubscribe } from '@/device/device';
import { t } from '@/i18n';
import { isSameRoute } from '@/router/destination';
import { navigationRef } from '@/router/navigation-ref';
import type { StackParams } from '@/router/routes';

const ID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** Each named group is a param. Any app can send a link, so nothing else in it is passed on. */
const LINKS: { path: string; screen: keyof StackParams; params?: object }[] = [
  { path: `trip/(?<kind>taxi|booking|ride)/(?<id>${ID})`, screen: 'TripDetail' },
  { path: `trip/(?<kind>taxi|booking|ride)/(?<id>${ID})/reports`, screen: 'TripReports' },
  { path: `trip/(?<kind>taxi|booking)/(?<id>${ID})/payments`, screen: 'TripPayments' },
  { path: `chat/(?<tripRef>${ID})`, screen: 'Chat' },
  { path: 'notifications', screen: 'Notifications' },
  { path: `ride/(?<rideId>${ID})`, screen: 'RideDetail' },
  { path: 'offered-rides', screen: 'OfferedRides', params: { when: 'upcoming' } },
  { path: 'commute', screen: 'Commute' },
  { path: 'verification', screen: 'Verification' },
  { path: 'staff/payouts', screen: 'StaffQueue', params: { queue: 'payouts' } },
  { path: 'trips/past', screen: 'Tabs', params: { screen: 'Trips', params: { when: 'past' } } },
  { path: 'wallet', screen: 'Tabs', params: { screen: 'Wallet' } },
  { path: 'profile', screen: 'Tabs', params: { screen: 'Profile' } },
];

let waitingUrl: string | null = null;

/** Opens a `humraah://` link now, or as soon as someone has signed in. */
export function openLink(url: string): void {
  waitingUrl = url;
  openWaitingLink();
}

/** Handles a tap on a notification, whether in the inbox, in the tray or on a toast. */
export function openNotification({ id, url }: { id: string; url: string | null }): void {
  // Only an inbox entry has a UUID. Offers, reminders and chats have ids such as `offer`.
  if (idSchema.safeParse(id).success) markAsRead(id);
  if (url) openLink(url);
}

export function openWaitingLink(): void {
  if (waitingUrl === null || !navigationRef.isReady()) return;
  const url = waitingUrl.toLowerCase();
  waitingUrl = null;

  for (const { path, screen, params } of LINKS) {
    const match = new RegExp(`^humraah:/+${path}/?(?:[?#]|$)`).exec(url);
    if (match) return show(screen, { ...params, ...match.groups });
  }
  // Other links, such as the way back from a bank's page, only bring the app to the front.
  if (/^humraah:\/+(trip|ride)\//.test(url)) showToast(t('shell.unknownLink'), { kind: 'error' });
}

function show(name: keyof StackParams, params: object): void {
  if (isSameRoute({ name, params }, navigationRef.getCurrentRoute())) return;
  const go = name === 'Tabs' ? StackActions.popTo : StackActions.push;
  navigationRef.dispatch(go(name, params));
}

export function watchLinks(): Unsubscribe {
  const { links, notifications } = device();
  const follow = (url: string | null): void => {
    if (url) openLink(url);
  };
  void links.getInitialUrl().then(follow);
  const stopLinks = links.onUrl(follow);
  const stopTaps = notifications.onTap(openNotification);
  return () => {
    stopLinks();
    stopTaps();
    waitingUrl = null;
  };
}
