import type { ProfileRefusalCode } from '@humraah/contract';
import type { RefusalTexts } from './refusal-text';

export const profileRefusals: RefusalTexts<ProfileRefusalCode> = {
  not_a_photo: {
    status: 415,
    en: 'We could not read that file as a photo. Send a JPEG, PNG or WebP.',
    hi: 'यह फ़ाइल फ़ोटो की तरह पढ़ी नहीं जा सकी। JPEG, PNG या WebP भेजें।',
  },
  too_many_pixels: {
    status: 413,
    en: 'That photo is over {megapixels} megapixels. Take it in the camera’s ordinary mode.',
    hi: 'यह फ़ोटो {megapixels} मेगापिक्सेल से बड़ी है। इसे कैमरे के सामान्य मोड में लें।',
  },
  too_many_saved_places: {
    status: 409,
    en: 'You can save up to {count} places. Remove one first.',
    hi: 'आप {count} जगहें तक सेव कर सकते हैं। पहले कोई जगह हटाएँ।',
  },
  too_many_contacts: {
    status: 409,
    en: 'You can have up to {count} emergency contacts. Remove one first.',
    hi: 'आप {count} आपातकालीन संपर्क तक रख सकते हैं। पहले कोई संपर्क हटाएँ।',
  },
  contact_is_self: {
    status: 422,
    en: 'That is your own number. Add someone who could help you.',
    hi: 'यह आपका अपना नंबर है। किसी ऐसे व्यक्ति को जोड़ें जो आपकी मदद कर सके।',
  },
  contact_exists: {
    status: 409,
    en: 'This number is already saved for {name}.',
    hi: 'यह नंबर पहले से {name} के नाम पर सेव है।',
  },
  place_name_reserved: {
    status: 422,
    en: 'Home and Work have their own rows in your saved places. Choose another name.',
    hi: 'घर और ऑफ़िस के लिए सूची में अलग जगह है। कोई दूसरा नाम चुनें।',
  },
  trip_is_active: {
    status: 409,
    en: 'You are on a trip. You can delete your account once it has ended.',
    hi: 'आपकी यात्रा चल रही है। उसके खत्म होने के बाद खाता हटा सकते हैं।',
  },
};
