import pLimit from 'p-limit';
import type { Context } from '../context';
import type { Deadline, Poll } from './deadline';
import { fireDueRows } from './fire-due-rows';

const SWEEP_EVERY_MS = 500;

export interface Sweeper {
  start(): void;
  /** Fires all that is due, and all that this makes due, before it resolves. */
  sweepNow(): Promise<void>;
  /** Finishes the rows in hand, and leaves any backlog to another server. */
  stop(): Promise<void>;
}

export function createSweeper(ctx: Context, kinds: (Deadline | Poll)[]): Sweeper {
  // Each kind has its own lane, so a slow card processor cannot delay dispatch.
  const lanes = kinds.map((kind) => ({ kind, inTurn: pLimit(1) }));
  const stopping = new AbortController();
  const timers: NodeJS.Timeout[] = [];
  let changeCount = 0;

  async function sweep(kind: Deadline | Poll): Promise<void> {
    const { signal } = stopping;
    if (signal.aborted) return;
    try {
      const sweeping = 'run' in kind ? kind.run(ctx, signal) : fireDueRows(ctx, kind, signal);
      if (await sweeping) changeCount++;
    } catch (error) {
      ctx.log.error({ err: error, deadline: kind.name }, 'a deadline failed');
    }
  }

  function startLane({ kind, inTurn }: (typeof lanes)[number]): void {
    function sweepIfIdle(): void {
      if (inTurn.activeCount === 0) void inTurn(sweep, kind);
    }
    timers.push(setInterval(sweepIfIdle, SWEEP_EVERY_MS));
  }

  async function sweepNow(): Promise<void> {
    // The count includes sweeps that the timer began, since they too can make more fall due.
    const countBefore = changeCount;
    await Promise.all(lanes.map(({ kind, inTurn }) => inTurn(sweep, kind)));
    if (changeCount > countBefore) await sweepNow();
  }

  return {
    start(): void {
      // The lanes are spread over the interval, so that idle sweeps do not take the whole pool.
      const apartMs = SWEEP_EVERY_MS / lanes.length;
      timers.push(...lanes.map((lane, idx) => setTimeout(startLane, idx * apartMs, lane)));
    },
    sweepNow,
    async stop(): Promise<void> {
      timers.forEach(clearTimeout);
      stopping.abort();
      await Promise.all(lanes.map(({ inTurn }) => inTurn(() => undefined)));
    },
  };
}
