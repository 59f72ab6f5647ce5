import type { VerificationRefusalCode } from '@humraah/contract';
import type { RefusalTexts } from './refusal-text';

export const verificationRefusals: RefusalTexts<VerificationRefusalCode> = {
  document_in_review: {
    status: 409,
    en: 'We already have this document and are reviewing it.',
    hi: 'यह दस्तावेज़ हमें मिल चुका है और इसकी जाँच चल रही है।',
  },
  document_already_approved: {
    status: 409,
    en: 'This document is already approved.',
    hi: 'यह दस्तावेज़ पहले ही मंज़ूर हो चुका है।',
  },
  document_has_expired: {
    status: 422,
    en: 'That date has passed. Check it, or reject the document as expired.',
    hi: 'यह तारीख निकल चुकी है। इसे जाँचें, या वैधता खत्म होने की वजह से दस्तावेज़ नामंज़ूर करें।',
  },
  vehicle_already_added: {
    status: 409,
    en: 'You have already added {plate}.',
    hi: 'आप {plate} पहले ही जोड़ चुके हैं।',
  },
  too_many_vehicles: {
    status: 409,
    en: 'You can have up to {count} vehicles. Remove one first.',
    hi: 'आप {count} गाड़ियाँ तक रख सकते हैं। पहले कोई गाड़ी हटाएँ।',
  },
  vehicle_in_use: {
    status: 409,
    en: 'This vehicle is in use. Go offline, and finish or cancel its trips and rides first.',
    hi: 'यह गाड़ी इस्तेमाल में है। पहले ऑफ़लाइन हों और इसकी यात्राएँ और राइड पूरी या रद्द करें।',
  },
};
