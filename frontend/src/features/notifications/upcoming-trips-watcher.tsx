import { useEffect } from 'react';

import { prefetchPastTrips, useTrips } from '@/api/trips';
import { useLanguage } from '@/i18n';
import { askForNotificationsOnce, useNotificationPermission } from './permission';
import { setReminders } from './reminders';

/** Updates the reminders and the stored trip history whenever the upcoming trips change. */
export function UpcomingTripsWatcher(): null {
  const upcoming = useTrips({ when: 'upcoming' }).data;
  const permission = useNotificationPermission();
  const language = useLanguage();
  // A driver is asked to allow notifications on going online, so that no prompt comes mid-trip.
  const shouldAskPermission = upcoming?.some(({ role }) => role !== 'driver') ?? false;
  const upcomingIds = upcoming?.map(({ id }) => id).join();

  useEffect(() => {
    if (upcoming) void setReminders(upcoming);
  }, [upcoming, permission, language]);

  useEffect(() => {
    if (shouldAskPermission) void askForNotificationsOnce();
  }, [shouldAskPermission]);

  useEffect(() => {
    if (upcomingIds !== undefined) void prefetchPastTrips();
  }, [upcomingIds]);

  return null;
}
