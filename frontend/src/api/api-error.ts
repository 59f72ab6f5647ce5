import type { RefusalCode, RefusalReply } from '@humraah/contract';

/** The server said no, in the user's language. Nothing was done. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  /** Absent for a refusal that came over the socket. */
  readonly status?: number;

  constructor({ code, message }: RefusalReply, status?: number) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

/** No usable answer came, so what was asked for may or may not have happened. */
export class NoAnswer extends Error {
  readonly reason: 'offline' | 'timeout' | 'server';
  /** The server's own words for its fault, if it gave any. */
  readonly explanation?: string;

  constructor(reason: NoAnswer['reason'], explanation?: string) {
    super(`No answer: ${reason}`);
    this.reason = reason;
    this.explanation = explanation;
  }
}

/** Tells whether the server refused with one of these codes, or with any code if none is given. */
export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
  return error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
}
