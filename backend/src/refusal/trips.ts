import type { TripRefusalCode } from '@humraah/contract';
import type { RefusalTexts } from './refusal-text';

export const tripRefusals: RefusalTexts<TripRefusalCode> = {
  trip_not_completed: {
    status: 409,
    en: 'Only a completed trip can be rated.',
    hi: 'रेटिंग सिर्फ़ पूरी हुई यात्रा को दी जा सकती है।',
  },
  no_receipt: {
    status: 409,
    en: 'This trip has no receipt, because nothing has been billed for it.',
    hi: 'इस यात्रा का कोई बिल नहीं बना, इसलिए इसकी रसीद नहीं है।',
  },
  no_receipts_in_month: {
    status: 409,
    en: 'You have no such receipts in that month.',
    hi: 'उस महीने में आपकी ऐसी कोई रसीद नहीं है।',
  },
  too_many_receipts: {
    status: 422,
    en: 'One PDF holds up to {count} receipts. Share this month as a CSV instead.',
    hi: 'एक PDF में {count} रसीदें तक आती हैं। इस महीने को CSV में शेयर करें।',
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
