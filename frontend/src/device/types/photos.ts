export type PhotoSource = 'camera' | 'library';

/** A photo on the phone's disk is plain data, so it can be passed to a screen as a param. */
export interface PhotoFile {
  uri: string;
  type: string;
}

export interface PickedPhoto {
  previewUri: string;
  /** Adds the file to an upload. */
  appendTo(form: FormData, field: string): void;
}

export type PhotoResult =
  | { status: 'picked'; photo: PickedPhoto }
  | { status: 'cancelled' | 'denied' | 'blocked' | 'unavailable' };

export interface DevicePhotos {
  /** A `portrait` starts on the front camera and is cropped square; a `document` is kept whole. */
  pick(source: PhotoSource, subject: 'portrait' | 'document'): Promise<PhotoResult>;
  /**
   * Android may kill the app while the camera is open. Store what the photo was for before
   * picking, and ask here after the restart. Each photo is returned once.
   */
  takePending(): Promise<PhotoFile | null>;
  /** Deletes the app's copies of all picked photos. The user's gallery is not touched. */
  deleteAll(): void;
}
