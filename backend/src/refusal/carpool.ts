import type { CarpoolRefusalCode } from '@humraah/contract';
import type { RefusalTexts } from './refusal-text';

export const carpoolRefusals: RefusalTexts<CarpoolRefusalCode> = {
  departure_past: {
    status: 422,
    en: 'Choose a departure time in the future.',
    hi: 'रवाना होने के लिए आगे का कोई समय चुनें।',
  },
  departure_too_far: {
    status: 422,
    en: 'A ride can be offered up to {days} days ahead.',
    hi: 'राइड {days} दिन आगे तक की ही ऑफ़र हो सकती है।',
  },
  price_out_of_range: {
    status: 422,
    en: 'For this route, a seat can cost from {min} to {max}.',
    hi: 'इस रास्ते पर एक सीट की कीमत {min} से {max} तक हो सकती है।',
  },
  return_price_out_of_range: {
    status: 422,
    en: 'The return route has a different length, so a seat on it can cost from {min} to {max}.',
    hi: 'वापसी के रास्ते की लंबाई अलग है, इसलिए उस पर सीट की कीमत {min} से {max} तक हो सकती है।',
  },
  return_too_early: {
    status: 422,
    en: 'The return must leave after you arrive.',
    hi: 'वापसी का समय आपके पहुँचने के बाद का होना चाहिए।',
  },
  too_many_seats: {
    status: 422,
    en: 'This vehicle has room for {seats} besides you.',
    hi: 'इस गाड़ी में आपके अलावा {seats} लोगों की जगह है।',
  },
  ride_overlaps: {
    status: 409,
    en: 'This overlaps another of your rides on {date}, so nothing was saved.',
    hi: '{date} को इसी समय आपकी एक और राइड है, इसलिए कुछ भी सेव नहीं हुआ।',
  },
  return_overlaps: {
    status: 409,
    en: 'The return overlaps another of your rides on {date}, so nothing was saved.',
    hi: '{date} को वापसी के समय आपकी एक और राइड है, इसलिए कुछ भी सेव नहीं हुआ।',
  },
  too_many_rides: {
    status: 409,
    en: 'You can have {count} upcoming rides at a time. Offer fewer, or cancel some first.',
    hi: 'एक समय में आपकी {count} आने वाली राइड हो सकती हैं। कम राइड ऑफ़र करें, या पहले कुछ रद्द करें।',
  },
  series_date_fixed: {
    status: 422,
    en: 'Only one ride at a time can move to another day.',
    hi: 'एक बार में एक ही राइड का दिन बदला जा सकता है।',
  },
  series_cancelled: {
    status: 409,
    en: 'You cancelled the rest of these rides. Offer them again to continue.',
    hi: 'आपने आगे की ये राइड रद्द कर दी थीं। जारी रखने के लिए इन्हें दोबारा ऑफ़र करें।',
  },
  series_changed: {
    status: 409,
    en: 'These rides were just changed. Check them before you add more.',
    hi: 'इन राइड में अभी बदलाव हुआ है। और जोड़ने से पहले इन्हें देख लें।',
  },
  swap_waiting: {
    status: 409,
    en: 'You have already asked for a seat in place of this taxi.',
    hi: 'आप इस टैक्सी की जगह एक सीट का अनुरोध पहले ही कर चुके हैं।',
  },
  swap_gone: {
    status: 409,
    en: 'That seat is no longer available. Your taxi is still booked.',
    hi: 'वह सीट अब उपलब्ध नहीं है। आपकी टैक्सी अब भी बुक है।',
  },
  no_way_back: {
    status: 409,
    en: 'The way back can be offered after a one-way trip of over 30 km.',
    hi: 'वापसी की सीटें 30 किमी से लंबी एकतरफ़ा यात्रा के बाद ही ऑफ़र हो सकती हैं।',
  },
  ride_has_bookings: {
    status: 409,
    en: 'Route, time and price cannot change while someone has a booking.',
    hi: 'किसी की बुकिंग रहते रास्ता, समय और कीमत नहीं बदल सकते।',
  },
  seats_already_taken: {
    status: 409,
    en: 'You cannot offer fewer seats than the {seats} already booked.',
    hi: '{seats} सीटें बुक हो चुकी हैं, उससे कम नहीं कर सकते।',
  },
  too_early_to_start: {
    status: 409,
    en: 'A ride can start from {minutes} minutes before its departure.',
    hi: 'राइड तय समय से {minutes} मिनट पहले ही शुरू हो सकती है।',
  },
  already_driving: {
    status: 409,
    en: 'Finish the trip that you are driving first.',
    hi: 'पहले वह यात्रा पूरी करें जो अभी चल रही है।',
  },
  ride_gone: { status: 404, en: 'This ride is no longer on offer.', hi: 'यह राइड अब उपलब्ध नहीं है।' },
  ride_has_left: { status: 409, en: 'This ride has already left.', hi: 'यह राइड रवाना हो चुकी है।' },
  ride_not_started: {
    status: 409,
    en: 'This ride has not started yet.',
    hi: 'यह राइड अभी शुरू नहीं हुई है।',
  },
  ride_completed: {
    status: 409,
    en: 'This ride is already complete.',
    hi: 'यह राइड पूरी हो चुकी है।',
  },
  ride_cancelled: { status: 409, en: 'This ride was cancelled.', hi: 'यह राइड रद्द हो चुकी है।' },
  host_cancelled: {
    status: 409,
    en: 'The host has cancelled this ride. Anything that you paid is being returned.',
    hi: 'होस्ट ने यह राइड रद्द कर दी है। आपका दिया हुआ पैसा लौटाया जा रहा है।',
  },
  own_ride: {
    status: 422,
    en: 'You cannot book a seat on your own ride.',
    hi: 'आप अपनी ही राइड में सीट बुक नहीं कर सकते।',
  },
  id_needed: {
    status: 403,
    en: 'This host takes only passengers with a verified ID.',
    hi: 'यह होस्ट सिर्फ़ सत्यापित आईडी वाले यात्रियों को लेते हैं।',
  },
  not_on_the_way: {
    status: 422,
    en: 'This ride does not pass close enough to your pickup and drop-off.',
    hi: 'यह राइड आपके पिकअप और ड्रॉप के पास से नहीं जाती।',
  },
  not_enough_seats: {
    status: 409,
    en: 'This ride no longer has enough seats.',
    hi: 'इस राइड में अब इतनी सीटें नहीं बची हैं।',
  },
  already_booked: {
    status: 409,
    en: 'You already have a booking on this ride.',
    hi: 'इस राइड में आपकी बुकिंग पहले से है।',
  },
  already_rejected: {
    status: 409,
    en: 'The host has declined your request for this ride. Choose another ride.',
    hi: 'होस्ट इस राइड के लिए आपका अनुरोध नामंज़ूर कर चुके हैं। कोई दूसरी राइड चुनें।',
  },
  seats_overlap: {
    status: 409,
    en: 'You have already booked or requested a seat to {place} at this time. Cancel that first.',
    hi: 'इसी समय {place} के लिए आपकी बुकिंग या अनुरोध पहले से है। पहले उसे रद्द करें।',
  },
  passenger_was_carried: {
    status: 409,
    en: 'Your car stopped for this passenger and reached their stop, so their seat is complete. If they did not ride, report a problem.',
    hi: 'आपकी गाड़ी इस यात्री के लिए रुकी और उनके स्टॉप तक पहुँची, इसलिए यह सीट पूरी हो गई है। वे नहीं बैठे थे, तो समस्या बताएँ।',
  },
  booking_not_completed: {
    status: 409,
    en: 'You can report this only after the booking is completed.',
    hi: 'यह सिर्फ़ पूरी हो चुकी बुकिंग के लिए बताया जा सकता है।',
  },
  price_changed: {
    status: 409,
    en: 'The host has changed the price. The total is now {amount}.',
    hi: 'होस्ट ने कीमत बदल दी है। अब कुल {amount} है।',
  },
  time_changed: {
    status: 409,
    en: 'The host has changed this ride’s time. Check it, then book again.',
    hi: 'होस्ट ने इस राइड का समय बदल दिया है। उसे देखकर फिर बुक करें।',
  },
  route_changed: {
    status: 409,
    en: 'The host has changed this ride’s route. Check it, then book again.',
    hi: 'होस्ट ने इस राइड का रास्ता बदल दिया है। उसे देखकर फिर बुक करें।',
  },
  seat_payment_failed: {
    status: 402,
    en: 'The payment failed, so no seat was booked. Try another method.',
    hi: 'भुगतान नहीं हो पाया, इसलिए सीट बुक नहीं हुई। कोई और तरीका आज़माएँ।',
  },
  booking_closed: {
    status: 409,
    en: 'This booking has already been answered or closed.',
    hi: 'इस बुकिंग का जवाब दिया जा चुका है या यह बंद हो चुकी है।',
  },
  host_only: {
    status: 403,
    en: 'Only the ride’s host can do this.',
    hi: 'यह सिर्फ़ राइड के होस्ट कर सकते हैं।',
  },
  passenger_only: {
    status: 403,
    en: 'Only the passenger can do this.',
    hi: 'यह सिर्फ़ यात्री कर सकते हैं।',
  },
  alert_date_past: {
    status: 422,
    en: 'Choose today or a later day.',
    hi: 'आज या आगे का कोई दिन चुनें।',
  },
  too_many_alerts: {
    status: 409,
    en: 'You can keep {count} alerts. Remove one first.',
    hi: 'आप {count} अलर्ट रख सकते हैं। पहले कोई एक हटाएँ।',
  },
};
