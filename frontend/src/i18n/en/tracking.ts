export const tracking = {
  running: {
    title: 'Humraah is sharing your location',
    body: 'It stops when you are offline and your trip is over.',
  },
  explain: {
    title: 'Share your location while you drive',
    body: 'Humraah collects it even when the app is closed or the screen is off.',
    seen: 'The people you pick up can watch your car arrive.',
    recorded: 'Your trip is recorded while you use a maps app or take a call.',
    stops: 'Sharing stops when you are offline and your trip is over.',
    onAndroid: 'On the next screen, choose “Allow all the time”.',
  },
  allowAlways: 'Allow all the time',
  noFix: 'We couldn’t find where you are. Move into the open and try again.',
  anotherPhone: {
    title: 'Another phone is on duty',
    body: 'Your car’s location comes from another phone on your account. If this is the one in the car, switch to it.',
    takeOver: 'Use this phone',
  },
  problems: {
    servicesOff: {
      title: 'Location is switched off',
      body: 'Nobody can see your car. Switch on Location in your phone’s settings.',
    },
    noPermission: {
      title: 'Humraah can’t use your location',
      body: 'Nobody can see your car. Allow location for Humraah in Settings.',
    },
    approximate: {
      title: 'Your location is only approximate',
      body: 'That is not accurate enough to find your car. Turn on precise location in Settings.',
    },
    noBackground: {
      title: 'Background location is off',
      body: 'Tracking may stop when you leave the app or lock the phone.',
    },
    foregroundOnly: {
      title: 'Keep Humraah open',
      body: 'This version shares your location only while it is on screen.',
    },
    mocked: {
      title: 'Another app is faking your location',
      body: 'These positions don’t count. Turn off the mock location app.',
    },
    interrupted: {
      title: 'Tracking stopped, so we restarted it',
      body: 'If this keeps happening, turn off battery saving for Humraah.',
    },
  },
  maps: {
    own: 'Map of where you are',
    guidance: 'Map of your route',
    live: 'Live map of the car',
  },
  guidance: {
    finding: 'Finding the route…',
    noPosition: 'Waiting for your location…',
    offline: 'Directions need a connection',
    now: 'Now',
    then: 'Then',
    arrived: 'You’re here',
    openMapsApp: 'Navigate in your maps app',
    noMapsApp: 'No maps app could be opened on this phone.',
  },
  eta: {
    in: {
      pickup: 'Arriving in %{duration}',
      stop: 'Next stop in %{duration}',
      dropoff: 'Drop-off in %{duration}',
    },
    there: {
      pickup: 'Arriving now',
      stop: 'Reaching the next stop',
      dropoff: 'You’ve reached your stop',
    },
    away: '%{distance} away · around %{time}',
    toGo: '%{distance} to go · around %{time}',
  },
  lastSeen: {
    seconds: 'Last seen %{seconds}s ago',
    longer: 'Last seen %{duration} ago',
  },
};
