import ipaddr from 'ipaddr.js';

/** Whom a limit counts for a guest. One IPv6 subscriber has a whole /64 of addresses. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}
