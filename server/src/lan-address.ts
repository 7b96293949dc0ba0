import { networkInterfaces } from 'node:os';

// Container bridges and VPNs usually sit in the later ranges.
const HOME_RANGES = ['192.168.', '10.', '172.', ''];

/** This machine's likeliest address on the home network. */
export function lanAddress(interfaces = networkInterfaces()) {
  const addresses = Object.values(interfaces)
    .flatMap((list) => list ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return HOME_RANGES.flatMap((range) => addresses.filter((address) => address.startsWith(range)))[0];
}
