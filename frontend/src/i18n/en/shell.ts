export const shell = {
  tabs: { Taxi: 'Taxi', Carpool: 'Carpool', Trips: 'Trips', Wallet: 'Wallet', Profile: 'Profile' },
  offline: {
    banner: 'No connection. Booking and payment are paused.',
    title: 'No connection',
    body: 'This will load by itself once you’re back online.',
    reason: 'You need a connection to book or pay.',
  },
  failure: {
    offline: 'We can’t reach Humraah. Check your connection and try again.',
    timeout: 'That took too long. Try again: nothing will be done twice.',
    server: 'Something went wrong on our side. Try again in a moment.',
    unexpected: 'Something went wrong. Please try again.',
  },
  lateOutcome: {
    topUp: 'Your top-up of %{amount} was successful.',
    withdrawal: 'We received your request to withdraw %{amount}.',
    booking: 'We received your booking.',
    ride: 'Your ride was published. It is in Trips.',
    report: 'We received your report.',
  },
  sessionEnded: 'You’ve been signed out. Sign in again to continue.',
  unknownLink: 'That link doesn’t lead anywhere in Humraah.',
  locked: {
    title: 'Unlock your phone',
    body: 'You’re still signed in. Humraah can open your account once the phone is unlocked.',
  },
  crashed: {
    title: 'Something went wrong',
    body: 'Your trips and your money are safe. Start again to continue.',
    restart: 'Start again',
  },
  channels: {
    offers: 'Ride requests',
    trips: 'Trip updates',
    messages: 'Messages',
    reminders: 'Reminders',
  },
};
