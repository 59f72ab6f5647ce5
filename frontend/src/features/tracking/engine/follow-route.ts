import {
  distanceM,
  followLine,
  OFF_ROUTE_M,
  TURNED_BACK_M,
  type LatLon,
  type LinePosition,
  type RouteLine,
} from '@humraah/contract';

import type { CarFeed, Unsubscribe } from '@/device/device';

interface RouteListeners {
  onMove(position: LinePosition, car: LatLon): void;
  /** The car has left the route, or gone back along it. Called again only once it has driven on. */
  onLeave(): void;
}

export function followRoute(
  feed: CarFeed,
  line: RouteLine,
  { onMove, onLeave }: RouteListeners,
): Unsubscribe {
  let lastM = 0;
  let farthestM = 0;
  let leftAt: LatLon | undefined;

  function follow(): void {
    const car = feed.current();
    if (!car) return;
    const position = followLine(line, car, lastM);
    lastM = position.alongM;
    farthestM = Math.max(farthestM, lastM);
    onMove(position, car);

    const isFollowing = position.offM <= OFF_ROUTE_M && farthestM - lastM <= TURNED_BACK_M;
    if (isFollowing || (leftAt && distanceM(leftAt, car) < OFF_ROUTE_M)) return;
    leftAt = car;
    onLeave();
  }

  follow();
  return feed.subscribe(follow);
}
