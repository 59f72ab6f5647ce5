import { refusalSchema, type ApiRequest } from '@humraah/contract';
import axios, { AxiosError, type AxiosResponse } from 'axios';

import { noteServerTime } from '@/clock/server-clock';
import { device } from '@/device/current';
import { getLanguage } from '@/i18n';
import { restoreSession } from '@/store/session-store';
import { NoAnswer, Refusal } from './api-error';
import { noteReachability } from './connection';
import { expireSession } from './session-expiry';

export const TIMEOUT_MS = 15_000;

type Request = ApiRequest & { timeout?: number };

const client = axios.create({
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // Every reply carries the server's time, so `send` reads the status itself.
  validateStatus: null,
});

/** Resolves with the reply's body, or rejects with a `Refusal` or a `NoAnswer`. */
export async function send(request: Request): Promise<unknown> {
  const { status, token } = await restoreSession();
  // Sent without its token, the call would be refused as if the user had signed out.
  if (status === 'locked') throw new NoAnswer('offline');
  return sendAs(token, request);
}

export async function sendAs(token: string | null, request: Request): Promise<unknown> {
  const askedAtMs = Date.now();
  const reply = await client
    .request({
      ...request,
      baseURL: device().apiUrl,
      headers: {
        'Accept-Language': getLanguage(),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...request.headers,
      },
    })
    .catch(explainSilence);

  const serverMs = Number(reply.headers['x-server-time']);
  if (serverMs) noteServerTime(serverMs, askedAtMs);
  if (reply.status === 401 && token) expireSession(token);
  noteReachability(reply.status < 500);
  return readReply(reply);
}

function explainSilence(error: unknown): never {
  if (!axios.isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) throw error;
  noteReachability(false);
  throw new NoAnswer(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
}

function readReply({ status, data }: AxiosResponse<unknown>): unknown {
  // A Wi-Fi sign-in page answers 200 too, but not with JSON.
  if (status < 300 && typeof data === 'object') return data;
  const refusal = refusalSchema.safeParse(data).data;
  if (refusal && status < 500) throw new Refusal(refusal, status);
  throw new NoAnswer('server', refusal?.message);
}
