import { isAppInFront, onForeground } from '@/api/connection';
import type { Unsubscribe } from '@/device/device';
import { checkAccess, useHealth } from './health';
import { pingEveryS, pingIntervalMs } from './ping-interval';
import {
  askForFix,
  msOfSilence,
  msSinceAnyFix,
  msSinceStart,
  startSources,
  stopWatching,
} from './sources';

const CHECK_EVERY_MS = 5000;
/** Some phones stop reporting when they stand still, so missed pings make the app ask for a fix. */
const QUIET_AFTER_PINGS = 3;
/** Tracking is restarted once it has been quiet and has also given nothing for this long. */
const SILENT_MS = 60_000;
const WARNING_LASTS_MS = 60_000;

/** Starts tracking and, for as long as the app is open, sees to it that fixes keep coming. */
export function superviseTracking(): Unsubscribe {
  void restart();
  const timer = setInterval(() => {
    if (isAppInFront()) void check();
  }, CHECK_EVERY_MS);
  // The driver may be back from Settings, or the phone may have killed the task meanwhile.
  const stopFollowingForeground = onForeground(() => {
    warnIfSilent();
    void restart();
  });
  const stopFollowingSetting = pingEveryS.subscribe(() => void startSources());

  return () => {
    clearInterval(timer);
    stopFollowingForeground();
    stopFollowingSetting();
    void stopWatching();
    useHealth.setState(useHealth.getInitialState());
  };
}

async function check(): Promise<void> {
  if (warnIfSilent()) return restart();
  if (msSinceStart() >= WARNING_LASTS_MS) useHealth.setState({ wasInterrupted: false });

  const isQuiet = msSinceAnyFix() >= quietAfterMs();
  // Android's location switch can be flipped without leaving the app.
  if (isQuiet || useHealth.getState().access === 'servicesOff') await checkAccess();
  if (isQuiet) await askForFix();
}

function quietAfterMs(): number {
  return QUIET_AFTER_PINGS * pingIntervalMs();
}

function warnIfSilent(): boolean {
  const isSilent = msOfSilence() >= Math.max(SILENT_MS, quietAfterMs());
  if (isSilent) useHealth.setState({ wasInterrupted: true });
  return isSilent;
}

async function restart(): Promise<void> {
  await Promise.all([startSources(), checkAccess(), askForFix()]);
}
