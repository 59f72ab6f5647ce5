import type { Coordinates, Unsubscribe } from './common';

export type TravelMode = 'driving' | 'walking';

/** Each boolean says whether another app opened, and nothing about what the user did there. */
export interface DeviceLinks {
  /** Any address: `upi://`, `tel:`, `mailto:`, `https://`. */
  open(url: string): Promise<boolean>;
  /** Directions from here, in the phone's maps app. */
  openDirections(destination: Coordinates, mode: TravelMode): Promise<boolean>;
  /** The phone's SMS app with a message ready for the user to send. */
  composeSms(phones: readonly string[], text: string): Promise<boolean>;
  /** This app's page in the phone's Settings. */
  openSettings(): Promise<void>;
  /** The phone's own location switch. iOS lets an app go no nearer than its page in Settings. */
  openLocationSwitch(): Promise<void>;
  share(text: string): Promise<void>;
  copy(text: string): Promise<void>;
  /** The link that started the app, always in the form `humraah://path`. */
  getInitialUrl(): Promise<string | null>;
  /** Links opened while the app runs, in the same form. */
  onUrl(listener: (url: string) => void): Unsubscribe;
}
