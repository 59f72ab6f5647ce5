import type { LatLon, Place } from '@humraah/contract';
import { useEffect } from 'react';

import { onForeground } from '@/api/connection';
import { useNamedPosition } from '@/api/places';
import { device } from '@/device/current';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { locate, notePosition, usePosition, type PositionProblem } from '@/store/position-store';

const SWITCH_CHECK_MS = 2000;

export interface CurrentLocation {
  status: 'locating' | 'found' | 'off_map' | PositionProblem;
  position?: LatLon;
  /** This is set only when the position is exact, named and served, as a pickup must be. */
  place?: Place;
  retry: () => void;
}

/** Follows the phone's position while this screen is in front. It never asks for permission. */
export function useCurrentLocation(): CurrentLocation {
  const status = usePosition((state) => state.status);
  const position = usePosition((state) => state.position);
  const named = useNamedPosition(status === 'found' ? position : undefined);
  useFollowPhone(status);

  function retry(): void {
    void locate();
    if (named.isError) void named.refetch();
  }

  if (status !== 'found') return { status, position, retry };
  if (!named.data) return { status: named.isError ? 'no_signal' : 'locating', position, retry };
  if (!named.data.isServed) return { status: 'off_map', position, retry };
  return { status, position, place: named.data.place, retry };
}

function useFollowPhone(status: CurrentLocation['status']): void {
  const isInFront = useIsInFront();
  const isFound = status === 'found';
  const isSwitchedOff = status === 'services_off';

  useEffect(() => {
    if (!isInFront) return;
    void locate();
    // The user may be coming back from Settings.
    return onForeground(() => void locate());
  }, [isInFront]);

  // Android's location switch can be flipped without leaving the app.
  useEffect(() => {
    if (!isInFront || !isSwitchedOff) return;
    const timer = setInterval(() => void locate(), SWITCH_CHECK_MS);
    return () => clearInterval(timer);
  }, [isInFront, isSwitchedOff]);

  useEffect(() => {
    if (!isInFront || !isFound) return;
    const watching = device()
      .location.watchPosition((fix) => notePosition(fix))
      .catch(() => void locate());
    return () => void watching.then((stop) => stop?.());
  }, [isInFront, isFound]);
}
