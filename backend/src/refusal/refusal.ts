import {
  inputProblems,
  isInputProblem,
  type InputProblem,
  type Language,
  type RefusalReply,
} from '@humraah/contract';
import { accountRefusals } from './account';
import { carpoolRefusals } from './carpool';
import { generalRefusals } from './general';
import { moneyRefusals } from './money';
import { profileRefusals } from './profile';
import type { RefusalTexts } from './refusal-text';
import { staffRefusals } from './staff';
import { taxiRefusals } from './taxi';
import { tripRefusals } from './trips';
import { trackingRefusals } from './tracking';
import { verificationRefusals } from './verification';

const refusals = {
  ...generalRefusals,
  ...accountRefusals,
  ...carpoolRefusals,
  ...moneyRefusals,
  ...profileRefusals,
  ...verificationRefusals,
  ...staffRefusals,
  ...taxiRefusals,
  ...tripRefusals,
  ...trackingRefusals,
};

export type RefusalCode = keyof typeof refusals | InputProblem;

/** A "no" that the user is meant to read. Any other error is our own fault. */
export class Refusal extends Error {
  private readonly text: RefusalTexts[string];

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
      wordValue(this.values[name], language),
    );
    return { code: this.code, message };
  }
}

function wordValue(value: unknown, language: Language): string {
  if (!(value instanceof Date)) return String(value);
  return value.toLocaleDateString(`${language}-IN`, {
    timeZone: 'Asia/Kolkata',
    day: 'numeric',
    month: 'long',
  });
}
