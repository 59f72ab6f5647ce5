import type { roadside as english } from '../en/roadside';

export const roadside: typeof english = {
  walk: 'टैक्सी के लिए %{distance} पैदल चलें',
  show: 'देखें',
  title: 'टैक्सी कहाँ मिलेगी',
  why: 'गाड़ी के रुकने की सबसे नज़दीकी जगह %{place} से %{distance} दूर है।',
  map: 'टैक्सी तक पैदल रास्ते का नक्शा',
  directions: 'पैदल रास्ता देखें',
  tolls: 'इस रास्ते पर टोल लगता है। ड्राइवर उसे चुकाकर आपके बिल में जोड़ेंगे।',
  anyTolls: 'ड्राइवर कोई टोल या पार्किंग चुकाएँगे, तो वह आपके बिल में जुड़ेगा।',
  farFromPickup: {
    title: 'आप अभी पिकअप पर नहीं हैं',
    body: 'गाड़ी वहाँ पहुँचने पर ही हम %{name} को बताएँगे और इंतज़ार का समय गिनेंगे।',
    confirm: 'पिन के लिए आगे बढ़ें',
  },
};
