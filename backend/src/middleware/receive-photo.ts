import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { memoryStorage, MulterError } from 'multer';
import { Refusal } from '../refusal/refusal';

const MAX_PHOTO_MB = 15;

const readForm = promisify(
  multer({
    storage: memoryStorage(),
    limits: { fileSize: MAX_PHOTO_MB * 1024 * 1024, files: 1, fields: 5, fieldSize: 1024 },
  }).single('photo'),
);

/** Reads a multipart form: its fields become the request's body, and its photo is returned. */
export async function receivePhoto(request: Request, response: Response): Promise<Buffer> {
  try {
    await readForm(request, response);
  } catch (error) {
    const isTooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw new Refusal(isTooLarge ? 'photo_too_large' : 'unreadable_request', {
      megabytes: MAX_PHOTO_MB,
    });
  }
  if (!request.file) throw new Refusal('photo_missing');
  return request.file.buffer;
}
