import { byIdSchema } from '@humraah/contract';
import type { Router } from 'express';
import type { Context } from '../context';
import { authenticate } from '../middleware/authenticate';
import { parseInput } from '../refusal/parse-input';
import { getPhoto } from '../service/profile/photos';

// A new portrait gets a new id, so phones may cache portraits. A document must never be cached.
const CACHING = { portrait: 'private, max-age=2592000, immutable', document: 'no-store' };

/** Replies with an image and not with JSON, so it is not one of the contract's endpoints. */
export function servePhotos(ctx: Context, router: Router): void {
  router.get('/photos/:id', async (request, response) => {
    const { userId } = await authenticate(ctx, request);
    const { kind, jpeg } = await getPhoto(ctx, userId, parseInput(byIdSchema, request.params).id);
    response.set('Cache-Control', CACHING[kind]).type('jpeg').send(jpeg);
  });
}
