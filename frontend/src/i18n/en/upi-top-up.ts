export const upiTopUp = {
  title: 'Top up by UPI',
  caption: 'Added once our team has checked it',
  pay: '1. Pay %{amount} to Humraah',
  advice: 'Copy the ID and the note into your UPI app, or use the QR code.',
  enter: '2. Tell us that you have paid',
  reference: 'UPI reference',
  referenceHint: 'The 12 digits on your UPI app’s receipt, also called UTR or UPI transaction ID.',
  code: 'Code in the note',
  submit: 'Send for checking',
  list: 'UPI top-ups',
  started: { tag: 'Not finished', next: 'Paid? Enter the reference' },
  pending: {
    tag: 'Pending',
    next: 'We are checking it',
    title: 'Sent for checking',
    message:
      'Our team adds the money once they find it in the bank. Until then, you can pay for trips by cash or UPI.',
  },
  rejected: {
    tag: 'Not added',
    next: 'See why',
    title: 'Why it was not added',
    amount: 'Amount that you paid',
    advice: 'Don’t pay again. Check both against your receipt, or contact us from Help.',
  },
  staff: {
    rivals: 'This reference is also claimed by',
    rival: '%{name}: %{amount}, code %{code}',
    rivalsAdvice: 'Confirm only the one whose code is in the bank statement.',
    question: 'Add %{amount} to the wallet of %{name}?',
    message:
      'The bank statement must show this amount, the code %{code} and the reference %{reference}.',
    rejectTitle: 'Why is it rejected?',
    rejectHint: '%{name} reads this, and can correct the top-up and send it again.',
    confirmReject: 'Reject top-up',
    rejected: 'Top-up rejected',
    reasons: {
      notFound: 'Not in the bank',
      amount: 'Other amount',
      code: 'Other code',
    },
  },
};
