import { tripRoleSchema, type TripRole, type TripSummary } from '@humraah/contract';
import { useIsFocused, useNavigation, useRoute, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type Ref } from 'react';

import { useMe } from '@/api/me';
import type { PagedList } from '@/api/paged-query';
import { useTrips, type TripFilter } from '@/api/trips';
import type { TabProps } from '@/router/routes';

const TRAVELLER_ROLES: TripRole[] = ['rider', 'passenger'];

interface TripsState {
  trips: PagedList<TripSummary>;
  listRef: Ref<FlashListRef<TripSummary>>;
  /** These are the roles that the list can be filtered by. */
  roles: readonly TripRole[];
  filter: TripFilter;
  setFilter: (filter: TripFilter) => void;
}

export function useTripsPage(): TripsState {
  const navigation = useNavigation<TabProps<'Trips'>['navigation']>();
  const filter = useRoute<TabProps<'Trips'>['route']>().params ?? { when: 'upcoming' };
  const trips = useTrips(filter, { isFollowing: useIsFocused() });
  const mayHaveDriven = useMe().data?.verificationStatus !== 'none';
  const roles = mayHaveDriven ? tripRoleSchema.options : TRAVELLER_ROLES;
  const listRef = useRef<FlashListRef<TripSummary>>(null);
  useScrollToTop(listRef);

  function setFilter({ when, role, month, tag }: TripFilter): void {
    if (when === 'past') navigation.setParams({ when, role, month, tag });
    else navigation.setParams({ when, role, month: undefined, tag: undefined });
  }

  return { trips, listRef, roles, filter, setFilter };
}
