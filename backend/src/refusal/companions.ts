import type { CompanionRefusalCode } from '@humraah/contract';
import type { RefusalTexts } from './refusal-text';

export const companionRefusals: RefusalTexts<CompanionRefusalCode> = {
  calls_closed: {
    status: 409,
    en: 'You can call only around the pickup. Send a message instead.',
    hi: 'कॉल सिर्फ़ पिकअप के समय के आसपास हो सकती है। अभी संदेश भेजें।',
  },
  calls_not_allowed: {
    status: 403,
    en: 'They have not agreed to share their number. You can still send a message.',
    hi: 'उन्होंने अपना नंबर देने की सहमति नहीं दी है। आप संदेश भेज सकते हैं।',
  },
  women_only: {
    status: 404,
    en: 'This ride is for women only. A woman can unlock such rides in Profile.',
    hi: 'यह राइड सिर्फ़ महिलाओं के लिए है। महिलाएँ प्रोफ़ाइल में ऐसी राइड चालू कर सकती हैं।',
  },
  women_only_fixed: {
    status: 409,
    en: 'Someone has asked for a seat, so you can no longer change whether this ride is for women only.',
    hi: 'किसी ने सीट माँग ली है, इसलिए अब यह नहीं बदल सकता कि राइड सिर्फ़ महिलाओं के लिए है या नहीं।',
  },
  woman_record_needed: {
    status: 403,
    en: 'This is for women whose ID we have checked. See “Travel with women” in Profile.',
    hi: 'यह उन महिलाओं के लिए है जिनकी आईडी हमने जाँची है। प्रोफ़ाइल में “महिलाओं के साथ सफ़र” देखें।',
  },
  woman_record_in_use: {
    status: 409,
    en: 'You have a trip or a commute that is for women only. Finish or cancel it first.',
    hi: 'आपकी कोई यात्रा या रोज़ का सफ़र सिर्फ़ महिलाओं के लिए है। पहले उसे पूरा या रद्द करें।',
  },
};
