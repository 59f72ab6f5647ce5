export const claims = {
  askedBy: '%{name} is asking for',
  cause: {
    above_estimate:
      'The fare came to far more than its estimate, so this part has not been charged.',
    not_received: '%{name} says that this money did not come.',
    says_paid: 'You have said that the money you are asked to return never came.',
  },
  deadline: 'With no answer, it becomes a due: %{when}.',
  accept: 'Accept %{amount}',
  acceptInstead: 'Accept it after all',
  object: {
    action: 'Object',
    title: 'Object to %{amount}',
    hint: 'Our staff will look at the trip and decide. You pay nothing until then.',
    label: 'What happened? (optional)',
    confirm: 'Send objection',
    done: 'Objection sent',
  },
  withStaff: 'With our staff',
  youObjected: 'You pay nothing until they decide. We’ll tell you when they have.',
  theyObjected: '%{name} has objected. We’ll tell you what our staff decide.',
  asked: 'We have asked %{name}',
  askedHint: 'Unless they object, it becomes their due: %{when}. It reaches you when they pay.',
  saysPaid: '%{name} says paid',
  saysPaidHint: 'Check your UPI app, then say whether it came.',
  notReceived: {
    action: 'It didn’t come',
    question: 'Didn’t get %{amount} from %{name}?',
    message: 'We’ll ask them to pay it. If they object, our staff decide.',
    confirm: 'Ask them to pay',
  },
  neverCame: {
    hint: 'You never confirmed this money. Check that it came before you return it.',
    action: 'It never came',
    question: 'Did this money never come?',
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
      title: 'Never came',
      body: '%{billed} is to be returned, but the one who must return it says that it never came.',
    },
    did_not_ride: {
      title: 'Did not ride',
      body: 'The passenger says that they did not take a seat that cost %{billed}.',
    },
  },
  ownCase: 'You asked our staff to look at %{amount}.',
};
