/** The reasons that iOS shows when it asks for a permission. Android words its own questions. */
export const englishPrompts = {
  NSLocationWhenInUseUsageDescription:
    'Humraah uses your location to set your pickup point and show you on the map. When you drive, it is shared with your passengers and measures the fare. During an SOS, it is shared with our staff and your emergency contacts.',
  NSLocationAlwaysAndWhenInUseUsageDescription:
    'While you are online as a driver or running a carpool, Humraah uses your location even with the screen locked, to send you nearby requests, show passengers your car and measure the fare.',
  NSCameraUsageDescription:
    'Humraah uses the camera to take your profile photo and to photograph your ID, licence and vehicle papers for verification.',
  NSPhotoLibraryUsageDescription:
    'Humraah uses only the photos that you choose, as your profile photo or for verification.',
  // These are never shown. Libraries link both APIs, so the App Store refuses a build without them.
  NSMicrophoneUsageDescription: 'Humraah does not record sound.',
  NSMotionUsageDescription: 'Humraah does not read your motion or fitness activity.',
};

export const hindiPrompts: typeof englishPrompts = {
  NSLocationWhenInUseUsageDescription:
    'हमराह आपकी लोकेशन से पिकअप की जगह तय करता है और आपको नक्शे पर दिखाता है। जब आप गाड़ी चलाते हैं, तो यह आपकी सवारियों को दिखती है और इसी से किराया तय होता है। SOS के दौरान यह हमारे स्टाफ़ और आपके आपातकालीन संपर्कों को दिखती है।',
  NSLocationAlwaysAndWhenInUseUsageDescription:
    'जब आप ड्राइवर के तौर पर ऑनलाइन हों या कारपूल चला रहे हों, तब हमराह स्क्रीन लॉक होने पर भी आपकी लोकेशन लेता है, ताकि आपको पास की राइड मिलें, सवारियों को आपकी गाड़ी दिखे और किराया सही बने।',
  NSCameraUsageDescription:
    'हमराह कैमरे से आपकी प्रोफ़ाइल फ़ोटो और वेरिफ़िकेशन के लिए आईडी, लाइसेंस और गाड़ी के काग़ज़ों की फ़ोटो लेता है।',
  NSPhotoLibraryUsageDescription:
    'हमराह सिर्फ़ आपकी चुनी हुई फ़ोटो इस्तेमाल करता है, प्रोफ़ाइल फ़ोटो या वेरिफ़िकेशन के लिए।',
  NSMicrophoneUsageDescription: 'हमराह आवाज़ रिकॉर्ड नहीं करता।',
  NSMotionUsageDescription: 'हमराह आपकी मोशन या फ़िटनेस गतिविधि नहीं पढ़ता।',
};
