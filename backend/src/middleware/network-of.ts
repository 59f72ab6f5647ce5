import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/**
 * Returns the address that rate limits are counted by. For IPv6 this is the /64 network, because
 * one subscriber can use any address in it.
 */
export function networkOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
