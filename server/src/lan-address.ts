import { networkInterfaces } from 'node:os';
import { parseServerAddress } from '@household-care/core/sync';

// Container bridges and VPNs usually sit in the later ranges.
const LIKELIEST_FIRST = ['192.168.', '10.', '172.', ''];

export const acceptsPlainHttp = (address: string) => parseServerAddress(address).startsWith('http:');

/** This machine's likeliest address on its network, and a home address if it has one. */
export function lanAddress(interfaces = networkInterfaces()) {
  const addresses = Object.values(interfaces)
    .flatMap((list) => list ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const ranked = LIKELIEST_FIRST.flatMap((range) => addresses.filter((address) => address.startsWith(range)));
  return ranked.find(acceptsPlainHttp) ?? ranked[0];
}
