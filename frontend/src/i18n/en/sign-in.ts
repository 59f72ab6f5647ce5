export const signIn = {
  otherLanguage: 'हिन्दी',
  phone: {
    title: 'Welcome to Humraah',
    subtitle: 'Taxis and carpools, across town or across India.',
    label: 'Mobile number',
    hint: 'We’ll send a 6-digit code (OTP) by SMS.',
    submit: 'Send code',
    agreement: 'By signing in, you agree to our',
  },
  promises: {
    taxi: { title: 'A taxi, now or later', body: 'See the fare before you book.' },
    carpool: { title: 'Share the road', body: 'Join a ride, or earn from your spare seats.' },
    verified: { title: 'Verified drivers and hosts', body: 'ID, licence and vehicle, checked.' },
  },
  code: {
    title: 'Enter your code',
    subtitle: 'We sent it by SMS to %{phone}.',
    label: '6-digit code',
    incomplete: 'Enter all 6 digits.',
    submit: 'Verify',
    resendIn: 'Resend code in %{seconds} s',
    resend: 'Resend code',
    resent: 'We sent you a new code.',
    changeNumber: 'Change number',
  },
  name: {
    title: 'What’s your name?',
    subtitle: 'The people you travel with will see it.',
    label: 'Your name',
    otherNumber: 'Use a different number',
  },
};
