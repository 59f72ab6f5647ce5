import type { LatLon } from '@humraah/contract';
import {
  FIX_ACCURACY_M,
  FIX_EVERY_MS,
  startCar,
  type Car,
  type Pose,
} from '@humraah/dev-server/client/car';
import { api } from '@humraah/frontend/src/api/api';
import { serverNow } from '@humraah/frontend/src/clock/server-clock';
import { device } from '@humraah/frontend/src/device/current';
import type { Fix } from '@humraah/frontend/src/device/device';
import { useSession } from '@humraah/frontend/src/store/session-store';
import { create } from 'zustand';

import { createChannel } from '../channel';

const STORAGE_KEY = 'dev.pretendPose';

/** Null while the phone's own position is in use. */
export const usePretendPose = create<Pose | null>(() => null);
export const pretendFixes = createChannel<Fix>();

let drive: { tripId: string; car: Car } | null = null;
let moving: Promise<void> | null = null;

export function toFix(pose: Pose): Fix {
  return { ...pose, accuracyM: FIX_ACCURACY_M, atMs: Date.now(), mocked: false };
}

function report(pose: Pose | null): void {
  usePretendPose.setState(pose, true);
  void device().storage.setItem(STORAGE_KEY, JSON.stringify(pose));
  if (pose) pretendFixes.emit(toFix(pose));
}

export function pretendToBeAt(place: LatLon | null): void {
  drive = null;
  report(place && { ...place, heading: null });
}

async function followLiveTrip(from: LatLon): Promise<void> {
  const trips = useSession.getState().token ? (await api.getLiveTrips()).items : [];
  const trip = trips.find(({ role }) => role === 'driver' || role === 'host');
  if (trip?.id !== drive?.tripId) {
    drive = trip
      ? { tripId: trip.id, car: startCar(api, trip.id, from, serverNow().getTime()) }
      : null;
  }
  if (trip?.kind === 'taxi') drive?.car.follow(await api.getTaxiTrip({ id: trip.id }));
}

async function move(): Promise<void> {
  const from = usePretendPose.getState();
  if (!from) return;

  // With no signal, the last known trip stands.
  await followLiveTrip(from).catch(() => undefined);
  const pose = await drive?.car.driveUntil(serverNow().getTime());
  if (usePretendPose.getState() === from) report(pose ?? from);
}

/** Reports the pretend position, having moved it on if the user is driving a trip. */
export function movePretendPosition(): Promise<void> {
  moving ??= move().finally(() => (moving = null));
  return moving;
}

/** Until the pretend car reaches its next stop. Infinity unless it is on its way to one. */
export function secondsToNextStop(): number {
  const arrivesAtMs = drive?.car.arrivesAtMs() ?? Infinity;
  return Math.max(0, Math.ceil((arrivesAtMs - serverNow().getTime()) / 1000));
}

/** Carries on from the last launch, or else from `firstPlace`. */
export async function resumePretending(firstPlace: LatLon | null): Promise<void> {
  const stored = await device().storage.getItem(STORAGE_KEY);
  pretendToBeAt(stored ? JSON.parse(stored) : firstPlace);
  setInterval(movePretendPosition, FIX_EVERY_MS);
}
