import { z } from 'zod';
import { pageOf, text } from '../schemas/common';
import { latLonQuerySchema, placeSchema } from '../schemas/places';
import type { Endpoints } from './endpoint';

export const placeEndpoints = {
  searchPlaces: {
    summary: 'Autocomplete a place, near a position if one is given',
    method: 'get',
    path: '/places',
    input: latLonQuerySchema.partial().extend({ q: text(200) }),
    reply: pageOf(placeSchema),
    limit: 'searches',
  },
  reversePlace: {
    summary: 'Name a position',
    method: 'get',
    path: '/places/reverse',
    input: latLonQuerySchema,
    reply: placeSchema.extend({ isServed: z.boolean() }),
    limit: 'searches',
  },
} satisfies Endpoints;
