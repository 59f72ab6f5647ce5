import type { StaffRefusalCode } from '@humraah/contract';
import type { RefusalTexts } from './refusal-text';

export const staffRefusals: RefusalTexts<StaffRefusalCode> = {
  own_case: {
    status: 403,
    en: 'This is your own case, so a colleague has to handle it.',
    hi: 'यह आपका अपना मामला है, इसलिए इसे कोई सहकर्मी ही देख सकता है।',
  },
  own_companion: {
    status: 403,
    en: 'You have shared a trip with this person, so a colleague has to look them up.',
    hi: 'आप इनके साथ यात्रा कर चुके हैं, इसलिए इनकी जानकारी कोई सहकर्मी ही देख सकता है।',
  },
  alert_taken: {
    status: 409,
    en: 'A colleague has taken this alert.',
    hi: 'यह अलर्ट एक सहकर्मी ने ले लिया है।',
  },
  alert_not_taken: {
    status: 409,
    en: 'Take this alert before you close it.',
    hi: 'यह अलर्ट बंद करने से पहले इसे अपने ज़िम्मे लें।',
  },
  unreadable_search: {
    status: 400,
    en: 'Enter a whole mobile number, number plate or receipt reference.',
    hi: 'पूरा मोबाइल नंबर, नंबर प्लेट या रसीद का रेफ़रेंस लिखें।',
  },
  already_decided: {
    status: 409,
    en: 'This has already been dealt with.',
    hi: 'इस पर पहले ही फ़ैसला हो चुका है।',
  },
  claim_undecided: {
    status: 409,
    en: 'Uphold or waive the disputed payment first.',
    hi: 'पहले विवाद वाले भुगतान को सही ठहराएँ या माफ़ करें।',
  },
  payout_not_claimed: {
    status: 409,
    en: 'Claim this payout before you send and record it.',
    hi: 'यह रकम भेजने और दर्ज करने से पहले इसे अपने ज़िम्मे लें।',
  },
  reference_used: {
    status: 409,
    en: 'This reference is recorded for another transfer. Check the bank’s receipt.',
    hi: 'यह रेफ़रेंस किसी और ट्रांसफ़र के लिए दर्ज है। बैंक की रसीद जाँचें।',
  },
  plate_has_owner: {
    status: 409,
    en: 'This plate is already approved on another account.',
    hi: 'यह नंबर प्लेट पहले से किसी और खाते में मंज़ूर है।',
  },
  plate_on_trip: {
    status: 409,
    en: 'This vehicle is on a trip under the other account. Try again once that has ended.',
    hi: 'यह गाड़ी अभी दूसरे खाते से यात्रा पर है। यात्रा खत्म होने पर फिर कोशिश करें।',
  },
  trip_not_stuck: {
    status: 409,
    en: 'This trip is not in progress, so there is nothing to end.',
    hi: 'यह यात्रा अभी चल नहीं रही, इसलिए इसे खत्म नहीं किया जा सकता।',
  },
};
