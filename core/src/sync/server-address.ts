import { CareError } from '../model';
import { isExposed } from './home-network';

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
  if (!isExposed(url)) return url.origin;
  if (hasScheme) throw new CareError('serverNeedsHttps', 'server');
  return new URL(`https://${text}`).origin;
}

const INVITE_LINK = /((?:https?:\/\/)?[^\s/]+)\/(?:invites\/|join\?token=)([\w-]+)/i;

/** Finds the invite in a pasted link, or in the whole message that carried it. */
export function parseInviteLink(typed: string): { server: string; token: string } {
  const [, address, token] = INVITE_LINK.exec(typed) ?? [];
  if (!address || !token) throw new CareError('inviteLinkInvalid', 'link');
  return { server: parseServerAddress(address), token };
}
