import { useEffect } from 'react';

import { prefetchPastTrips, useTrips } from '@/api/trips';
import { useLanguage } from '@/i18n';
import {
  askForNotificationsOnce,
  useNotificationPermission,
} from './permission';
import { setReminders } from './reminders';

/** Follows the upcoming trips on every screen, to keep their reminders and the stored history true. */
export function UpcomingTripsWatcher(): null {
  const upcoming = useTrips({ when: 'upcoming' }).data;
  const permission = useNotificationPermission();
  const language = useLanguage();
  // A driver is asked on going online, and not at the wheel.
  const hasPlans = upcoming?.some(({ role }) => role !== 'driver') ?? false;
  const upcomingIds = upcoming?.map(({ id }) => id).join();

  useEffect(() => {
    if (upcoming) void setReminders(upcoming);
  }, [upcoming, permission, language]);

  useEffect(() => {
    if (hasPlans) void askForNotificationsOnce();
  }, [hasPlans]);

  useEffect(() => {
    if (upcomingIds !== undefined) void prefetchPastTrips();
  }, [upcomingIds]);

  return null;
}
