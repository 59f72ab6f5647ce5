export const calls = {
  call: 'Call',
  question: 'Call %{name}?',
  yourNumberShows: 'This is an ordinary phone call, so %{name} will see your number.',
  dial: 'Call now',
  notAllowed: 'They don’t take calls',
  sendMessage: 'Send a message',
  consent: {
    driver: 'May your driver call you?',
    rider: 'May your riders call you?',
    host: 'May your host call you?',
    passenger: 'May your passengers call you?',
    terms: 'The other side of each trip gets your number. You can change this in Profile.',
    yes: 'Allow calls',
    no: 'Chat only',
  },
  setting: {
    title: 'Calls on trips',
    terms:
      'The other side can call from when a driver accepts until the pickup, or from an hour before a carpool.',
    on: 'Allowed',
    off: 'Off',
    yesHint: 'They get your number, and it stays in their call history',
    noHint: 'They never get your number, unless you call them',
  },
  textsScheduled: 'If the app is closed, we’ll text you whether we found a driver.',
  carDue: {
    title: 'Your car is due about now',
    body: 'Go to the pickup, and open the app to see where it is.',
  },
};
