import type { CallOptions } from '@humraah/contract';
import { useEffect, useState } from 'react';

import { device } from '@/device/current';
import type { PhotoFile, PhotoResult, PhotoSource, PickedPhoto } from '@/device/device';
import { photoFromFile } from '@/device/photo-file';
import { pickPhotoFor, type PhotoPurpose } from '@/store/interrupted-photo';

export type PhotoProblem = Exclude<PhotoResult['status'], 'picked' | 'cancelled'>;

export interface PhotoDraft {
  photo: PickedPhoto | null;
  problem: PhotoProblem | null;
  /** The upload's progress runs from 0 to 1. */
  progress: number;
  pick: (source: PhotoSource) => void;
  discard: () => void;
  /** Returns the call options that make an upload report to `progress`. */
  trackUpload: () => CallOptions;
}

/** Holds a photo from when it is picked until its screen closes, and then deletes it. */
export function usePhotoDraft(purpose: PhotoPurpose, recovered?: PhotoFile): PhotoDraft {
  const [photo, setPhoto] = useState(recovered ? photoFromFile(recovered) : null);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [progress, setProgress] = useState(0);

  useEffect(() => () => device().photos.deleteAll(), []);

  async function pick(source: PhotoSource): Promise<void> {
    setProblem(null);
    const result = await pickPhotoFor(purpose, source);
    if (result.status === 'picked') setPhoto(result.photo);
    else if (result.status !== 'cancelled') setProblem(result.status);
  }

  function trackUpload(): CallOptions {
    setProgress(0);
    return { onUploadProgress: (event) => setProgress(event.progress ?? 0) };
  }

  return {
    photo,
    problem,
    progress,
    trackUpload,
    pick: (source) => void pick(source),
    discard: () => setPhoto(null),
  };
}
