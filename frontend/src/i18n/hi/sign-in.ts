import type { signIn as english } from '../en/sign-in';

export const signIn: typeof english = {
  otherLanguage: 'English',
  phone: {
    title: 'हमराह में आपका स्वागत है',
    subtitle: 'टैक्सी और कारपूल, शहर में या पूरे भारत में।',
    label: 'मोबाइल नंबर',
    hint: 'हम SMS से 6 अंकों का कोड (OTP) भेजेंगे।',
    submit: 'कोड भेजें',
    agreement: 'साइन इन करके आप इन्हें मानते हैं:',
  },
  promises: {
    taxi: { title: 'टैक्सी, अभी या बाद में', body: 'बुक करने से पहले किराया देखें।' },
    carpool: { title: 'सफ़र साथ करें', body: 'किसी राइड से जुड़ें या खाली सीटों से कमाएँ।' },
    verified: { title: 'सत्यापित ड्राइवर और होस्ट', body: 'आईडी, लाइसेंस और गाड़ी जाँचे हुए।' },
  },
  code: {
    title: 'अपना कोड डालें',
    subtitle: 'हमने इसे %{phone} पर SMS से भेजा है।',
    label: '6 अंकों का कोड',
    incomplete: 'सभी 6 अंक डालें।',
    submit: 'पुष्टि करें',
    resendIn: '%{seconds} सेकंड में दोबारा भेजें',
    resend: 'कोड दोबारा भेजें',
    resent: 'हमने आपको नया कोड भेज दिया है।',
    changeNumber: 'नंबर बदलें',
  },
  name: {
    title: 'आपका नाम क्या है?',
    subtitle: 'यह आपके साथ सफ़र करने वालों को दिखेगा।',
    label: 'आपका नाम',
    otherNumber: 'दूसरा नंबर इस्तेमाल करें',
  },
};
