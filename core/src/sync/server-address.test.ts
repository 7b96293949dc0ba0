import { expect, it } from 'vitest';
import { parseInviteLink, parseServerAddress } from './server-address';

it.each([
  [' Care.Example.org/ ', 'https://care.example.org'],
  ['HTTPS://care.example.org/members', 'https://care.example.org'],
  ['192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['http://[fd00::1]:4000', 'http://[fd00::1]:4000'],
  ['nas.local:4000', 'http://nas.local:4000'],
  ['localhost:4000', 'http://localhost:4000'],
])('reads the address %j', (typed, origin) => expect(parseServerAddress(typed)).toBe(origin));

it.each([
  ['http://care.example.org', 'serverNeedsHttps'],
  ['http://203.0.113.9', 'serverNeedsHttps'],
  ['http://[2001:db8::1]', 'serverNeedsHttps'],
  ['http://192.168.1.20.example.org', 'serverNeedsHttps'],
  ['http://localhost@example.org', 'serverNeedsHttps'],
  ['ftp://nas.local', 'serverAddressInvalid'],
  ['my server', 'serverAddressInvalid'],
  ['', 'serverAddressInvalid'],
])('refuses the address %j', (typed, code) => expect(() => parseServerAddress(typed)).toThrow(code));

it('finds an invite inside a message', () => {
  expect(parseInviteLink('Join us: https://care.example.org/invites/abc-123. See you!')).toEqual({
    server: 'https://care.example.org',
    token: 'abc-123',
  });
  expect(() => parseInviteLink('https://care.example.org')).toThrow('inviteLinkInvalid');
});

it.each(['(LINK)', '<LINK>', '"LINK"', '„LINK“', 'Link:LINK', '[join](LINK)'])(
  'finds an invite in %s',
  (text) => {
    expect(parseInviteLink(text.replace('LINK', 'https://care.example.org/invites/abc-123'))).toEqual({
      server: 'https://care.example.org',
      token: 'abc-123',
    });
  },
);
