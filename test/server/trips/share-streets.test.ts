import { EventEmitter, once } from 'node:events';
import { toWorld } from '@humraah/backend/map/streets/tile-grid';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  anAssignedTrip,
  aTripInProgress,
  clock,
  koramangala,
  pingFrom,
  resetServer,
  server,
  whitefield,
  type TestPerson,
} from '../harness';

beforeEach(async () => {
  await resetServer();
  server.ctx.streets.clear();
});

/** Opens a trip's share page, and lists the addresses of its street tiles. */
async function visit({ rider, trip }: { rider: TestPerson; trip: { id: string } }) {
  const { url } = await rider.createShareLink({ tripRef: trip.id });
  const page = await (await fetch(url)).text();
  const tiles = [...page.matchAll(/data-tile="(.+?)"/g)].map(([, tile]) => tile);
  const tileUrls = tiles.map((tile) => `${url}/streets/light/${tile}`);
  return { url, page, tiles, tileUrls, tileUrl: tileUrls[0]! };
}

async function readAll(urls: string[]) {
  return (await Promise.all(urls.map(async (url) => (await fetch(url)).text()))).join('');
}

/** Fills the queue with quotes whose routes are not found until the test ends. */
function keepQuotesWaiting() {
  const router = new EventEmitter();
  const found = once(router, 'found');
  const ctx = { ...server.ctx, roads: { ...server.ctx.roads, route: () => found } };
  const quotes = ['first', 'second', 'third'].map((userId) =>
    ctx.routing.forPlanning(ctx, { userId, hasHungUp: () => false }).roads.route([], {}),
  );
  onTestFinished(async () => {
    router.emit('found');
    await Promise.all(quotes);
  });
}

describe('the share page’s streets', () => {
  it('are drawn around the route', async () => {
    const { tileUrls } = await visit(await anAssignedTrip());

    expect(await readAll(tileUrls)).toContain('<path id="primary" d="M');
  });

  it('are refused outside the page’s frame', async () => {
    const { url } = await visit(await anAssignedTrip());

    expect((await fetch(`${url}/streets/light/13/5840/3813`)).status).toBe(404);
  });

  it('are refused once the trip has ended', async () => {
    const { rider, driver, trip } = await aTripInProgress();
    const { tileUrl } = await visit({ rider, trip });
    await fetch(tileUrl);

    await driver.endTaxiTrip({ id: trip.id });

    expect((await fetch(tileUrl)).status).toBe(404);
  });

  it.each(['light/30/1/1', 'light/5/32/1', 'light/13/x/1', 'pink/13/1/1'])(
    'are refused for the tile %s',
    async (tile) => {
      const { url } = await visit(await anAssignedTrip());

      expect((await fetch(`${url}/streets/${tile}`)).status).toBe(400);
    },
  );

  it('give way to quotes that are waiting for the router', async () => {
    const { tileUrl } = await visit(await anAssignedTrip());

    keepQuotesWaiting();

    expect(await (await fetch(tileUrl)).json()).toMatchObject({ code: 'server_busy' });
  });

  it('need no router once they have been read', async () => {
    const { tileUrl } = await visit(await anAssignedTrip());
    await fetch(tileUrl);

    keepQuotesWaiting();

    expect((await fetch(tileUrl)).status).toBe(200);
  });
});

describe('the share page', () => {
  it('has the streets under a car that is far from the route', async () => {
    const { rider, driver, trip } = await aTripInProgress();
    await clock.advance({ minutes: 20 });

    await pingFrom(driver, whitefield, trip.id);

    const { tiles } = await visit({ rider, trip });
    const zoom = parseInt(tiles[0]!);
    const { x, y } = toWorld(whitefield);
    expect(tiles).toContain(`${zoom}/${Math.floor(x * 2 ** zoom)}/${Math.floor(y * 2 ** zoom)}`);
  });

  it('links to the car’s position in a maps app', async () => {
    const { rider, driver, trip } = await anAssignedTrip();

    await pingFrom(driver, { ...koramangala, lat: 12.9361 }, trip.id);

    expect((await visit({ rider, trip })).page).toContain('query=12.93610,77.62450');
  });
});
