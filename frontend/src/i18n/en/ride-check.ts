export const rideCheck = {
  title: 'Is everything OK?',
  reason: {
    off_route: 'The car has left the route and is getting further from your next stop.',
    long_stop: 'The car has not moved for a long time, and it is not at one of your stops.',
    silent: 'We have not received the car’s location for some time.',
    ended_short: 'Your trip was ended far from your drop-off.',
    ended_moving: 'Your trip ended automatically, but the car was still moving.',
  },
  private: 'Noticed at %{time}. Your driver is not told.',
  willAlert: 'We will alert Humraah staff at %{time}, unless you tell us that all is well.',
  hasAlerted: 'We had no answer, so we alerted Humraah staff at %{time}. They may call you.',
  fine: 'I’m fine',
  forGuest: 'You booked this taxi for %{name}. Please call them before you answer.',
  guestIsFine: 'They’re fine',
  help: 'Get help',
  thanks: 'Thank you. We’re glad that all is well.',
  notSent: 'Your answer has not reached us yet. We will keep trying.',
};
