import type { User } from '@humraah/contract';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { signOut, useSession } from '@/store/session-store';
import { api } from './api';
import { revokeToken } from './ended-sessions';
import { queryClient } from './query-client';
import { accountKeys } from './query-keys';

export const meQuery = queryOptions({ queryKey: accountKeys.me, queryFn: () => api.getMe() });

export function useMe(): UseQueryResult<User> {
  return useQuery(meQuery);
}

/** True for a new user, until they have entered a name. */
export function useNeedsName(): boolean {
  return useQuery({ ...meQuery, select: (me) => me.name === '' }).data ?? false;
}

/** A screen that only reads one of the user's settings does not fetch the user again. */
const storedMeQuery = { ...meQuery, refetchOnMount: false };

/** Gives the user's consent to calls. It is null until they answer, and undefined while loading. */
export function useAllowsCalls(): boolean | null | undefined {
  return useQuery({ ...storedMeQuery, select: (me) => me.allowsCalls }).data;
}

/** True once a verifier has recorded the user as a woman. */
export function useIsWoman(): boolean {
  return useQuery({ ...storedMeQuery, select: (me) => me.womanRecord }).data === 'approved';
}

/** Shows a user that the server has just returned, without waiting for a refetch. */
export function setMe(user: User): void {
  queryClient.setQueryData(meQuery.queryKey, user);
}

/** Signs out at once, signal or not, and asks the server to forget the token. */
export async function endSession(): Promise<void> {
  const { token } = useSession.getState();
  await Promise.all([token && revokeToken(token), signOut()]);
}
