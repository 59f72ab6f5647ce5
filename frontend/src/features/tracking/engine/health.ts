import { create } from 'zustand';

import { device } from '@/device/current';

/** What keeps the phone from giving a usable position at all. */
export type Obstacle = 'servicesOff' | 'noPermission' | 'approximate';
type AccessProblem = Obstacle | 'noBackground' | 'foregroundOnly';
export type TrackingProblem = AccessProblem | 'mocked' | 'interrupted';

interface Health {
  access: AccessProblem | null;
  isMocked: boolean;
  wasInterrupted: boolean;
}

export const useHealth = create<Health>(() => ({
  access: null,
  isMocked: false,
  wasInterrupted: false,
}));

/** The one thing that the driver most needs to put right. */
export function useTrackingProblem(): TrackingProblem | null {
  return useHealth(({ access, isMocked, wasInterrupted }) => {
    if (isMocked) return 'mocked';
    return access ?? (wasInterrupted ? 'interrupted' : null);
  });
}

export async function findObstacle(): Promise<Obstacle | null> {
  const { location } = device();
  // iOS reports the permission as denied while the switch is off, so the switch comes first.
  if (!(await location.areServicesOn())) return 'servicesOff';
  const { status, precise } = await location.getForegroundPermission();
  if (status !== 'granted') return 'noPermission';
  return precise ? null : 'approximate';
}

export async function checkAccess(): Promise<void> {
  useHealth.setState({ access: (await findObstacle()) ?? (await findBackgroundProblem()) });
}

async function findBackgroundProblem(): Promise<AccessProblem | null> {
  const { location } = device();
  if (!location.canTrackInBackground) return 'foregroundOnly';
  return (await location.getBackgroundPermission()) === 'granted' ? null : 'noBackground';
}
