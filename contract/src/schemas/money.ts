import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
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

/** How a payment stands. `paymentStateOf` names it from the payment's status and flags. */
export const paymentStateSchema = z.enum([
  'unpaid', // Cash or UPI that nobody has marked yet.
  'charging', // A card charge has no outcome yet.
  'claimed', // It rests on the payee's word, and waits for the payer's answer.
  'disputed', // The payer has objected, and staff will decide.
  'due', // It is owed, and whatever comes first collects it.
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
]);
export type ClaimCause = z.infer<typeof claimCauseSchema>;

/** A bill from a payer to a payee. */
export const paymentSchema = z.object({
  id: idSchema,
  /** `handover` is a due that a driver collected for someone else; `repayment` returns money. */
  kind: z.enum([
    'fare',
    'cancellation_fee',
    'seat',
    'commission',
    'handover',
    'repayment',
    'topup',
    // What a deleted account with the payer's number left unpaid.
    'earlier_debt',
  ]),
  tripRef: idSchema.nullable(),
  trip: tripLinkSchema.nullable(),
  /** Where its trip went. Given for a debt: while it is pending, or once a later trip has it. */
  tripDestination: z.string().nullable(),
  payerId: idSchema,
  payerName: z.string(),
  /** Null when the operator is paid. */
  payeeId: idSchema.nullable(),
  payeeName: z.string(),
  /** Where UPI goes, which is to the collector if there is one. Given only while pending. */
  payeeUpiId: z.string().nullable(),
  amountPaise: z.int(),
  refundedPaise: z.int(),
  /** Where the refund went, which is the wallet when a card would not take it back. */
  refundedTo: paymentMethodSchema.nullable(),
  method: paymentMethodSchema,
  status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
  processorRef: z.string().nullable(),
  cardLast4: z.string().nullable(),
  isDue: z.boolean(),
  /** The taxi trip that collects this due with its fare. A trip takes it on only as it ends. */
  lockedByTripId: idSchema.nullable(),
  /** That trip's driver, who takes this due on the payee's behalf. */
  collectorId: idSchema.nullable(),
  collectorName: z.string().nullable(),
  /** A seat whose ride is not complete. What wallet or card paid has not yet reached the host. */
  isHeld: z.boolean(),
  /** A card charge has no outcome yet, so the method cannot change. */
  isCharging: z.boolean(),
  /** The bank's page, while a card charge waits for the payer there. */
  bankUrl: z.string().nullable(),
  shortfall: z.enum(['wallet_short', 'card_declined']).nullable(),
  /** Who said that cash or UPI had arrived. */
  markedBy: idSchema.nullable(),
  /** Whether this user can now say that the money did not come. */
  canSayNotReceived: z.boolean(),
  /** Set for a claim, which is money that rests on one side's word. */
  claimCause: claimCauseSchema.nullable(),
  claimStatus: z.enum(['open', 'objected', 'upheld']).nullable(),
  /** When a claim that is still open becomes a due. */
  claimEndsAt: timestampSchema.nullable(),
  /** How it was taken back after the trip. `corrected` is a part that staff took off a fare. */
  remedy: z.enum(['waived', 'refunded', 'corrected']).nullable(),
  createdAt: timestampSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export const walletSchema = z.object({
  balancePaise: z.int(),
  withdrawablePaise: z.int(),
  /** Earnings that cannot be withdrawn yet, since a passenger may still say that they did not ride. */
  heldPaise: z.int(),
  duesPaise: z.int(),
  /** Pending payments that the user has to make, dues first. */
  toPay: z.array(paymentSchema),
  /** Pending payments that others have to make to the user. */
  toReceive: z.array(paymentSchema),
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
  cause: z.enum(['withdrawal', 'over_cap', 'account_deleted']),
  status: z.enum(['needs_upi_id', 'pending', 'sent']),
  upiId: z.string().nullable(),
  /** The bank's reference for the transfer. */
  reference: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Payout = z.infer<typeof payoutSchema>;
