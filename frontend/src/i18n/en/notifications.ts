import { sharedWords } from '@humraah/contract';

export const notifications = {
  title: 'Notifications',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  open: 'Open',
  empty: 'Nothing new',
  emptyBody: 'Updates on your trips, payments and documents will show here.',
  unknown: { title: 'News from Humraah', body: 'Update the app to read it.' },
  off: {
    title: 'Notifications are off',
    body: 'Turn them on to be reminded before a trip, and when your car is due.',
    turnOn: 'Turn on',
  },
  reminder: {
    rider: { title: 'Your taxi is at %{time}', body: 'Pickup at %{from}, going to %{place}.' },
    passenger: {
      title: 'Your carpool is at %{time}',
      body: 'Be at %{from} for your ride to %{place}.',
    },
    host: {
      title: 'Your ride leaves at %{time}',
      body: 'Start the ride to %{place} when you leave %{from}.',
    },
  },
  ...sharedWords.en.notifications,
};
