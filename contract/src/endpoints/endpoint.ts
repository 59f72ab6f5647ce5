import type { z } from 'zod';

/** One call of the HTTP API. The server, every client and the OpenAPI file are built from these. */
export interface Endpoint {
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** Any signed-in user, unless said otherwise. */
  access?: 'public' | 'staff';
  /** The path's parameters together with the query (for `get`) or the body. */
  input: z.ZodObject;
  reply: z.ZodType;
  /** Sent twice with one `Idempotency-Key`, it happens once. */
  idempotent?: true;
  /** The body is a multipart form with one image, named `photo`. */
  takesPhoto?: true;
  /** The per-user allowance that it counts against. */
  limit?: 'booking' | 'money' | 'upload' | 'writing';
}

export type Endpoints = Record<string, Endpoint>;
