import { useEffect, useEffectEvent } from 'react';

import { loadMore } from '@/api/paged-query';
import { useTrips } from '@/api/trips';
import { useLanguage } from '@/i18n';
import { askForNotificationsOnce, useNotificationPermission } from './permission';
import { setReminders } from './reminders';

/** Keeps every upcoming trip loaded, and updates the reminders whenever those trips change. */
export function UpcomingTripsWatcher(): null {
  const list = useTrips({ when: 'upcoming' });
  const upcoming = list.data;
  const permission = useNotificationPermission();
  const language = useLanguage();
  // A driver is asked to allow notifications on going online, so that no prompt comes mid-trip.
  const shouldAskPermission = upcoming?.some(({ role }) => role !== 'driver') ?? false;

  const loadNextPage = useEffectEvent(() => loadMore(list));
  // A refetch cancels a page that is loading and may bring nothing new, so every reply counts.
  useEffect(() => loadNextPage(), [list.dataUpdatedAt, list.hasNextPage]);

  useEffect(() => {
    if (upcoming) void setReminders(upcoming);
  }, [upcoming, permission, language]);

  useEffect(() => {
    if (shouldAskPermission) void askForNotificationsOnce();
  }, [shouldAskPermission]);

  return null;
}
