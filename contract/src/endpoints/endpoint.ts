import type { z } from 'zod';

/**
 * Describes one call of the HTTP API. The server, the clients and the OpenAPI file are built from
 * these.
 */
export interface Endpoint {
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** If this is left out, any signed-in user may call the endpoint. */
  access?: 'public' | 'staff';
  /** The input holds the path's parameters together with the query (for `get`) or the body. */
  input: z.ZodObject;
  reply: z.ZodType;
  /** A request that is sent twice with one `Idempotency-Key` takes effect once. */
  idempotent?: true;
  /** The body is a multipart form with one image, named `photo`. */
  takesPhoto?: true;
  /** Names the per-user rate limit that the call counts against. */
  limit?: 'booking' | 'money' | 'upload' | 'writing' | 'quotes' | 'searches' | 'receipts';
}

export type Endpoints = Record<string, Endpoint>;
