import type { Wording } from './languages';

/** Lists what can be wrong with typed input. A form and the server refuse it in the same words. */
export const inputProblems = {
  required: { en: 'This cannot be left empty.', hi: 'इसे खाली नहीं छोड़ सकते।' },
  text_too_long: { en: 'This text is too long.', hi: 'यह टेक्स्ट बहुत लंबा है।' },
  unreadable_text: {
    en: 'This text has a character that we cannot store.',
    hi: 'इस टेक्स्ट में ऐसा अक्षर है जिसे हम सेव नहीं कर सकते।',
  },
  invalid_phone: {
    en: 'Enter a 10-digit Indian mobile number.',
    hi: '10 अंकों का भारतीय मोबाइल नंबर डालें।',
  },
  invalid_code: { en: 'Enter the 6-digit code.', hi: '6 अंकों का कोड डालें।' },
  invalid_pin: { en: 'Enter the 4-digit PIN.', hi: '4 अंकों का पिन डालें।' },
  invalid_name: { en: 'Enter a name of up to 60 characters.', hi: '60 अक्षरों तक का नाम डालें।' },
  reserved_name: {
    en: 'That name is kept for deleted accounts. Enter a real name.',
    hi: 'यह नाम हटाए गए खातों के लिए है। असली नाम डालें।',
  },
  invalid_upi_id: { en: 'Enter a UPI ID like name@bank.', hi: 'name@bank जैसी UPI आईडी डालें।' },
  invalid_reference: {
    en: 'Enter the UTR from the bank’s receipt. For UPI it has 12 digits.',
    hi: 'बैंक की रसीद पर लिखा UTR डालें। UPI में यह 12 अंकों का होता है।',
  },
  invalid_upi_reference: {
    en: 'Enter the 12-digit reference from your UPI app’s receipt.',
    hi: 'अपने UPI ऐप की रसीद पर लिखा 12 अंकों का रेफ़रेंस डालें।',
  },
  invalid_gstin: {
    en: 'This is not a valid GSTIN. Check each of its 15 characters.',
    hi: 'यह GSTIN सही नहीं है। इसके सभी 15 अक्षर और अंक जाँचें।',
  },
  invalid_date: {
    en: 'Enter the day, month and year, like 31/03/2030.',
    hi: 'दिन, महीना और साल डालें, जैसे 31/03/2030।',
  },
  invalid_time: { en: 'Give the time like 08:30.', hi: 'समय 08:30 की तरह लिखें।' },
  no_weekdays: { en: 'Choose at least one day.', hi: 'कम से कम एक दिन चुनें।' },
  invalid_plate: {
    en: 'Enter the number as it is on the plate, like KA 01 AB 1234.',
    hi: 'नंबर वैसे ही डालें जैसे प्लेट पर है, जैसे KA 01 AB 1234।',
  },
  plate_letter_for_digit: {
    en: 'This has the letter O or I where a digit belongs. Type 0 or 1 there.',
    hi: 'इसमें अंक की जगह अक्षर O या I लिखा है। वहाँ 0 या 1 डालें।',
  },
  plate_unknown_state: {
    en: 'The first two letters are not a state’s code, like KA or DL.',
    hi: 'पहले दो अक्षर किसी राज्य का कोड (जैसे KA या DL) नहीं हैं।',
  },
  invalid_amount: { en: 'Enter an amount in rupees, like 250.', hi: 'रकम रुपयों में डालें, जैसे 250।' },
  invalid_stops: {
    en: 'A trip needs a pickup and a drop-off, with up to 3 stops between.',
    hi: 'यात्रा में पिकअप और ड्रॉप ज़रूरी हैं, बीच में 3 स्टॉप तक हो सकते हैं।',
  },
  invalid_seats: { en: 'Choose 1 to 6 seats.', hi: '1 से 6 सीटें चुनें।' },
  invalid_stars: { en: 'Choose 1 to 5 stars.', hi: '1 से 5 स्टार चुनें।' },
  comment_too_long: {
    en: 'Keep the comment within 300 characters.',
    hi: 'टिप्पणी 300 अक्षरों के भीतर रखें।',
  },
  message_too_long: {
    en: 'Keep the message within 500 characters.',
    hi: 'संदेश 500 अक्षरों के भीतर रखें।',
  },
} satisfies Record<string, Wording>;

export type InputProblem = keyof typeof inputProblems;

/** Schemas give one of these names as their error message. */
export function isInputProblem(message: string): message is InputProblem {
  return Object.keys(inputProblems).includes(message);
}
