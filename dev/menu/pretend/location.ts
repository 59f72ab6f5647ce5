import type { DeviceLocation } from '@humraah/frontend/src/device/device';

import { pretendFixes, toFix, usePretendPose } from './position';

function isPretending(): boolean {
  return usePretendPose.getState() !== null;
}

/** Swaps the phone's fixes for pretend ones while pretending. Permissions stay the phone's own. */
export function withPretendPosition(real: DeviceLocation): DeviceLocation {
  return {
    ...real,

    async getPosition() {
      const { status } = await real.getForegroundPermission();
      const pose = usePretendPose.getState();
      if (!pose || status !== 'granted') return real.getPosition();
      return { status: 'found', fix: toFix(pose) };
    },

    async watchPosition(onFix, intervalMs) {
      const stopReal = await real.watchPosition((fix) => {
        if (!isPretending()) onFix(fix);
      }, intervalMs);
      const stopPretend = pretendFixes.subscribe(onFix);
      const pose = usePretendPose.getState();
      if (pose) onFix(toFix(pose));
      return () => {
        stopReal();
        stopPretend();
      };
    },

    onBackgroundFixes(handler, getIntervalMs) {
      const stopReal = real.onBackgroundFixes(async (fixes) => {
        if (!isPretending()) await handler(fixes);
      }, getIntervalMs);
      const stopPretend = pretendFixes.subscribe(async (fix) => {
        if (await real.isBackgroundTracking()) await handler([fix]);
      });
      return () => {
        stopReal();
        stopPretend();
      };
    },
  };
}
