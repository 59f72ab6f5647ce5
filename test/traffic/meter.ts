import { setTimeout as sleep } from 'node:timers/promises';

import type { Page, Request } from 'playwright-core';

/** The app gathers events for 30 ms before it refetches, so a shorter silence proves nothing. */
const QUIET_MS = 50;

export interface Traffic {
  /** Each is a method and a path, such as `GET /taxi/trips/:id`. */
  requests: string[];
  /** Replies are counted as they travel: compressed, and with their headers. */
  replyBytes: number;
  /** Socket messages are counted in both directions. */
  socketBytes: number;
}

/** Counts what a page exchanges with the server, from its next load on. */
export function attachMeter(page: Page, serverUrl: string) {
  const total: Traffic = { requests: [], replyBytes: 0, socketBytes: 0 };
  const underWay = new Set<Request>();
  const unacknowledged = new Set<string>();

  page.on('request', (request) => {
    if (!request.url().startsWith(serverUrl)) return;
    // A phone gets its map from the map provider, and not from our server.
    if (request.url().startsWith(`${serverUrl}/dev/map`)) return;
    underWay.add(request);
    const path = new URL(request.url()).pathname.replace(/[0-9a-f-]{36}/g, ':id');
    total.requests.push(`${request.method()} ${path}`);
  });
  page.on('requestfailed', (request) => underWay.delete(request));
  page.on('requestfinished', (request) => {
    if (!underWay.has(request)) return;
    void request.sizes().then(({ responseHeadersSize, responseBodySize }) => {
      total.replyBytes += responseHeadersSize + responseBodySize;
      underWay.delete(request);
    });
  });

  // Socket.IO numbers an event as `42N[…]`, and answers it with `43N[…]`.
  function countFrame({ payload }: { payload: string | Buffer }) {
    total.socketBytes += Buffer.byteLength(payload);
    const [, type, id = ''] = /^(42|43)(\d+)/.exec(String(payload)) ?? [];
    if (type === '42') unacknowledged.add(id);
    if (type === '43') unacknowledged.delete(id);
  }
  page.on('websocket', (socket) => {
    unacknowledged.clear();
    socket.on('framesent', countFrame).on('framereceived', countFrame);
  });
  page.on('load', () => underWay.clear());

  async function untilQuiet(quietMs = QUIET_MS) {
    const progress = () => total.requests.length + total.socketBytes;
    let before;
    do {
      before = progress();
      await sleep(quietMs);
    } while (progress() !== before || underWay.size > 0 || unacknowledged.size > 0);
  }

  /** Returns the traffic that `work` causes. Counts can be nested. */
  async function count(work: () => Promise<unknown>): Promise<Traffic> {
    await untilQuiet(1000);
    const before = structuredClone(total);
    await work();
    await untilQuiet(1000);
    return {
      requests: total.requests.slice(before.requests.length),
      replyBytes: total.replyBytes - before.replyBytes,
      socketBytes: total.socketBytes - before.socketBytes,
    };
  }

  return { untilQuiet, count };
}
