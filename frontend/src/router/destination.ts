import { hashKey } from '@tanstack/react-query';

import type { StackParams } from './routes';

/** A screen, with the params to open it with. */
export type Destination = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

interface Route {
  name: string;
  params?: object;
}

/** Whether both show the same thing on the same screen. */
export function isSameRoute(a: Route, b: Route | undefined): boolean {
  return a.name === b?.name && hashKey([a.params ?? {}]) === hashKey([b.params ?? {}]);
}
