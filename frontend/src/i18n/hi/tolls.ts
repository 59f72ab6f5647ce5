import type { tolls as english } from '../en/tolls';

export const tolls: typeof english = {
  label: 'आपका चुकाया टोल और पार्किंग',
  hint: '%{amount} तक। कुछ न लगा हो तो खाली छोड़ दें।',
  tooHigh: 'इस यात्रा में %{amount} तक ही जोड़ सकते हैं।',
  add: 'टोल और पार्किंग जोड़ें',
  addToBill: 'बिल में जोड़ें',
  tooLate: 'इस यात्रा में टोल जोड़ने का समय निकल गया है।',
  included: 'इसमें टोल और पार्किंग के %{amount} शामिल हैं',
  payBy: {
    wallet: 'वॉलेट से %{amount} चुकाएँ',
    card: 'कार्ड से %{amount} चुकाएँ',
  },
};
