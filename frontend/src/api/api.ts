import { attachPhoto, createApi, type Api, type ApiRequest } from '@humraah/contract';

import type { PickedPhoto } from '@/device/device';
import { NoAnswer } from './api-error';
import { send, TIMEOUT_MS } from './client';
import { refreshAfterCall } from './refresh-after-call';
import { sendOnce } from './send-once';

/** Has one function for each endpoint. Each call refreshes the queries that it changes. */
export const api = createApi((request, { idempotent }, name) => {
  const reply = idempotent ? sendOnce(request) : send(request);
  return reply.finally(() => refreshAfterCall(name));
});

/** The same calls with a photo attached: `withPhoto(photo).setPhoto({}, { onUploadProgress })`. */
export function withPhoto(photo: PickedPhoto): Api {
  return createApi((request, _endpoint, name) =>
    upload(attachPhoto(request, photo.appendTo)).finally(() => refreshAfterCall(name)),
  );
}

/** A photo can take minutes on a weak signal, so it times out only when it stops moving. */
async function upload(request: ApiRequest): Promise<unknown> {
  const stall = new AbortController();
  let timer = setTimeout(() => stall.abort(), TIMEOUT_MS);
  try {
    return await send({
      ...request,
      timeout: 0,
      signal: stall.signal,
      onUploadProgress: (event) => {
        clearTimeout(timer);
        timer = setTimeout(() => stall.abort(), TIMEOUT_MS);
        request.onUploadProgress?.(event);
      },
    });
  } catch (error) {
    throw stall.signal.aborted ? new NoAnswer('timeout') : error;
  } finally {
    clearTimeout(timer);
  }
}
