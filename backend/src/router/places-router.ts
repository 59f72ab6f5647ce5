import type { Context } from '../context';
import { reversePlace } from '../service/places/reverse-place';
import { searchPlaces } from '../service/places/search-places';
import type { Serve } from './serve';

export function servePlaces(ctx: Context, serve: Serve): void {
  serve('searchPlaces', async ({ input }) => ({
    items: await searchPlaces(ctx, input),
    nextCursor: null,
  }));
  serve('reversePlace', ({ input }) => reversePlace(ctx, input));
}
