import type { receipts as english } from '../en/receipts';

export const receipts: typeof english = {
  title: 'रसीदें',
  share: 'रसीद शेयर करें',
  notShared: 'फ़ाइल शेयर नहीं हो सकी। देखें कि फ़ोन में जगह खाली है।',
  business: 'बिज़नेस',
  businessTrip: 'बिज़नेस यात्रा',
  howToTag: 'किसी यात्रा को यहाँ लाने के लिए उसे खोलकर “बिज़नेस यात्रा” चालू करें।',
  month: 'महीना',
  chooseMonth: 'महीना चुनें',
  allMonths: 'सभी महीने',
  noneInMonth: 'इस महीने ऐसी कोई यात्रा नहीं',
  shareMonth: 'महीने की रसीदें शेयर करें',
  businessOnly: 'सिर्फ़ बिज़नेस यात्राएँ',
  countIn: {
    one: '%{month} में %{count} रसीद',
    other: '%{month} में %{count} रसीदें',
  },
  shareAs: {
    pdf: 'PDF भेजें',
    csv: 'CSV भेजें',
  },
  noneYet: 'अभी आपकी कोई रसीद नहीं है। टैक्सी या कारपूल की हर यात्रा के बाद उसकी रसीद यहाँ आएगी।',
  note: {
    title: 'नोट',
    none: 'लिखें कि यात्रा किस काम से थी',
    hint: 'यह इस यात्रा की रसीद पर छपता है। ड्राइवर को यह नहीं दिखता।',
    label: 'यात्रा का उद्देश्य',
    saved: 'नोट सेव हो गया',
  },
  company: {
    title: 'कंपनी की जानकारी',
    none: 'कंपनी का नाम और GSTIN जोड़ें',
    notLoaded: 'लोड नहीं हुई। फिर कोशिश करने के लिए दबाएँ।',
    hint: 'यह आपकी सभी रसीदों पर आपके नाम के नीचे छपती है।',
    name: 'कंपनी का नाम (ज़रूरी नहीं)',
    gstin: 'GSTIN (ज़रूरी नहीं)',
  },
};
