import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The address that a rate limit counts by. One IPv6 subscriber can use any address of a /64. */
export function networkOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
