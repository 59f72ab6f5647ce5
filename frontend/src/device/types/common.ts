export type Unsubscribe = () => void;

export interface Coordinates {
  lat: number;
  lon: number;
}

/** `denied` can be asked again; `blocked` can only be changed in the phone's Settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'undetermined';
