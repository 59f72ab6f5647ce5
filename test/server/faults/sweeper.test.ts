import { createSweeper } from '@humraah/backend/sweep/sweeper';
import { expect, it, vi } from 'vitest';
import { clock, server } from '../harness';

/** This kind of deadline always has another row due. */
function anEndlessBacklog() {
  return {
    name: 'backlog',
    claim: async () => ({ id: 'row', dueAt: clock.now() }),
    fire: vi.fn(async () => {}),
  };
}

it('stops in the middle of a backlog', async () => {
  const backlog = anEndlessBacklog();
  const sweeper = createSweeper(server.ctx, [backlog]);
  const sweeping = sweeper.sweepNow();
  await vi.waitUntil(() => backlog.fire.mock.calls.length > 0);

  await sweeper.stop();

  await expect(sweeping).resolves.toBeUndefined();
});

it('fires one kind of deadline while another has a backlog', async ({ onTestFinished }) => {
  const other = anEndlessBacklog();
  const sweeper = createSweeper(server.ctx, [anEndlessBacklog(), other]);
  onTestFinished(sweeper.stop);

  sweeper.start();

  await expect.poll(() => other.fire, { timeout: 10_000 }).toHaveBeenCalled();
});
