import { z } from 'zod';
import { isGstin, tidyGstin } from '../rules/gstin';
import { monthSchema, text } from './common';

export const businessNoteSchema = text(120);

/** A traveller puts this on a trip that they took for work. */
export const businessTagSchema = z.object({ note: businessNoteSchema });
export type BusinessTag = z.infer<typeof businessTagSchema>;

export const tripTagSchema = z.enum(['business']);
export type TripTag = z.infer<typeof tripTagSchema>;

/** A user's receipts name this company. Either field may be empty. */
export const companySchema = z.object({
  name: text(100),
  gstin: text(40, 'invalid_gstin')
    .overwrite(tidyGstin)
    .refine((gstin) => gstin === '' || isGstin(gstin), 'invalid_gstin'),
});
export type Company = z.infer<typeof companySchema>;

export const receiptMonthSchema = z.object({
  month: monthSchema,
  trips: z.int(),
  businessTrips: z.int(),
});
export type ReceiptMonth = z.infer<typeof receiptMonthSchema>;

export const receiptFileSchema = z.object({
  name: z.string(),
  mimeType: z.enum(['application/pdf', 'text/csv']),
  base64: z.string(),
});
export type ReceiptFile = z.infer<typeof receiptFileSchema>;
