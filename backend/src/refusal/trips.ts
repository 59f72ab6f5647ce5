import type { TripRefusalCode } from '@humraah/contract';
import type { RefusalTexts } from './refusal-text';

export const tripRefusals: RefusalTexts<TripRefusalCode> = {
  trip_not_completed: {
    status: 409,
    en: 'Only a completed trip can be rated.',
    hi: 'रेटिंग सिर्फ़ पूरी हुई यात्रा को दी जा सकती है।',
  },
  rate_each_booking: {
    status: 422,
    en: 'A carpool is rated one passenger at a time.',
    hi: 'कारपूल में हर यात्री को अलग से रेटिंग दी जाती है।',
  },
  rating_closed: {
    status: 409,
    en: 'Rating for this trip closed on {date}.',
    hi: 'इस यात्रा की रेटिंग {date} को बंद हो गई।',
  },
  already_rated: {
    status: 409,
    en: 'You have already rated this trip.',
    hi: 'आप इस यात्रा को रेटिंग दे चुके हैं।',
  },
  chat_not_open: {
    status: 409,
    en: 'There is nobody to chat with on this trip yet.',
    hi: 'इस यात्रा में अभी चैट करने के लिए कोई नहीं है।',
  },
  sos_too_late: {
    status: 409,
    en: 'This trip ended too long ago for an SOS. If you are in danger, call 112.',
    hi: 'यह यात्रा काफ़ी पहले खत्म हो चुकी है, इसलिए SOS नहीं जा सकता। खतरा हो तो 112 पर कॉल करें।',
  },
  chat_closed: { status: 409, en: 'This chat has closed.', hi: 'यह चैट बंद हो चुकी है।' },
};
