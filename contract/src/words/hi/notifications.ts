import type { notifications as english } from '../en/notifications';

const kinds: typeof english.kinds = {
  driver_assigned: {
    title: 'आपके ड्राइवर रास्ते में हैं',
    body: '%{name} ने आपकी यात्रा ली है। गाड़ी: %{plate}।',
  },
  driver_arriving: { title: 'आपकी टैक्सी पिकअप पर है', body: '%{plate} देखें और अपना पिन तैयार रखें।' },
  driver_cancelled: {
    title: 'दूसरा ड्राइवर खोज रहे हैं',
    body: '%{name} अब नहीं आ रहे। आपको कोई शुल्क नहीं लगेगा।',
  },
  rider_cancelled: { title: 'सवारी ने यात्रा रद्द की', body: '%{name} को अब यह टैक्सी नहीं चाहिए।' },
  rider_no_show: { title: 'ड्राइवर को आप नहीं मिले', body: 'यात्रा रद्द हो गई और %{amount} शुल्क लगा।' },
  no_driver: {
    title: 'ड्राइवर नहीं मिला',
    body: '%{place} की यात्रा किसी ने नहीं ली। फिर कोशिश करें या दूसरी गाड़ी चुनें।',
  },
  pin_locked: {
    title: 'कई बार गलत पिन डाला गया',
    body: 'ड्राइवर को थोड़ा रुकना होगा। बैठने से पहले गाड़ी का नंबर मिला लें।',
  },
  trip_taken_away: {
    title: 'आपकी यात्रा दूसरे ड्राइवरों के पास चली गई',
    body: 'आपकी गाड़ी पिकअप की ओर आती नहीं दिखी, इसलिए हम %{name} के लिए दूसरी ढूँढ रहे हैं।',
  },
  stops_changed: { title: 'सवारी ने रास्ता बदला', body: 'आपका अगला स्टॉप %{place} है।' },
  stops_requested: {
    title: 'सवारी आगे तक जाना चाहती है',
    body: 'यात्रा %{place} पर खत्म होगी, किराया लगभग %{amount}। जवाब देने के लिए यात्रा खोलें।',
  },
  stops_agreed: {
    title: 'ड्राइवर नए रास्ते के लिए तैयार हैं',
    body: '%{place} तक का किराया लगभग %{amount} होगा।',
  },
  stops_declined: {
    title: 'ड्राइवर नए रास्ते पर नहीं जा सकते',
    body: '%{place} की आपकी यात्रा पहले जैसी रहेगी।',
  },
  stops_unanswered: {
    title: 'ड्राइवर ने जवाब नहीं दिया',
    body: '%{place} की आपकी यात्रा पहले जैसी रहेगी। आप फिर पूछ सकते हैं।',
  },
  meter_stopped: {
    title: 'क्या यात्रा पूरी हो गई?',
    body: 'गाड़ी %{place} पहुँच गई थी, इसलिए मीटर रुक गया है। जवाब देने के लिए यात्रा खोलें।',
  },
  trip_completed: { title: 'यात्रा पूरी हुई', body: '%{place} तक के कुल %{amount} हुए।' },
  trip_cancelled_by_staff: {
    title: 'यात्रा रद्द हुई',
    body: 'हमराह ने %{place} की यात्रा रद्द कर दी। कोई शुल्क नहीं लगा।',
  },

  seat_requested: { title: 'सीट का नया अनुरोध', body: '%{name} को %{place} तक %{seats} चाहिए।' },
  seat_booked: { title: 'नया यात्री', body: '%{name} की बुकिंग: %{place} तक %{seats}।' },
  booking_confirmed: { title: 'आपकी सीट पक्की है', body: '%{name} के साथ %{place} तक। %{when}।' },
  booking_rejected: {
    title: 'अनुरोध मंज़ूर नहीं हुआ',
    body: '%{place} के लिए सीट नहीं मिली। आपसे कोई पैसा नहीं लिया गया।',
  },
  booking_expired: {
    title: 'अनुरोध का समय खत्म',
    body: 'होस्ट ने %{place} के आपके अनुरोध का समय पर जवाब नहीं दिया।',
  },
  request_expired: {
    title: 'एक अनुरोध का समय खत्म',
    body: '%{name} के %{place} के अनुरोध का समय आपके जवाब से पहले निकल गया।',
  },
  booking_payment_failed: {
    title: 'भुगतान नहीं हुआ',
    body: '%{place} की सीट बुक नहीं हुई। किसी और तरीके से भुगतान करें।',
  },
  passenger_payment_failed: {
    title: 'यात्री के कार्ड से भुगतान नहीं हुआ',
    body: '%{place} के लिए %{name} की बुकिंग नहीं हुई। सीटें फिर से खाली हैं।',
  },
  passenger_cancelled: {
    title: 'एक बुकिंग रद्द हुई',
    body: '%{name} को अब %{place} नहीं जाना है।',
  },
  not_picked_up: {
    title: 'आपका पिकअप नहीं हुआ',
    body: '%{place} की राइड आपके बिना निकल गई। चुकाए हुए पैसे वापस मिलेंगे।',
  },
  ride_cancelled: {
    title: 'होस्ट ने आपकी राइड रद्द की',
    body: '%{name} ने %{place} की राइड रद्द कर दी। चुकाए हुए पैसे वापस मिलेंगे।',
  },
  ride_not_started: {
    title: 'राइड रद्द हुई',
    body: '%{place} की राइड शुरू ही नहीं हुई। सीटों के पैसे वापस होंगे।',
  },
  series_ending: {
    title: 'आपकी दोहराई जाने वाली राइड खत्म होने वाली हैं',
    body: '%{place} की राइड आगे बढ़ाएँ, ताकि यात्री बुक करते रहें। आखिरी राइड: %{when}।',
  },
  seat_for_taxi: {
    title: 'कारपूल सीट लेकर %{amount} बचाएँ',
    body: '%{place} की एक राइड आपकी टैक्सी बुकिंग से मेल खाती है। %{when}। एक टैप में बदलें।',
  },
  taxi_kept: {
    title: 'आपकी यात्रा टैक्सी से होगी',
    body: '%{place} की सीट पक्की नहीं हुई, इसलिए हमने अनुरोध वापस ले लिया। आपकी टैक्सी बुक है।',
  },
  ride_vehicle_changed: {
    title: 'आपकी कारपूल की गाड़ी बदल गई है',
    body: '%{name} ने %{place} की राइड की गाड़ी बदल दी है। बैठने से पहले नंबर प्लेट देख लें।',
  },
  ride_started: {
    title: 'आपकी कारपूल राइड निकल चुकी है',
    body: '%{name} ने %{place} की राइड शुरू कर दी है। आपका पिकअप: %{when}।',
  },
  ride_completed: { title: 'राइड पूरी हुई', body: '%{place} की राइड पूरी हुई। सफ़र कैसा रहा?' },
  seat_unconfirmed: {
    title: 'क्या आपने %{name} के साथ सफ़र किया?',
    body: '%{place} तक आपके सफ़र की पुष्टि नहीं हो पाई। सफ़र नहीं किया, तो हमें अभी बताएँ।',
  },
  host_never_came: {
    title: 'आपका कारपूल नहीं आया',
    body: 'GPS में %{name} की गाड़ी आपको %{place} ले जाने के लिए आती नहीं दिखी। आपका दिया पैसा वापस मिलेगा।',
  },
  passenger_did_not_ride: {
    title: '%{name} ने बताया कि सफ़र नहीं किया',
    body: 'GPS में आपकी गाड़ी उन्हें %{place} ले जाती नहीं दिखी, इसलिए उनकी बुकिंग रद्द हो गई है।',
  },
  ride_alert: { title: 'आपके अलर्ट की राइड मिली', body: '%{place} के लिए एक राइड है। %{when}।' },

  commute_booked: {
    title: 'आपका रोज़ का सफ़र बुक है',
    body: 'पहला पिकअप: %{when}। दिन का खर्च %{amount} है।',
  },
  commute_unfilled: {
    title: 'रोज़ के सफ़र की सीट अभी नहीं मिली',
    body: '%{place} तक। %{when}। हम ढूँढ रहे हैं, नहीं तो टैक्सी है।',
  },
  commute_wallet_short: {
    title: 'रोज़ के सफ़र के लिए वॉलेट में पैसे कम हैं',
    body: 'सीट या टैक्सी के लिए %{amount} डालें। पहली यात्रा: %{when}।',
  },
  commute_seat: { title: 'आपके लिए सीट मिल गई', body: '%{name} के साथ %{place} तक। %{when}।' },
  commute_no_seat: {
    title: 'सीट नहीं मिली। टैक्सी लेंगे?',
    body: '%{place} तक मिनी लगभग %{amount} की है। %{when}।',
  },
  commute_host_late: {
    title: 'होस्ट को देर हो गई है। टैक्सी लेंगे?',
    body: '%{place} तक मिनी लगभग %{amount} की है। सीट के पैसे वापस मिलेंगे।',
  },
  commute_taxi: {
    title: 'सीट नहीं मिली, इसलिए टैक्सी बुक की है',
    body: '%{place} तक मिनी, लगभग %{amount} में। %{when}।',
  },
  commute_paused: {
    title: 'आपका रोज़ का सफ़र रुका है',
    body: 'पिछली यात्राएँ छूट गईं, इसलिए हमने बुकिंग रोक दी। लौटने पर फिर चालू करें।',
  },

  payment_received: { title: 'भुगतान मिला', body: '%{name} ने आपको %{amount} दिए।' },
  payment_due: { title: 'भुगतान बाकी है', body: 'आपको %{amount} चुकाने हैं।' },
  refund_issued: { title: 'रिफ़ंड हो गया', body: '%{amount} आपको लौटा दिए गए हैं।' },
  repayment_owed: {
    title: 'पैसे लौटाने हैं',
    body: '%{name} ने रद्द हुई सीट के पैसे दे दिए थे। कृपया %{amount} लौटाएँ।',
  },
  due_said_paid: {
    title: '%{name} के मुताबिक आपको %{amount} दे दिए गए हैं',
    body: 'बताएँ कि पैसे मिले या नहीं। जवाब न देने पर इसे चुकता माना जाएगा। आखिरी समय: %{when}।',
  },
  due_not_received: {
    title: 'आपके %{amount} नहीं पहुँचे',
    body: 'यह अब भी बकाया है। आपके बैंक से पैसे कट गए हों, तो मदद में जाकर हमसे संपर्क करें।',
  },
  payment_claimed: {
    title: '%{name} ने %{amount} माँगे हैं',
    body: 'इसे मानें या आपत्ति करें। जवाब न देने पर यह बकाया बन जाएगा: %{when}।',
  },
  claim_objected: {
    title: '%{name} को %{amount} देने पर आपत्ति है',
    body: 'हमारा स्टाफ़ यात्रा देखकर फ़ैसला करेगा।',
  },
  claim_upheld: {
    title: '%{amount} चुकाए जाने हैं',
    body: 'हमारे स्टाफ़ ने यात्रा देखी और पाया कि यह रकम बनती है। %{reason}',
  },
  payment_refunded: {
    title: '%{name} को %{amount} लौटाए गए',
    body: 'हमारे स्टाफ़ ने यात्रा देखकर यह रकम लौटाई है, इसलिए आपका हिस्सा वापस लिया जा रहा है। %{reason}',
  },
  payment_waived: {
    title: '%{amount} माफ़ किए गए',
    body: 'हमारे स्टाफ़ ने यात्रा देखी, और अब यह रकम नहीं चुकानी है। %{reason}',
  },
  fare_corrected: {
    title: 'किराया अब %{amount} है',
    body: 'हमारे स्टाफ़ ने यात्रा देखकर इसे सुधारा है। %{reason}',
  },
  topup_succeeded: { title: 'पैसे जुड़ गए', body: 'आपके वॉलेट में %{amount} जोड़े गए।' },
  topup_failed: { title: 'पैसे नहीं जुड़े', body: '%{amount} नहीं जुड़ सके। आपके कार्ड से कुछ नहीं कटा।' },
  topup_rejected: { title: 'आपके %{amount} वॉलेट में नहीं जुड़े', body: '%{reason}' },
  returned_to_card: {
    title: 'आपका वॉलेट भर गया है',
    body: 'ऊपर के %{amount} आपके कार्ड में लौटाए जा रहे हैं। कार्ड में न जा सके, तो जगह होने पर वॉलेट में आ जाएँगे।',
  },
  card_refused_return: {
    title: '%{amount} आपके वॉलेट में लौट आए हैं',
    body: 'रिफ़ंड आपके कार्ड में नहीं जा सका।',
  },
  payout_created: {
    title: 'आपका वॉलेट भर गया है',
    body: 'ऊपर के %{amount} आपकी UPI आईडी पर भेजे जाएँगे।',
  },
  payout_sent: { title: 'पैसे भेज दिए गए', body: '%{amount} आपकी UPI आईडी पर भेजे गए।' },
  payer_left: {
    title: '%{amount} नहीं चुकाए गए',
    body: 'जिन पर यह बकाया था, उन्होंने खाता हटा दिया है। वे लौटकर चुकाएँगे, तो रकम आपके वॉलेट में आएगी।',
  },
  debt_returned: {
    title: 'इस नंबर पर %{amount} बकाया है',
    body: 'यह पिछले खाते का है। इसे वॉलेट में चुकाएँ। वह खाता आपका नहीं था, तो सहायता टीम से संपर्क करें।',
  },
  debt_repaid: { title: 'पुराना बकाया मिल गया', body: 'आपके बकाया %{amount} वॉलेट में आ गए हैं।' },
  debt_cleared: { title: 'बकाया माफ़ हुआ', body: 'पिछले खाते के %{amount} अब आपको नहीं चुकाने हैं।' },
  payout_taken_over: { title: '%{amount} न भेजें', body: 'यह निकासी अब आपके एक सहकर्मी भेज रहे हैं।' },

  document_approved: { title: 'दस्तावेज़ मंज़ूर', body: '%{document} को मंज़ूरी मिल गई है।' },
  document_rejected: { title: '%{document} फिर से भेजें', body: '%{reason}' },
  document_expiring: {
    title: '%{document} की वैधता %{date} तक है',
    body: 'नया दस्तावेज़ समय पर भेजें, नहीं तो आप ऑफ़लाइन हो जाएँगे और आपकी राइड रद्द हो जाएँगी।',
  },
  document_expired: {
    title: '%{document} की वैधता खत्म हो गई है',
    body: 'इससे आप टैक्सी नहीं चला सकते और राइड नहीं दे सकते। फिर शुरू करने के लिए नया दस्तावेज़ भेजें।',
  },
  vehicle_transferred: {
    title: '%{plate} अब नए मालिक के नाम है',
    body: 'यह आपके खाते से हट गई है और इसकी राइड रद्द हो गई हैं। आपने इसे नहीं बेचा, तो सहायता से संपर्क करें।',
  },
  verification_approved: {
    title: 'आपका सत्यापन हो गया',
    body: 'अब आप टैक्सी चला सकते हैं और राइड ऑफ़र कर सकते हैं।',
  },
  ride_check: {
    title: 'क्या सब ठीक है?',
    body: '%{place} की आपकी यात्रा में हमें कुछ असामान्य दिखा।',
  },
  new_message: { title: '%{name} ने संदेश भेजा', body: '%{text}' },
  report_answered: { title: 'आपकी शिकायत का जवाब आया है', body: '%{reason}' },
  account_suspended: { title: 'आपका खाता निलंबित है', body: '%{reason}' },
  account_restored: { title: 'आपका खाता बहाल हो गया', body: 'अब आप फिर से हमराह इस्तेमाल कर सकते हैं।' },
};

export const notifications: typeof english = {
  stillSearching: {
    title: 'अभी तक ड्राइवर नहीं मिला',
    body: '%{place} की आपकी यात्रा के लिए हम %{time} तक खोजते रहेंगे।',
  },
  someone: 'किसी',
  document: { id: 'आईडी', licence: 'ड्राइविंग लाइसेंस', vehicle_rc: 'गाड़ी की RC' },
  seats: { one: '%{count} सीट', other: '%{count} सीटें' },
  endedBy: {
    driver: 'ड्राइवर ने यात्रा खत्म की',
    rider: 'सवारी ने यात्रा खत्म की',
    staff: 'हमराह की सहायता टीम ने यात्रा खत्म की',
    server: 'यात्रा अपने आप खत्म हुई',
  },
  kinds,
};
