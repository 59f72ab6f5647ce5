import type { AccountRefusalCode } from '@humraah/contract';
import type { RefusalTexts } from './refusal-text';

export const accountRefusals: RefusalTexts<AccountRefusalCode> = {
  code_just_sent: {
    status: 429,
    en: 'We have just sent a code. You can ask for another {seconds} seconds after it.',
    hi: 'हमने अभी कोड भेजा है। उसके {seconds} सेकंड बाद नया कोड मँगा सकते हैं।',
  },
  sms_unavailable: {
    status: 503,
    en: 'We could not send the SMS just now. Please try again in a few minutes.',
    hi: 'हम अभी SMS नहीं भेज पाए। कृपया कुछ मिनट बाद फिर कोशिश करें।',
  },
  wrong_code: {
    status: 400,
    en: 'That code is incorrect. Tries left: {triesLeft}.',
    hi: 'यह कोड सही नहीं है। बची हुई कोशिशें: {triesLeft}।',
  },
  code_expired: {
    status: 400,
    en: 'That code has expired. Ask for a new one.',
    hi: 'इस कोड का समय खत्म हो गया। नया कोड मँगाएँ।',
  },
  too_many_attempts: {
    status: 429,
    en: 'Too many wrong codes. Ask for a new one.',
    hi: 'कई बार गलत कोड डाला गया। नया कोड मँगाएँ।',
  },
  account_suspended: {
    status: 403,
    en: 'Your account is suspended: {reason}',
    hi: 'आपका खाता निलंबित है: {reason}',
  },
  not_verified: {
    status: 403,
    en: 'Get your ID, licence and vehicle verified first.',
    hi: 'पहले अपनी आईडी, लाइसेंस और गाड़ी का सत्यापन कराएँ।',
  },
  vehicle_not_approved: {
    status: 403,
    en: 'Choose one of your vehicles whose RC is approved.',
    hi: 'अपनी ऐसी गाड़ी चुनें जिसकी RC मंज़ूर हो चुकी है।',
  },
  photo_missing: { status: 400, en: 'Add a photo.', hi: 'फ़ोटो जोड़ें।' },
  photo_too_large: {
    status: 413,
    en: 'That photo is over {megabytes} MB. Choose a smaller one.',
    hi: 'यह फ़ोटो {megabytes} MB से बड़ी है। छोटी फ़ोटो चुनें।',
  },
};
