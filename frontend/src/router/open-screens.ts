import { navigationRef } from './navigation-ref';

/** Tells whether a screen about this trip, ride or booking is open, even under another. */
export function hasScreenOpenFor(id: string): boolean {
  const routes = navigationRef.getRootState()?.routes ?? [];
  return routes.some(({ params = {} }) => Object.values(params).includes(id));
}

/** The app opens on Home, so a screen can be opened over it without interrupting anything. */
export function isOnHome(): boolean {
  return navigationRef.getCurrentRoute()?.name === 'Taxi';
}
