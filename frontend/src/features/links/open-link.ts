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
const LINKS: { path: string; screen: keyof StackParams }[] = [
  { path: `trip/(?<kind>taxi|booking|ride)/(?<id>${ID})`, screen: 'TripDetail' },
  { path: `chat/(?<tripRef>${ID})`, screen: 'Chat' },
  { path: 'notifications', screen: 'Notifications' },
  { path: `ride/(?<rideId>${ID})`, screen: 'RideDetail' },
];

let waitingUrl: string | null = null;

/** Opens a `humraah://` link now, or as soon as someone has signed in. */
export function openLink(url: string): void {
  waitingUrl = url;
  openWaitingLink();
}

export function openWaitingLink(): void {
  if (waitingUrl === null || !navigationRef.isReady()) return;
  const url = waitingUrl.toLowerCase();
  waitingUrl = null;

  for (const { path, screen } of LINKS) {
    const match = new RegExp(`^humraah:/+${path}/?(?:[?#]|$)`).exec(url);
    if (match) return show(screen, { ...match.groups });
  }
  // Other links, such as the way back from a bank's page, only bring the app to the front.
  if (/^humraah:\/+(trip|ride)\//.test(url)) showToast(t('shell.unknownLink'), { kind: 'error' });
}

function show(name: keyof StackParams, params: object): void {
  if (isSameRoute({ name, params }, navigationRef.getCurrentRoute())) return;
  navigationRef.dispatch(StackActions.push(name, params));
}

export function watchLinks(): Unsubscribe {
  const { links, notifications } = device();
  const follow = (url: string | null): void => {
    if (url) openLink(url);
  };
  void links.getInitialUrl().then(follow);
  const stopLinks = links.onUrl(follow);
  const stopTaps = notifications.onTap(({ id, url }) => {
    // Only an inbox entry has a UUID. Offers, reminders and chats have ids such as `offer`.
    if (idSchema.safeParse(id).success) markAsRead(id);
    follow(url);
  });
  return () => {
    stopLinks();
    stopTaps();
    waitingUrl = null;
  };
}
