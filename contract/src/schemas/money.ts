import { z } from 'zod';
import { normaliseUpiReference } from '../rules/bank-reference';
import { idSchema, normalised, timestampSchema } from './common';
import { tripLinkSchema } from './trip-link';

export const paymentMethodSchema = z.enum(['cash', 'card', 'upi', 'wallet']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const directMethodSchema = paymentMethodSchema.extract(['cash', 'upi']);
export type DirectMethod = z.infer<typeof directMethodSchema>;

/** Without a `cardId`, "card" means the user's default card. */
export const paymentChoiceSchema = z.object({
  paymentMethod: paymentMethodSchema,
  cardId: idSchema.nullish(),
});
export type PaymentChoice = z.infer<typeof paymentChoiceSchema>;

export const cardSchema = z.object({
  id: idSchema,
  brand: z.string(),
  last4: z.string(),
  isDefault: z.boolean(),
});
export type Card = z.infer<typeof cardSchema>;

/** `paymentStateOf` works out a payment's state from its status and flags. */
export const paymentStateSchema = z.enum([
  'unpaid', // Cash or UPI that nobody has marked yet.
  'charging', // A card charge has no outcome yet.
  'claimed', // It rests on the payee's word, and waits for the payer's answer.
  'disputed', // The payer has objected, and staff will decide.
  'due', // It is owed, and whatever comes first collects it.
  'awaiting_payee', // A due that its payer says they paid. Nothing collects it meanwhile.
  'with_fare', // A due that is on the bill of a later taxi trip.
  'held', // A seat's money is with the operator until the ride is complete.
  'says_paid', // Only the payer has said that UPI was sent.
  'paid',
  'waived',
  'not_charged', // It was declined, cancelled or written off.
  'refunded', // It went back to a wallet or a card.
  'reversed', // Cash or UPI that the payee returns, by a repayment of its own.
]);
export type PaymentState = z.infer<typeof paymentStateSchema>;

const claimCauseSchema = z.enum([
  'above_estimate', // The part of a wallet or card fare that is far above its estimate.
  'not_received', // The payee says that cash or UPI did not come.
  'says_paid', // A repayment of money that only its sender marked as paid.
  'tolls', // The driver says that they paid this for tolls and parking.
  'paid_twice', // A repayment of a collected due that its payer says they had sent by UPI.
]);
export type ClaimCause = z.infer<typeof claimCauseSchema>;

/** A payment is an amount that a payer owes, or has paid, to a payee. */
export const paymentSchema = z.object({
  id: idSchema,
  /** `handover` is a due that a driver collected for someone else; `repayment` returns money. */
  kind: z.enum([
    'fare',
    'tolls',
    'cancellation_fee',
    'seat',
    'commission',
    'handover',
    'repayment',
    'topup',
    // A deleted account with the payer's number left this unpaid.
    'earlier_debt',
  ]),
  tripRef: idSchema.nullable(),
  trip: tripLinkSchema.nullable(),
  /**
   * Names the destination of a debt's trip, while the debt is pending or once a later trip collects
   * it.
   */
  tripDestination: z.string().nullable(),
  payerId: idSchema,
  payerName: z.string(),
  /** It is null when the operator is paid. */
  payeeId: idSchema.nullable(),
  payeeName: z.string(),
  /**
   * A UPI payment goes to this ID, which is the collector's if there is one. It is set only while
   * the payment is pending.
   */
  payeeUpiId: z.string().nullable(),
  amountPaise: z.int(),
  refundedPaise: z.int(),
  /** Says where the refund went. It goes to the wallet when the card refund fails. */
  refundedTo: paymentMethodSchema.nullable(),
  method: paymentMethodSchema,
  status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
  processorRef: z.string().nullable(),
  cardLast4: z.string().nullable(),
  isDue: z.boolean(),
  /**
   * Names the taxi trip that collects this due with its fare. It is set only when that trip ends.
   */
  lockedByTripId: idSchema.nullable(),
  /** Names that trip's driver, who collects the due on the payee's behalf. */
  collectorId: idSchema.nullable(),
  collectorName: z.string().nullable(),
  /**
   * A seat's payment is held until the ride is complete, so wallet or card money has not yet
   * reached the host.
   */
  isHeld: z.boolean(),
  /** A card charge has no outcome yet, so the method cannot change. */
  isCharging: z.boolean(),
  /** Links to the bank's page while a card charge waits for the payer's approval there. */
  bankUrl: z.string().nullable(),
  shortfall: z.enum(['wallet_short', 'card_declined']).nullable(),
  /** Names the user who said that the cash or UPI money had arrived. */
  markedBy: idSchema.nullable(),
  /** Tells whether this user can now say that the money did not come. */
  canSayNotReceived: z.boolean(),
  /** Tells whether this user can now say that they paid this due in cash or by UPI. */
  canSayPaid: z.boolean(),
  /** It is set for a claim, which is a payment that rests on only one side's word. */
  claimCause: claimCauseSchema.nullable(),
  claimStatus: z.enum(['open', 'objected', 'upheld']).nullable(),
  /** With no answer by this time, a claim becomes a due, and a due paid directly is settled. */
  claimEndsAt: timestampSchema.nullable(),
  /**
   * Says how the payment was undone after the trip. `corrected` is a part that staff took off a
   * fare.
   */
  remedy: z.enum(['waived', 'refunded', 'corrected']).nullable(),
  createdAt: timestampSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export const upiReferenceSchema = normalised(normaliseUpiReference, 'invalid_upi_reference');

/** A user sends a UPI top-up to the operator's UPI ID, and staff find it in the bank statement. */
export const upiTopUpSchema = z.object({
  /** The transfer's note carries these five characters, which tie it to the user who made it. */
  code: z.string(),
  amountPaise: z.int(),
  /** A top-up is `started` until the user enters its reference, and then `pending` with staff. */
  status: z.enum(['started', 'pending', 'rejected']),
  reference: z.string().nullable(),
  rejectionReason: z.string().nullable(),
});
export type UpiTopUp = z.infer<typeof upiTopUpSchema>;

export const walletSchema = z.object({
  balancePaise: z.int(),
  withdrawablePaise: z.int(),
  /**
   * These earnings cannot be withdrawn yet, since a passenger may still say that they did not ride.
   */
  heldPaise: z.int(),
  duesPaise: z.int(),
  /** Lists the pending payments that the user has to make, with dues first. */
  toPay: z.array(paymentSchema),
  /** Lists the pending payments that others have to make to the user. */
  toReceive: z.array(paymentSchema),
  /** Lists the recent UPI top-ups that have not been credited. A pending one is in `toPay` too. */
  upiTopUps: z.array(upiTopUpSchema),
});
export type Wallet = z.infer<typeof walletSchema>;

export const walletTxnSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(['topup', 'trip_debit', 'earning', 'refund', 'payout']),
  amountPaise: z.int(),
  balanceAfterPaise: z.int(),
  paymentKind: paymentSchema.shape.kind.nullable(),
  trip: tripLinkSchema.nullable(),
  createdAt: timestampSchema,
});
export type WalletTxn = z.infer<typeof walletTxnSchema>;

export const payoutSchema = z.object({
  id: idSchema,
  userId: idSchema,
  amountPaise: z.int(),
  cause: z.enum(['withdrawal', 'over_cap', 'account_deleted', 'card_refused']),
  status: z.enum(['needs_upi_id', 'pending', 'sent']),
  upiId: z.string().nullable(),
  /** The bank gave the transfer this reference. */
  reference: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Payout = z.infer<typeof payoutSchema>;
