import { sumPaise, type Language, type Payment } from '@humraah/contract';
import { RECEIPT_WORDS } from './words';

/** Says what became of a receipt's total. */
export interface Settlement {
  /** Has one entry for each way of paying that was used, such as "Card 4242". */
  paid: { method: string; amountPaise: number }[];
  unpaidPaise: number;
  waivedPaise: number;
  /** This much of what was paid has been given back. */
  refundedPaise: number;
}

export function toSettlement(language: Language, payments: Payment[]): Settlement {
  // What staff took off a fare is already out of the total.
  const billed = payments.filter(({ remedy }) => remedy !== 'corrected');
  const paid = billed
    .filter(({ status }) => status === 'succeeded' || status === 'refunded')
    .map((payment) => ({
      method: nameMethod(language, payment),
      amountPaise: payment.amountPaise,
    }));
  const methods = new Set(paid.map(({ method }) => method));

  return {
    paid: [...methods].map((method) => ({
      method,
      amountPaise: sumPaise(paid.filter((part) => part.method === method)),
    })),
    unpaidPaise: sumPaise(billed.filter(({ status }) => status === 'pending')),
    waivedPaise: sumPaise(billed.filter(({ status, remedy }) => status === 'failed' && remedy)),
    refundedPaise: sumPaise(billed.filter(({ status }) => status === 'refunded')),
  };
}

function nameMethod(language: Language, { method, cardLast4 }: Payment): string {
  const name = RECEIPT_WORDS[language].method[method];
  return method === 'card' && cardLast4 ? `${name} ${cardLast4}` : name;
}
