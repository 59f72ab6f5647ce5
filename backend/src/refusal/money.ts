import type { MoneyRefusalCode } from '@humraah/contract';
import type { RefusalTexts } from './refusal-text';

export const moneyRefusals: RefusalTexts<MoneyRefusalCode> = {
  wallet_short: {
    status: 402,
    en: 'Your wallet is {short} short. Top up or choose another payment method.',
    hi: 'आपके वॉलेट में {short} कम हैं। पैसे जोड़ें या भुगतान का दूसरा तरीका चुनें।',
  },
  dues_over_limit: {
    status: 402,
    en: 'You owe {dues}. Pay your dues in Wallet to continue.',
    hi: 'आप पर {dues} बकाया है। आगे बढ़ने के लिए वॉलेट में बकाया चुकाएँ।',
  },
  cards_not_accepted: {
    status: 422,
    en: 'Cards are not accepted yet. Choose another payment method.',
    hi: 'कार्ड अभी स्वीकार नहीं किए जाते। भुगतान का दूसरा तरीका चुनें।',
  },
  card_needed: {
    status: 422,
    en: 'Choose one of your saved cards, or add one.',
    hi: 'अपना कोई सेव किया हुआ कार्ड चुनें, या नया जोड़ें।',
  },
  card_not_recognised: {
    status: 422,
    en: 'We could not save that card. Check its details and try again.',
    hi: 'हम यह कार्ड सेव नहीं कर पाए। जानकारी जाँचकर फिर कोशिश करें।',
  },
  too_many_cards: {
    status: 422,
    en: 'You can save {count} cards. Remove one first.',
    hi: 'आप {count} कार्ड सेव कर सकते हैं। पहले कोई एक हटाएँ।',
  },
  top_up_out_of_range: {
    status: 422,
    en: 'Add between {min} and {max} at a time.',
    hi: 'एक बार में {min} से {max} तक जोड़ें।',
  },
  top_up_with_staff: {
    status: 409,
    en: 'Our staff are checking this top-up with the bank. There is nothing more to do.',
    hi: 'हमारी टीम इस टॉप-अप को बैंक से मिला रही है। आपको और कुछ नहीं करना है।',
  },
  too_many_top_ups: {
    status: 422,
    en: 'You have {count} top-ups waiting to be checked. Add more once we have checked them.',
    hi: 'आपके {count} टॉप-अप की जाँच बाकी है। उनकी जाँच के बाद और पैसे जोड़ें।',
  },
  wallet_cap_reached: {
    status: 422,
    en: 'A wallet holds up to {cap}. You can add {room} more.',
    hi: 'वॉलेट में अधिकतम {cap} रह सकते हैं। अभी {room} की जगह बची है।',
  },
  payout_too_small: {
    status: 422,
    en: 'The minimum withdrawal is {min}.',
    hi: 'कम से कम {min} निकाले जा सकते हैं।',
  },
  over_withdrawable: {
    status: 422,
    en: 'You can withdraw up to {max}. Only earnings can be withdrawn, and not while they are on hold.',
    hi: 'आप {max} तक निकाल सकते हैं। सिर्फ़ वही कमाई निकाली जा सकती है जो रुकी हुई नहीं है।',
  },
  upi_id_needed: { status: 422, en: 'Add a UPI ID first.', hi: 'पहले UPI आईडी जोड़ें।' },
  payee_has_no_upi_id: {
    status: 422,
    en: 'They have not added a UPI ID. Choose another payment method.',
    hi: 'उन्होंने UPI आईडी नहीं जोड़ी है। भुगतान का दूसरा तरीका चुनें।',
  },
  cash_not_possible: {
    status: 422,
    en: 'This cannot be paid in cash. Choose another payment method.',
    hi: 'यह भुगतान नकद नहीं हो सकता। दूसरा तरीका चुनें।',
  },
  card_charge_unresolved: {
    status: 409,
    en: 'We are still waiting for the bank to answer about a card payment for this.',
    hi: 'इसके कार्ड भुगतान पर बैंक के जवाब का अभी इंतज़ार है।',
  },
  due_locked: {
    status: 409,
    en: 'This due is being collected with the fare of another taxi trip.',
    hi: 'यह बकाया दूसरी टैक्सी यात्रा के किराए के साथ लिया जा रहा है।',
  },
  only_payee_confirms: {
    status: 403,
    en: 'Only the one who receives this money can confirm it.',
    hi: 'इसकी पुष्टि सिर्फ़ पैसे पाने वाले कर सकते हैं।',
  },
  payment_closed: {
    status: 409,
    en: 'There is nothing left to pay on this.',
    hi: 'इसमें अब कुछ चुकाना बाकी नहीं है।',
  },
  not_refundable: {
    status: 409,
    en: 'Only a fare, fee or seat can be refunded, and only once.',
    hi: 'सिर्फ़ किराया, शुल्क या सीट का रिफ़ंड हो सकता है, वह भी एक बार।',
  },
  not_received_not_possible: {
    status: 409,
    en: 'You can report only a cash or UPI payment that you have not confirmed and that is not already in their dues.',
    hi: 'यह सिर्फ़ उस नकद या UPI के लिए कहा जा सकता है जिसकी आपने पुष्टि नहीं की और जो पहले से बकाया नहीं है।',
  },
  not_received_too_late: {
    status: 409,
    en: 'You had {days} days to mark this as not received. Report a problem on the trip instead.',
    hi: 'पैसे न मिलने की बात बताने के लिए {days} दिन थे। अब यात्रा पर शिकायत दर्ज करें।',
  },
  claim_not_open: {
    status: 409,
    en: 'This payment is not waiting for an answer. If it is wrong, report a problem on the trip.',
    hi: 'इस भुगतान पर किसी जवाब का इंतज़ार नहीं है। यह गलत हो तो यात्रा पर शिकायत दर्ज करें।',
  },
  too_many_objections: {
    status: 402,
    en: 'You have objected to {count} payments. You can book again once we decide one, or you accept one in Wallet.',
    hi: 'आपने {count} भुगतानों पर आपत्ति की है। किसी एक पर हमारा फ़ैसला आने, या वॉलेट में उसे मान लेने के बाद आप फिर बुक कर सकेंगे।',
  },
  no_fare_to_correct: {
    status: 409,
    en: 'Only a completed taxi trip has a fare to correct.',
    hi: 'सिर्फ़ पूरी हो चुकी टैक्सी यात्रा का किराया सुधारा जा सकता है।',
  },
  fare_taken_back: {
    status: 409,
    en: 'This fare has been refunded or waived, so there is nothing to correct.',
    hi: 'यह किराया लौटाया या माफ़ किया जा चुका है, इसलिए सुधारने को कुछ नहीं है।',
  },
  payout_claimed: {
    status: 409,
    en: 'A colleague is already sending this payout.',
    hi: 'यह रकम आपके एक सहकर्मी पहले से भेज रहे हैं।',
  },
  payout_already_sent: {
    status: 409,
    en: 'This payout is already marked as sent.',
    hi: 'यह रकम पहले ही भेजी जा चुकी है।',
  },
};
