import { distanceM, type LatLon } from '@humraah/contract';
import { create } from 'zustand';

import { device } from '@/device/current';

/** A phone at rest drifts by about this much, so a smaller move is ignored. */
const MIN_MOVE_M = 25;
/** A position older than this is not shown as current, because the phone may have moved. */
const TRUSTED_FOR_MS = 60_000;

export type PositionProblem = 'denied' | 'blocked' | 'approximate' | 'services_off' | 'no_signal';

interface PositionState {
  status: 'locating' | 'found' | PositionProblem;
  position: LatLon | undefined;
}

export const usePosition = create<PositionState>(() => ({
  status: 'locating',
  position: undefined,
}));

let notedAtMs = 0;
let latestAttempt = 0;

/** Finds the phone's position, or why it cannot be found. It never asks for permission. */
export async function locate(): Promise<void> {
  const attempt = ++latestAttempt;
  const { status } = usePosition.getState();
  const isOutdated = status === 'found' && Date.now() - notedAtMs > TRUSTED_FOR_MS;
  if (isOutdated || status === 'no_signal') usePosition.setState({ status: 'locating' });

  const { location } = device();
  const [result, permission] = await Promise.all([
    location.getPosition(),
    location.getForegroundPermission(),
  ]);
  if (attempt !== latestAttempt) return;

  if (result.status === 'found') {
    notePosition(result.fix, permission.precise ? 'found' : 'approximate');
  } else if (result.status === 'no_permission') {
    noteProblem(permission.status === 'blocked' ? 'blocked' : 'denied');
  } else {
    noteProblem(result.status);
  }
}

/** Returns the position only while it is current, since an old one is kept during a new search. */
export function readCurrentPosition(): LatLon | undefined {
  const { status, position } = usePosition.getState();
  return status === 'locating' ? undefined : position;
}

export async function askForLocation(): Promise<void> {
  const { status } = await device().location.requestForegroundPermission();
  if (status === 'granted') usePosition.setState({ status: 'locating' });
  await locate();
}

export function notePosition(
  { lat, lon }: LatLon,
  status: 'found' | 'approximate' = 'found',
): void {
  notedAtMs = Date.now();
  const last = usePosition.getState().position;
  const isStill = last && distanceM(last, { lat, lon }) < MIN_MOVE_M;
  usePosition.setState({ status, position: isStill ? last : { lat, lon } });
}

function noteProblem(status: PositionProblem): void {
  usePosition.setState({ status, position: undefined });
}
