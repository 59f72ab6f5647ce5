// Prints the texts that the operator registers on DLT, with its typed variables for their blanks.
import { LANGUAGES } from '@humraah/contract';
import { SMS_KINDS, SMS_TEMPLATES } from '../gateway/sms-templates';
import { fillBlanks } from '../gateway/word-sms';

const DLT_VARIABLES = {
  name: '{#alphanumeric#}',
  plate: '{#alphanumeric#}',
  at: '{#alphanumeric#}',
  pin: '{#numeric#}',
  url: '{#url#}',
};

for (const kind of SMS_KINDS) {
  for (const language of LANGUAGES) {
    const text = fillBlanks(SMS_TEMPLATES[kind].words[language], DLT_VARIABLES);
    console.log(`${kind}\t${language}\t${text}`);
  }
}
