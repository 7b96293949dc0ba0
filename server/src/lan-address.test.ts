import { expect, test } from 'vitest';
import { acceptsPlainHttp, lanAddress } from './lan-address';

const machineWith = (...addresses: string[]) => ({
  lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
  others: addresses.map((address) => ({ address, family: 'IPv4', internal: false })),
});

test('the home network is preferred to container bridges, VPNs and public addresses', () => {
  expect(lanAddress(machineWith('172.17.0.1', '10.8.0.2', '192.168.1.20'))).toBe('192.168.1.20');
  expect(lanAddress(machineWith('203.0.113.5', '100.64.0.7'))).toBe('100.64.0.7');
  expect(lanAddress(machineWith())).toBeUndefined();
});

test('a public address is not one for plain-HTTP invite links', () => {
  expect(['203.0.113.5', '192.168.1.20', 'localhost'].map(acceptsPlainHttp)).toEqual([false, true, true]);
});
