import {
  inputProblems,
  isInputProblem,
  type InputProblem,
  type Language,
  type RefusalCode,
  type RefusalReply,
} from '@humraah/contract';
import { accountRefusals } from './account';
import { carpoolRefusals } from './carpool';
import { commuteRefusals } from './commutes';
import { companionRefusals } from './companions';
import { generalRefusals } from './general';
import { moneyRefusals } from './money';
import { profileRefusals } from './profile';
import type { RefusalText, RefusalTexts } from './refusal-text';
import { staffRefusals } from './staff';
import { taxiRefusals } from './taxi';
import { trackingRefusals } from './tracking';
import { tripRefusals } from './trips';
import { verificationRefusals } from './verification';

const refusals: RefusalTexts<Exclude<RefusalCode, InputProblem>> = {
  ...generalRefusals,
  ...accountRefusals,
  ...carpoolRefusals,
  ...companionRefusals,
  ...commuteRefusals,
  ...moneyRefusals,
  ...profileRefusals,
  ...verificationRefusals,
  ...staffRefusals,
  ...taxiRefusals,
  ...tripRefusals,
  ...trackingRefusals,
};

/** Throw this to refuse a request with a message for the user. Any other error answers 500. */
export class Refusal extends Error {
  private readonly text: RefusalText;

  constructor(
    readonly code: RefusalCode,
    readonly values: Record<string, string | number | Date> = {},
  ) {
    super(code);
    this.text = isInputProblem(code) ? { status: 400, ...inputProblems[code] } : refusals[code];
  }

  get status(): number {
    return this.text.status;
  }

  toReply(language: Language): RefusalReply {
    const message = this.text[language].replace(/\{(\w+)\}/g, (_, name: string) =>
      formatValue(this.values[name], language),
    );
    return { code: this.code, message };
  }
}

function formatValue(value: unknown, language: Language): string {
  if (!(value instanceof Date)) return String(value);
  return value.toLocaleDateString(`${language}-IN`, {
    timeZone: 'Asia/Kolkata',
    day: 'numeric',
    month: 'long',
  });
}
