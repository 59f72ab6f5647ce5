import type { Coordinates, Unsubscribe } from './common';

export type TravelMode = 'driving' | 'walking';

/** Each boolean says whether another app opened, and nothing about what the user did there. */
export interface DeviceLinks {
  /** Opens any address, such as `upi://`, `tel:`, `mailto:` or `https://`. */
  open(url: string): Promise<boolean>;
  /** Opens the phone's maps app with directions from the current position. */
  openDirections(destination: Coordinates, mode: TravelMode): Promise<boolean>;
  /** Opens the phone's SMS app with a message ready for the user to send. */
  composeSms(phones: readonly string[], text: string): Promise<boolean>;
  /** Opens this app's page in the phone's Settings. */
  openSettings(): Promise<void>;
  /** Opens the phone's location settings. iOS allows only this app's page in Settings. */
  openLocationSwitch(): Promise<void>;
  share(text: string): Promise<void>;
  copy(text: string): Promise<void>;
  /** Returns the link that started the app, always in the form `humraah://path`. */
  getInitialUrl(): Promise<string | null>;
  /** Reports links that are opened while the app runs, in the same form. */
  onUrl(listener: (url: string) => void): Unsubscribe;
}
