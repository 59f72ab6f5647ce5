import type { LatLon } from '@humraah/contract';
import { api } from '@humraah/frontend/src/api/api';
import { serverNow } from '@humraah/frontend/src/api/server-clock';
import { device } from '@humraah/frontend/src/device/current';
import type { Fix } from '@humraah/frontend/src/device/device';
import { useSession } from '@humraah/frontend/src/store/session-store';
import { create } from 'zustand';

import { createChannel } from '../channel';
import { FIX_ACCURACY_M, FIX_EVERY_MS, startCar, type Car, type Pose } from './car';

const STORAGE_KEY = 'dev.pretendPose';

/** Null while the phone's own position is in use. */
export const usePretendPose = create<Pose | null>(() => null);
export const pretendFixes = createChannel<Fix>();

let drive: { tripId: string; car: Car } | null = null;
let isMoving = false;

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
  const tripId = trips.find(({ role }) => role === 'driver' || role === 'host')?.id;
  if (tripId === drive?.tripId) return;
  drive = tripId ? { tripId, car: startCar(api, tripId, from, serverNow().getTime()) } : null;
}

/** Reports the pretend position, having moved it on if the user is driving a trip. */
export async function movePretendPosition(): Promise<void> {
  const from = usePretendPose.getState();
  if (!from || isMoving) return;

  isMoving = true;
  // With no signal, the last known trip stands.
  await followLiveTrip(from).catch(() => undefined);
  const pose = await drive?.car.driveUntil(serverNow().getTime());
  isMoving = false;

  if (usePretendPose.getState() === from) report(pose ?? from);
}

/** Carries on from the last launch, or else from `firstPlace`. */
export async function resumePretending(firstPlace: LatLon | null): Promise<void> {
  const stored = await device().storage.getItem(STORAGE_KEY);
  pretendToBeAt(stored ? JSON.parse(stored) : firstPlace);
  setInterval(movePretendPosition, FIX_EVERY_MS);
}
