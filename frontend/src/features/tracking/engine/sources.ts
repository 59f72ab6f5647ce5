// Fixes come from the background task. While the app is open, a plain watch stands in for it.
import { device } from '@/device/current';
import type { Fix, Unsubscribe } from '@/device/device';
import { isSosOn, shareFixForSos } from '@/features/sos/sos-outbox';
import { t } from '@/i18n';
import { storedDuty } from './duty';
import { pingIntervalMs } from './ping-interval';
import { dropLapsedOffer } from './receive-offer';
import { recordFixes } from './record-fixes';

const OVERDUE_AFTER_PINGS = 2;

const heardAtMs = { task: 0, anySource: 0 };
let startedAtMs = 0;
let isTaskRunning = false;
let stopWatch: Unsubscribe | undefined;
let lastChange: Promise<unknown> = Promise.resolve();

export function isTrackingNeeded(): boolean {
  return storedDuty.get().isOnDuty || isSosOn();
}

export async function receiveBackgroundFixes(fixes: Fix[]): Promise<void> {
  heardAtMs.task = Date.now();
  await dropLapsedOffer();
  await receiveFixes(fixes);
  if (!isTrackingNeeded()) await stopSources();
}

/** Starts or restarts both sources. Android starts the task only while the app is on screen. */
export function startSources(): Promise<void> {
  startedAtMs = Date.now();
  return inTurn(async () => {
    const { location } = device();
    // Anyone in the car can read this on the lock screen, so it does not mention an SOS.
    const body = t(storedDuty.get().isOnDuty ? 'tracking.running.body' : 'sos.trackingNotice');
    const notice = { title: t('tracking.running.title'), body };
    isTaskRunning = await location.startBackgroundTracking(notice, pingIntervalMs());
    dropWatch();
    // The watch is refused without permission, and `TrackingReminder` tells the driver so.
    stopWatch = await location
      .watchPosition(receiveWatchedFix, pingIntervalMs())
      .catch(() => undefined);
  });
}

export function stopSources(): Promise<void> {
  return inTurn(async () => {
    dropWatch();
    isTaskRunning = false;
    await device().location.stopBackgroundTracking();
  });
}

/** Stops only the watch. The duty goes on when Android closes the app's window. */
export function stopWatching(): Promise<void> {
  return inTurn(async () => dropWatch());
}

export function forgetSources(): void {
  heardAtMs.task = 0;
  heardAtMs.anySource = 0;
  isTaskRunning = false;
}

export async function askForFix(): Promise<void> {
  const result = await device().location.getPosition();
  if (result.status === 'found') await receiveFixes([result.fix]);
}

/** Call this before a step that the server judges by where the car now stands. */
export async function askForFixIfOverdue(): Promise<void> {
  if (isFixOverdue()) await askForFix();
}

export function isFixOverdue(): boolean {
  return msSinceAnyFix() > OVERDUE_AFTER_PINGS * pingIntervalMs();
}

export function msSinceAnyFix(): number {
  return msSince(heardAtMs.anySource);
}

export function msSinceStart(): number {
  return msSince(startedAtMs);
}

/** Returns how long the source that should be running has given no fix. */
export function msOfSilence(): number {
  return Math.min(msSinceStart(), msSince(isTaskRunning ? heardAtMs.task : heardAtMs.anySource));
}

function receiveWatchedFix(fix: Fix): void {
  if (!isTaskRunning || msSince(heardAtMs.task) > OVERDUE_AFTER_PINGS * pingIntervalMs())
    void receiveFixes([fix]);
}

async function receiveFixes(fixes: Fix[]): Promise<void> {
  heardAtMs.anySource = Date.now();
  const latest = fixes.at(-1);
  await Promise.all([recordFixes(fixes), latest && shareFixForSos(latest)]);
}

function dropWatch(): void {
  stopWatch?.();
  stopWatch = undefined;
}

/** A clock that was set back counts as time gone by, or it would put off every check. */
function msSince(phoneMs: number): number {
  return Math.abs(Date.now() - phoneMs);
}

/** Runs one change at a time, so that a slow start cannot outlive the stop that follows it. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const result = lastChange.then(change).catch((error) => device().crashReports.capture(error));
  lastChange = result;
  return result;
}
