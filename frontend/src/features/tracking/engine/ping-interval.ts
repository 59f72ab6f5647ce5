import { standardRules } from '@humraah/contract';
import { QueryObserver } from '@tanstack/react-query';

import { configQuery } from '@/api/config';
import { queryClient } from '@/api/query-client';
import type { Unsubscribe } from '@/device/device';
import { accountStorage } from '@/store/storage';
import { createStoredValue } from '@/store/stored-value';

/** The operator's setting is stored by itself, because a launch with no screen loads no queries. */
export const pingEveryS = createStoredValue(
  accountStorage,
  'tracking.pingEveryS',
  standardRules.tracking.pingEveryS,
);

/** A phone measures its position at most once a second, so a setting of zero counts as one. */
export function pingIntervalMs(): number {
  return Math.max(1, pingEveryS.get()) * 1000;
}

/** Copies the setting from the server's config whenever that loads. */
export function watchPingSetting(): Unsubscribe {
  const config = new QueryObserver(queryClient, { ...configQuery, enabled: false });
  return config.subscribe(({ data }) => {
    const setting = data?.rules.tracking.pingEveryS;
    if (setting !== undefined && setting !== pingEveryS.get()) void pingEveryS.set(setting);
  });
}
