import { z } from 'zod';
import { pageOf, text } from '../schemas/common';
import {
  latLonQuerySchema,
  MAX_SEARCH_LENGTH,
  placeMatchSchema,
  placeSchema,
} from '../schemas/places';
import type { Endpoints } from './endpoint';

export const placeEndpoints = {
  searchPlaces: {
    summary: 'Find a place by its name, address, coordinates or map link',
    method: 'get',
    path: '/places',
    input: latLonQuerySchema.partial().extend({ q: text(MAX_SEARCH_LENGTH) }),
    reply: pageOf(placeMatchSchema),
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
