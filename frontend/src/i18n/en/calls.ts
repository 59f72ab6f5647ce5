export const calls = {
  call: 'Call',
  question: 'Call %{name}?',
  yourNumberShows: 'This is an ordinary phone call, so %{name} will see your number.',
  dial: 'Call now',
  notAllowed: 'They don’t take calls',
  sendMessage: 'Send a message',
  consent: {
    driver: 'Can your driver call you?',
    rider: 'Can your riders call you?',
    host: 'Can your host call you?',
    passenger: 'Can your passengers call you?',
    terms: 'They get your number on every trip. You can change this in Profile.',
    yes: 'Allow calls',
    no: 'Chat only',
  },
  setting: {
    title: 'Calls on trips',
    terms:
      'For a taxi, calls work from when the driver accepts until the pickup. For a carpool, they start an hour before it.',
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
