export const claims = {
  askedBy: '%{name} is asking for',
  cause: {
    above_estimate:
      'The fare was much higher than the estimate, so this part has not been charged.',
    tolls: '%{name} says that they paid this for tolls and parking. It has not been charged yet.',
    not_received: '%{name} says that they did not receive this money.',
    paid_twice:
      '%{name} says that they sent you this by UPI, and we collected it for you as well. Check your UPI app. Unless you object, it goes back from your wallet.',
    says_paid: 'You told us that you never received the money you are asked to return.',
  },
  deadline: 'If you don’t reply, it is added to your dues. Reply by: %{when}.',
  accept: 'Accept %{amount}',
  acceptInstead: 'Accept it after all',
  object: {
    action: 'Raise an objection',
    title: 'Object to %{amount}',
    hint: 'Our staff will look at the trip and decide. You pay nothing until then.',
    label: 'What happened? (optional)',
    confirm: 'Send objection',
    done: 'Objection sent',
  },
  withStaff: 'With our staff',
  youObjected: 'You pay nothing until they decide. Their decision will show in Notifications.',
  theyObjected: '%{name} has objected. Our staff’s decision will show in Notifications.',
  asked: 'We have asked %{name}',
  askedHint: 'If they don’t object, it is added to their dues (%{when}). You get it when they pay.',
  saysPaid: '%{name} says paid',
  saysPaidHint: 'Check your UPI app, then tell us if you received it.',
  duePaid: {
    action: 'I have paid',
    hint: 'Tell us once you have paid, so that we don’t collect it again.',
    question: 'Did you pay %{name} %{amount}?',
    message:
      'We’ll ask %{name} to confirm it. You can say this only once, so make sure that it went through.',
    confirm: 'Yes, I paid',
    waiting:
      'We won’t collect this again while you wait. Until then, it still counts in your dues.',
    answerBy:
      'Tell us if you received it. If you don’t reply, it counts as paid. Reply by: %{when}.',
  },
  paidTwice: {
    action: 'I had already sent %{amount} by UPI',
    question: 'Did you pay this %{amount} twice?',
    message: 'We’ll ask %{name} to return it to your wallet. If they object, our staff decide.',
    confirm: 'Ask for it back',
  },
  notReceived: {
    action: 'Not received',
    question: 'Didn’t get %{amount} from %{name}?',
    message: 'We’ll ask them to pay it. If they object, our staff decide.',
    confirm: 'Ask them to pay',
  },
  neverCame: {
    hint: 'You never confirmed this money. Check that you received it before you return it.',
    action: 'I never received it',
    question: 'Didn’t receive this money?',
    message: 'Our staff will look into it. You return nothing until they decide.',
    confirm: 'Send to staff',
  },
  case: {
    late_pings: {
      title: 'Late GPS',
      body: 'The trip was billed %{billed}. With the positions that came after it ended, the fare would be %{metered}.',
    },
    claim_objection: { title: 'Objection', body: 'The payer objects to a claim of %{billed}.' },
    never_received: {
      title: 'Never received',
      body: '%{billed} is to be returned, but the one who must return it says that they never received it.',
    },
    staff_review: {
      title: 'Opened by staff',
      body: 'Staff opened this case themselves. The trip was billed %{billed}.',
    },
    did_not_ride: {
      title: 'Did not ride',
      body: 'The passenger says that they did not take a seat that cost %{billed}.',
    },
  },
  ownCase: 'You asked our staff to look at %{amount}.',
};
