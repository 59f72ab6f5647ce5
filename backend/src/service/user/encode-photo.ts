import sharp, { type ResizeOptions } from 'sharp';
import type { PhotoRow } from '../../dao/photo-dao';
import { Refusal } from '../../refusal/refusal';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 70;

const SIZES: Record<PhotoRow['kind'], ResizeOptions> = {
  portrait: { width: 384, height: 384, fit: 'cover' },
  // A document stays large enough for a verifier to zoom in on the small print.
  document: { width: 2048, height: 2048, fit: 'inside', withoutEnlargement: true },
};

// No upload is read twice, so libvips's cache would only keep about 30 MB of past ones in memory.
sharp.cache(false);

/** Returns an upright JPEG without the upload's metadata, which can say where it was taken. */
export async function encodePhoto(upload: Buffer, kind: PhotoRow['kind']): Promise<Buffer> {
  if (upload.length === 0) refuseFile();
  // Some phones' JPEGs cause harmless warnings. The pixel limit is checked below, so that its
  // refusal can name the cause.
  const image = sharp(upload, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });

  const { format, width, height } = await image.metadata().catch(refuseFile);
  if (!FORMATS.includes(format)) refuseFile();
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new Refusal('too_many_pixels', { megapixels: MAX_MEGAPIXELS });
  }
  return image
    .resize(SIZES[kind])
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseFile);
}

function refuseFile(): never {
  throw new Refusal('not_a_photo');
}
