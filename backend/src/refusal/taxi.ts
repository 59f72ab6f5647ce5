import type { TaxiRefusalCode } from '@humraah/contract';
import type { RefusalTexts } from './refusal-text';

export const taxiRefusals: RefusalTexts<TaxiRefusalCode> = {
  pickup_too_soon: {
    status: 422,
    en: 'Choose a time at least {minutes} minutes ahead, or ride now.',
    hi: 'कम से कम {minutes} मिनट बाद का समय चुनें, या अभी चलें।',
  },
  pickup_too_far: {
    status: 422,
    en: 'You can book up to {days} days ahead.',
    hi: 'आप {days} दिन आगे तक की बुकिंग कर सकते हैं।',
  },
  quote_expired: {
    status: 409,
    en: 'This fare has expired. Get a fresh one and try again.',
    hi: 'इस किराए का समय खत्म हो गया। नया किराया देखकर फिर कोशिश करें।',
  },
  no_tolls_on_trip: {
    status: 422,
    en: 'Tolls can be added only on a route that has them, or on a trip over {km} km.',
    hi: 'टोल सिर्फ़ टोल वाले रास्ते पर, या {km} किमी से लंबी यात्रा में जोड़ा जा सकता है।',
  },
  tolls_too_high: {
    status: 422,
    en: 'Tolls and parking on this trip can be {amount} at most.',
    hi: 'इस यात्रा में टोल और पार्किंग ज़्यादा से ज़्यादा {amount} हो सकते हैं।',
  },
  already_on_trip: {
    status: 409,
    en: 'You already have a taxi trip in progress. Finish or cancel it first.',
    hi: 'आपकी एक टैक्सी यात्रा पहले से चल रही है। पहले उसे पूरा या रद्द करें।',
  },
  trips_overlap: {
    status: 409,
    en: 'You already have a taxi scheduled at that time.',
    hi: 'उस समय के लिए आपकी एक टैक्सी पहले से बुक है।',
  },
  no_stop_left_for_return: {
    status: 422,
    en: 'A trip there and back can have two stops on the way. Remove one.',
    hi: 'आने-जाने की यात्रा में रास्ते में दो ही स्टॉप हो सकते हैं। एक हटाएँ।',
  },
  guest_is_you: {
    status: 422,
    en: 'That is your own number. Enter the number of the person who is travelling.',
    hi: 'यह आपका अपना नंबर है। सफ़र करने वाले व्यक्ति का नंबर डालें।',
  },
  woman_driver_for_guest: {
    status: 422,
    en: 'You can ask for a woman driver only on your own trips.',
    hi: 'महिला ड्राइवर सिर्फ़ अपनी यात्रा के लिए माँगी जा सकती है।',
  },
  too_many_guest_trips: {
    status: 409,
    en: 'You can book {count} trips a day for other people. Try again tomorrow.',
    hi: 'आप दूसरों के लिए एक दिन में {count} यात्राएँ बुक कर सकते हैं। कल फिर कोशिश करें।',
  },
  pickup_cannot_change: {
    status: 422,
    en: 'The pickup can’t be changed once you have a driver.',
    hi: 'ड्राइवर मिलने के बाद पिकअप नहीं बदला जा सकता।',
  },
  stop_already_passed: {
    status: 409,
    en: 'The car has already reached {stop}. You can change only the stops after it.',
    hi: 'गाड़ी {stop} पहुँच चुकी है। आप उसके बाद के स्टॉप ही बदल सकते हैं।',
  },
  stops_have_changed: {
    status: 409,
    en: 'This trip’s stops have just changed. Check them and try again.',
    hi: 'इस यात्रा के स्टॉप अभी बदले हैं। उन्हें देखकर फिर कोशिश करें।',
  },
  stop_request_gone: {
    status: 409,
    en: 'This request has ended, so the route stays as it is.',
    hi: 'यह अनुरोध खत्म हो गया है, इसलिए रास्ता वही रहेगा।',
  },
  offer_gone: {
    status: 409,
    en: 'This request is no longer available.',
    hi: 'यह अनुरोध अब उपलब्ध नहीं है।',
  },
  vehicle_in_service: {
    status: 409,
    en: 'Finish your current request or trip before you change vehicles.',
    hi: 'गाड़ी बदलने से पहले मौजूदा अनुरोध या यात्रा पूरी करें।',
  },
  wrong_pin: {
    status: 422,
    en: 'That PIN is incorrect. Tries left: {triesLeft}.',
    hi: 'यह पिन सही नहीं है। बची हुई कोशिशें: {triesLeft}।',
  },
  pin_locked: {
    status: 429,
    en: 'Too many wrong PINs. Try again in {minutes} min.',
    hi: 'कई बार गलत पिन डाला गया। {minutes} मिनट बाद फिर कोशिश करें।',
  },
  cancel_fee_applies: {
    status: 409,
    en: 'Free cancellation has ended. Cancelling now costs {fee}.',
    hi: 'मुफ़्त रद्द करने का समय निकल गया। अब रद्द करने पर {fee} लगेंगे।',
  },
  no_show_too_early: {
    status: 409,
    en: 'To report a no-show, wait {minutes} minutes at the pickup with your location on, and report it from there.',
    hi: 'सवारी के न आने की सूचना देने के लिए लोकेशन चालू रखकर पिकअप पर {minutes} मिनट रुकें, और वहीं से सूचना दें।',
  },
  driver_only: {
    status: 403,
    en: 'Only the trip’s driver can do this.',
    hi: 'यह सिर्फ़ इस यात्रा के ड्राइवर कर सकते हैं।',
  },
  rider_only: {
    status: 403,
    en: 'Only the trip’s rider can do this.',
    hi: 'यह सिर्फ़ इस यात्रा की सवारी कर सकती है।',
  },

  // A move that the trip's status does not allow is refused by saying what that status is.
  taxi_is_scheduled: {
    status: 409,
    en: 'This trip is scheduled for later.',
    hi: 'यह यात्रा बाद के लिए तय है।',
  },
  taxi_is_requested: {
    status: 409,
    en: 'We are already looking for a driver for this trip.',
    hi: 'इस यात्रा के लिए ड्राइवर की खोज शुरू हो चुकी है।',
  },
  taxi_is_assigned: {
    status: 409,
    en: 'The driver is still on the way to the pickup.',
    hi: 'ड्राइवर अभी पिकअप के रास्ते में हैं।',
  },
  taxi_is_arriving: {
    status: 409,
    en: 'The driver is at the pickup, and the trip has not started yet.',
    hi: 'ड्राइवर पिकअप पर हैं और यात्रा अभी शुरू नहीं हुई है।',
  },
  taxi_is_in_progress: {
    status: 409,
    en: 'This trip has started, so it can only be ended.',
    hi: 'यह यात्रा शुरू हो चुकी है, अब इसे सिर्फ़ खत्म किया जा सकता है।',
  },
  taxi_is_completed: {
    status: 409,
    en: 'This trip has already ended.',
    hi: 'यह यात्रा पूरी हो चुकी है।',
  },
  taxi_is_cancelled: {
    status: 409,
    en: 'This trip was cancelled.',
    hi: 'यह यात्रा रद्द हो चुकी है।',
  },
  taxi_is_no_driver: {
    status: 409,
    en: 'No driver was found for this trip.',
    hi: 'इस यात्रा के लिए कोई ड्राइवर नहीं मिला।',
  },
};
