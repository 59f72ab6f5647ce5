// Fixes come from the background task. While the app is open, a plain watch stands in for it.
import { device } from '@/device/current';
import type { Fix, Unsubscribe } from '@/device/device';
import { t } from '@/i18n';
import { readDuty } from './duty';
import { recordFixes } from './record-fixes';

/** By then, two fixes have gone missing. */
const OVERDUE_MS = 10_000;

const heardAtMs = { task: 0, anySource: 0 };
let startedAtMs = 0;
let isTaskRunning = false;
let stopWatch: Unsubscribe | undefined;
let lastChange: Promise<unknown> = Promise.resolve();

export async function takeTaskFixes(fixes: Fix[]): Promise<void> {
  heardAtMs.task = Date.now();
  await take(fixes);
  if (!(await readDuty()).isOnDuty) await stopSources();
}

/** Also restarts them. Android starts the task only while the app is on screen. */
export function startSources(): Promise<void> {
  startedAtMs = Date.now();
  return inTurn(async () => {
    const { location } = device();
    const notice = { title: t('tracking.running.title'), body: t('tracking.running.body') };
    isTaskRunning = await location.startBackgroundTracking(notice);
    dropWatch();
    // It is refused without permission, which the reminder explains.
    stopWatch = await location.watchPosition(takeWatchedFix).catch(() => undefined);
  });
}

export function stopSources(): Promise<void> {
  return inTurn(async () => {
    dropWatch();
    isTaskRunning = false;
    await device().location.stopBackgroundTracking();
  });
}

/** For when the screens go but the duty goes on, as when Android closes the app's window. */
export function stopWatching(): Promise<void> {
  return inTurn(async () => dropWatch());
}

export async function askForFix(): Promise<void> {
  const result = await device().location.getPosition();
  if (result.status === 'found') await take([result.fix]);
}

/** Call this before a step that the server judges by where the car now stands. */
export async function askForFixIfOverdue(): Promise<void> {
  if (isFixOverdue()) await askForFix();
}

export function isFixOverdue(): boolean {
  return msSinceAnyFix() > OVERDUE_MS;
}

export function msSinceAnyFix(): number {
  return msSince(heardAtMs.anySource);
}

export function msSinceStart(): number {
  return msSince(startedAtMs);
}

/** For how long the source that claims to be running has given nothing. */
export function msOfSilence(): number {
  return Math.min(msSinceStart(), msSince(isTaskRunning ? heardAtMs.task : heardAtMs.anySource));
}

function takeWatchedFix(fix: Fix): void {
  if (!isTaskRunning || msSince(heardAtMs.task) > OVERDUE_MS) void take([fix]);
}

function take(fixes: Fix[]): Promise<void> {
  heardAtMs.anySource = Date.now();
  return recordFixes(fixes);
}

function dropWatch(): void {
  stopWatch?.();
  stopWatch = undefined;
}

/** A clock that was set back counts as time gone by, or it would put off every check. */
function msSince(phoneMs: number): number {
  return Math.abs(Date.now() - phoneMs);
}

/** One change at a time, so that a slow start cannot outlive the stop that follows it. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const result = lastChange.then(change).catch((error) => device().crashReports.capture(error));
  lastChange = result;
  return result;
}
