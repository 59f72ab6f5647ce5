import type { earnings as english } from '../en/earnings';

export const earnings: typeof english = {
  title: 'कमाई',
  open: 'हर दिन की कमाई',
  previousWeek: 'पिछला हफ़्ता',
  nextWeek: 'अगला हफ़्ता',
  chooseWeek: 'हफ़्ते का कोई भी दिन चुनें',
  earned: 'आपकी कमाई',
  wholeWeek: 'पूरा हफ़्ता',
  showWeek: 'पूरा हफ़्ता देखें',
  online: 'ऑनलाइन समय',
  withRider: 'सवारी के साथ दूरी',
  cashInHand: 'हाथ में नकद',
  toCollect: 'लेना बाकी',
  plusTolls: 'साथ में %{amount} टोल',
  owed: '%{amount} लेना बाकी',
  emptyDay: 'इस दिन कोई यात्रा नहीं हुई। दूसरे दिन की यात्राएँ देखने के लिए उसे दबाएँ।',
  emptyWeek: 'इस हफ़्ते कोई यात्रा नहीं हुई। दूसरा हफ़्ता देखने के लिए तीर दबाएँ।',
};
