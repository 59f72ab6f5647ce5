import { z } from 'zod';
import { byIdSchema, dateSchema, pageOf } from '../schemas/common';
import { demandSchema, earningsWeekSchema, offerRoutesSchema } from '../schemas/driver';
import { latLonQuerySchema } from '../schemas/places';
import type { Endpoints } from './endpoint';

export const driverEndpoints = {
  listDemand: {
    summary: 'Where riders lately found no driver, and where pickups are scheduled',
    method: 'get',
    path: '/driver/demand',
    input: latLonQuerySchema,
    reply: pageOf(demandSchema),
    limit: 'searches',
  },
  getOfferRoutes: {
    summary: 'The way to the pickup and the route of the trip that is on offer to the driver',
    method: 'get',
    path: '/taxi/trips/:id/offer-routes',
    input: byIdSchema,
    reply: offerRoutesSchema,
    limit: 'quotes',
  },
  getEarningsWeek: {
    summary: 'Earnings by day, with their trips, for the week that holds a date',
    method: 'get',
    path: '/driver/earnings/weeks/:date',
    input: z.object({ date: dateSchema }),
    reply: earningsWeekSchema,
  },
} satisfies Endpoints;
