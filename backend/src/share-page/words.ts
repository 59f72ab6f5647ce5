import type { Language } from '@humraah/contract';

const en = {
  brand: 'Humraah',
  title: 'A trip on Humraah',
  live: 'Live',
  notLive: 'Not updating',
  reconnecting: 'No connection. This page will update by itself.',
  map: 'Map of the route',
  openInMaps: 'Open the car’s location in Maps',
  credit: '© OpenStreetMap contributors',
  emergency: 'In an emergency, call 112',
  stage: {
    planned: 'This trip has not started',
    searching: 'Finding a driver',
    coming: 'The driver is on the way',
    carpool_coming: 'The car is coming',
    at_pickup: 'The car is at the pickup',
    under_way: 'On the way',
  },
  eta: {
    pickup: (wait: string) => `Pickup in ${wait}`,
    dropOff: (wait: string) => `Arriving in ${wait}`,
  },
  near: (place: string) => `Near ${place}`,
  startsAt: (time: string) => `Starts: ${time}`,
  expectedAt: (time: string) => `Expected at ${time}`,
  lastSeen: (wait: string) => `Last seen ${wait} ago`,
  lastUpdate: (time: string) => `Last updated at ${time}`,
  sos: {
    headline: (name: string) => `${name} needs help`,
    sentAt: (time: string) =>
      `They sent an SOS at ${time}. Call them now. If they do not answer, call 112 and give the details below.`,
    call: 'Call 112',
    phoneAt: (place: string) => `Their phone: ${place}`,
    carAt: (place: string) => `Their phone has sent no position. The car: ${place}`,
    noPosition: 'Their phone has sent no position.',
    openInMaps: 'Open this location in Maps',
  },
  safe: 'They have said that they are safe. Call them to be sure.',
  expired: 'This SOS link has expired. If you have not heard from them, call 112.',
  ended: 'This trip has ended',
  unknown: 'This link does not lead to a trip',
  busy: 'Too many visits from this network. Try later, or on another one.',
};

export type Words = typeof en;

const hi: Words = {
  brand: 'हमराह',
  title: 'हमराह पर एक यात्रा',
  live: 'लाइव',
  notLive: 'अपडेट रुका है',
  reconnecting: 'इंटरनेट नहीं है। यह पेज अपने-आप अपडेट हो जाएगा।',
  map: 'रास्ते का नक्शा',
  openInMaps: 'गाड़ी की लोकेशन मैप में खोलें',
  credit: '© OpenStreetMap योगदानकर्ता',
  emergency: 'आपात स्थिति में 112 पर कॉल करें',
  stage: {
    planned: 'यह यात्रा अभी शुरू नहीं हुई',
    searching: 'ड्राइवर की तलाश जारी है',
    coming: 'ड्राइवर रास्ते में हैं',
    carpool_coming: 'गाड़ी लेने आ रही है',
    at_pickup: 'गाड़ी पिकअप पर है',
    under_way: 'सफ़र जारी है',
  },
  eta: {
    pickup: (wait) => `पिकअप ${wait} में`,
    dropOff: (wait) => `मंज़िल ${wait} दूर`,
  },
  near: (place) => `${place} के पास`,
  startsAt: (time) => `शुरुआत: ${time}`,
  expectedAt: (time) => `अनुमानित समय ${time}`,
  lastSeen: (wait) => `आखिरी लोकेशन ${wait} पहले`,
  lastUpdate: (time) => `आखिरी अपडेट ${time}`,
  sos: {
    headline: (name) => `${name} को मदद चाहिए`,
    sentAt: (time) =>
      `इन्होंने ${time} पर SOS भेजा। इन्हें अभी कॉल करें। जवाब न मिले तो 112 पर कॉल करके नीचे की जानकारी दें।`,
    call: '112 पर कॉल करें',
    phoneAt: (place) => `इनका फ़ोन: ${place}`,
    carAt: (place) => `इनके फ़ोन से लोकेशन नहीं आई है। गाड़ी: ${place}`,
    noPosition: 'इनके फ़ोन से लोकेशन नहीं आई है।',
    openInMaps: 'यह लोकेशन मैप में खोलें',
  },
  safe: 'इन्होंने बताया है कि ये सुरक्षित हैं। कॉल करके पक्का कर लें।',
  expired: 'इस SOS लिंक का समय पूरा हो गया है। इनसे बात न हुई हो तो 112 पर कॉल करें।',
  ended: 'यह यात्रा खत्म हो चुकी है',
  unknown: 'यह लिंक किसी यात्रा का नहीं है',
  busy: 'इस नेटवर्क से यह पेज बहुत बार खोला गया है। बाद में या किसी और नेटवर्क से खोलें।',
};

export const wordsIn: Record<Language, Words> = { en, hi };
