import ipaddr from 'ipaddr.js';
import { CareError } from '../model';

const HOME_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];
/** One label, or an ending that public DNS never serves. */
const HOME_NAME = /^[^.]+$|\.(local|localhost|lan|home|internal|home\.arpa|test)$/;

function isAtHome(hostname: string) {
  const host = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(host) ? HOME_RANGES.includes(ipaddr.process(host).range()) : HOME_NAME.test(host);
}

/** The origin of a typed or pasted address. Plain HTTP is for home networks only: elsewhere it would expose the password. */
export function parseServerAddress(typed: string): string {
  const text = typed.trim();
  const hasScheme = /^\w+:\/\//.test(text);
  let url: URL;
  try {
    url = new URL(hasScheme ? text : `http://${text}`);
  } catch {
    throw new CareError('serverAddressInvalid', 'server');
  }
  if (!/^https?:$/.test(url.protocol) || /\s/.test(text))
    throw new CareError('serverAddressInvalid', 'server');
  if (url.protocol === 'https:' || isAtHome(url.hostname)) return url.origin;
  if (hasScheme) throw new CareError('serverNeedsHttps', 'server');
  return new URL(`https://${text}`).origin;
}

/** Finds the invite in a pasted link, or in the whole message that carried it. */
export function parseInviteLink(typed: string): { server: string; token: string } {
  const [, address, token] = /(\S+)\/(?:invites\/|join\?token=)([\w-]+)/.exec(typed) ?? [];
  if (!address || !token) throw new CareError('inviteLinkInvalid', 'link');
  return { server: parseServerAddress(address), token };
}
