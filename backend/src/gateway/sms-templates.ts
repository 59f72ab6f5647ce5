import type { Language } from '@humraah/contract';

const MINUTE_S = 60;
const HOUR_S = 3600;

interface SmsTemplate {
  /**
   * Carriers drop a text that differs from what the operator registered, so a change to these words
   * needs an upgrade step in the changelog. English avoids ’ and ₹, which would halve what fits.
   */
  words: Record<Language, string>;
  /** A text that could not be delivered in this time would only mislead, so it is dropped. */
  validityS: number;
  /** An emergency goes ahead of every other text that is waiting. */
  isEmergency?: boolean;
}

const templates = {
  taxi_arrived: {
    words: {
      en: 'Humraah: Your taxi {plate} has arrived at the pickup. Your start PIN is in the app.',
      hi: 'Humraah: आपकी टैक्सी {plate} पिकअप पर आ गई है। PIN ऐप में है।',
    },
    validityS: 30 * MINUTE_S,
  },
  driver_found: {
    words: {
      en: 'Humraah: A driver is on the way in {plate} for your taxi of {at}.',
      hi: 'Humraah: आपकी {at} की टैक्सी के लिए ड्राइवर {plate} में आ रहे हैं।',
    },
    validityS: HOUR_S,
  },
  no_driver: {
    words: {
      en: 'Humraah: We found no driver for your taxi of {at}. Open the app to try again.',
      hi: 'Humraah: आपकी {at} की टैक्सी के लिए ड्राइवर नहीं मिला। ऐप खोलकर फिर कोशिश करें।',
    },
    validityS: 2 * HOUR_S,
  },
  still_searching: {
    words: {
      en: 'Humraah: We have no driver yet for your taxi of {at}. We are still searching.',
      hi: 'Humraah: आपकी {at} की टैक्सी के लिए अभी ड्राइवर नहीं मिला। खोज जारी है।',
    },
    validityS: 20 * MINUTE_S,
  },
  guest_taxi: {
    words: {
      en: 'Humraah: A taxi is booked for you. {name} is coming in {plate}. Your start PIN is {pin}. Follow it: {url}',
      hi: 'Humraah: आपके लिए टैक्सी बुक हुई है। {name} {plate} में आ रहे हैं। आपका PIN {pin} है। लाइव देखें: {url}',
    },
    validityS: HOUR_S,
  },
  guest_taxi_arrived: {
    words: {
      en: 'Humraah: {name} is at your pickup in the taxi {plate}. Your start PIN is {pin}. See where: {url}',
      hi: 'Humraah: {name} टैक्सी {plate} लेकर पिकअप पर आ गए हैं। आपका PIN {pin} है। जगह देखें: {url}',
    },
    validityS: 30 * MINUTE_S,
  },
  guest_taxi_not_coming: {
    words: {
      en: 'Humraah: The taxi {plate} is no longer coming for you. Please ask {name}, who booked it.',
      hi: 'Humraah: टैक्सी {plate} अब आपको लेने नहीं आएगी। इसे बुक करने वाले {name} से पूछें।',
    },
    validityS: HOUR_S,
  },
  ride_cancelled: {
    words: {
      en: 'Humraah: Your carpool of {at} is cancelled. Open the app to find another ride.',
      hi: 'Humraah: आपकी {at} की कारपूल रद्द हो गई है। ऐप खोलकर दूसरी राइड खोजें।',
    },
    validityS: 12 * HOUR_S,
  },
  ride_check: {
    words: {
      en: 'Humraah: Is everything OK on your trip? Open the app to answer. In danger, call 112.',
      hi: 'Humraah: क्या सब ठीक है? ऐप में जवाब दें। खतरे में 112 पर कॉल करें।',
    },
    validityS: HOUR_S,
  },
  sos: {
    words: {
      en: 'Humraah SOS: {name} needs help in the car {plate}. Call them or 112. Live location: {url}',
      hi: 'Humraah SOS: {name} को गाड़ी {plate} में मदद चाहिए। उन्हें या 112 पर कॉल करें। लाइव लोकेशन: {url}',
    },
    validityS: 2 * HOUR_S,
    isEmergency: true,
  },
  staff_alert: {
    words: {
      en: 'Humraah: A safety alert is open for the car {plate}. Open the staff desk now.',
      hi: 'Humraah: गाड़ी {plate} के लिए सुरक्षा अलर्ट आया है। अभी स्टाफ़ डेस्क खोलें।',
    },
    validityS: 2 * HOUR_S,
    isEmergency: true,
  },
  trip_link: {
    words: {
      en: 'Humraah: {name} is on a trip in the car {plate}. Follow it live: {url}',
      hi: 'Humraah: {name} गाड़ी {plate} में सफ़र पर हैं। लाइव देखें: {url}',
    },
    validityS: HOUR_S,
  },
} satisfies Record<string, SmsTemplate>;

export type SmsKind = keyof typeof templates;

/** These are all the texts that the server sends, apart from sign-in codes. */
export const SMS_TEMPLATES: Record<SmsKind, SmsTemplate> = templates;

export const SMS_KINDS = Object.keys(templates) as SmsKind[];
