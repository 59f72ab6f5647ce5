import type { Context } from '../context';
import type { Listen } from './listen';

export function routeEvents(ctx: Context, userId: string, listen: Listen): void {
  // One line per event, each calling one service.
}
