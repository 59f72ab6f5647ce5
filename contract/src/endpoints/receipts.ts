import { z } from 'zod';
import { emptySchema, monthSchema, pageOf } from '../schemas/common';
import {
  businessTagSchema,
  companySchema,
  receiptFileSchema,
  receiptMonthSchema,
  tripTagSchema,
} from '../schemas/receipts';
import { byTripRefSchema } from '../schemas/trip-link';
import type { Endpoints } from './endpoint';

export const receiptEndpoints = {
  getReceipt: {
    summary: 'The receipt of a taxi trip or a booking, as a PDF',
    method: 'get',
    path: '/receipts/:tripRef',
    input: byTripRefSchema,
    reply: receiptFileSchema,
    limit: 'receipts',
  },
  tagTrip: {
    summary: 'Tag a trip that has a receipt as business, or with `null` as personal',
    method: 'put',
    path: '/receipts/:tripRef/tag',
    input: byTripRefSchema.extend({ business: businessTagSchema.nullable() }),
    reply: emptySchema,
    limit: 'writing',
  },
  listReceiptMonths: {
    summary: 'The months in which the user has receipts, latest first',
    method: 'get',
    path: '/receipt-months',
    input: emptySchema,
    reply: pageOf(receiptMonthSchema),
  },
  getMonthOfReceipts: {
    summary: 'A month’s receipts, as one PDF or CSV',
    method: 'get',
    path: '/receipt-months/:month/file',
    input: z.object({
      month: monthSchema,
      format: z.enum(['pdf', 'csv']).default('pdf'),
      tag: tripTagSchema.optional(),
    }),
    reply: receiptFileSchema,
    limit: 'receipts',
  },
  getCompany: {
    summary: 'The company name and GSTIN on the user’s receipts',
    method: 'get',
    path: '/me/company',
    input: emptySchema,
    reply: companySchema,
  },
  saveCompany: {
    summary: 'Set that name and GSTIN; an empty one is left off the receipts',
    method: 'put',
    path: '/me/company',
    input: companySchema,
    reply: companySchema,
    limit: 'writing',
  },
} satisfies Endpoints;
