import { sharedWords } from '@humraah/contract';

import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'सूचनाएँ',
  markAllRead: 'सबको पढ़ा हुआ मानें',
  unread: 'नई',
  open: 'खोलें',
  empty: 'कुछ नया नहीं',
  emptyBody: 'आपकी यात्राओं, भुगतानों और दस्तावेज़ों की सूचनाएँ यहाँ दिखेंगी।',
  unknown: { title: 'हमराह से नई सूचना', body: 'इसे पढ़ने के लिए ऐप अपडेट करें।' },
  off: {
    title: 'सूचनाएँ बंद हैं',
    body: 'इन्हें चालू करें, ताकि यात्रा से पहले और गाड़ी के आने के समय फ़ोन आपको याद दिलाए।',
    turnOn: 'चालू करें',
  },
  reminder: {
    rider: { title: 'आपकी टैक्सी %{time} पर है', body: '%{from} से पिकअप, %{place} तक।' },
    passenger: {
      title: 'आपकी कारपूल राइड %{time} पर है',
      body: '%{place} की राइड के लिए %{from} पहुँचें।',
    },
    host: {
      title: 'आपकी राइड %{time} पर निकलेगी',
      body: '%{from} से निकलते समय %{place} की राइड शुरू करें।',
    },
  },
  ...sharedWords.hi.notifications,
};
