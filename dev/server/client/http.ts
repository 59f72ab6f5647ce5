import { createApi, type Api, type RefusalCode, type RefusalReply } from '@humraah/contract';
import axios, { type AxiosRequestConfig } from 'axios';
import { checkReply } from './check-contract';

/** A refusal from the server, as a client sees it. A refused socket event has no HTTP status. */
export class Refused extends Error {
  readonly code: RefusalCode;
  readonly status?: number;

  constructor({ code, message }: RefusalReply, status?: number) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

export async function send<Reply>(serverUrl: string, request: AxiosRequestConfig): Promise<Reply> {
  const { status, data } = await axios({
    ...request,
    baseURL: serverUrl,
    proxy: false,
    validateStatus: null,
  });
  if (status >= 400) throw new Refused(data, status);
  return data;
}

export function apiAt(serverUrl: string, token?: string): Api {
  const signedIn = token ? { Authorization: `Bearer ${token}` } : {};
  return createApi(async (request, endpoint) => {
    const headers = { ...request.headers, ...signedIn };
    const reply = await send(serverUrl, { ...request, headers });
    checkReply(endpoint, reply);
    return reply;
  });
}

/**
 * Moves the dev clock forward, and returns the new time once everything that fell due has happened.
 */
export async function advanceClock(serverUrl: string, advanceS: number): Promise<Date> {
  const { now } = await send<{ now: string }>(serverUrl, {
    method: 'post',
    url: '/dev/clock',
    data: { advanceS },
  });
  return new Date(now);
}
