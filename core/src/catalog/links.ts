import { linkPrefixes } from './data/link-prefixes';
import { publishers, type Publisher } from './data/publishers';
import type { SourceLink } from './types';

export function urlOf(link: string): string {
  const colon = link.indexOf(':');
  const prefix = linkPrefixes[link.slice(0, colon)];
  return prefix ? prefix + link.slice(colon + 1) : link;
}

export function publisherOf(url: string): Publisher {
  const host = url.replace(/^https?:\/\/(www\.)?/, '').replace(/\/.*/, '');
  return publishers[host] ?? { name: host };
}

export const sourceLink = (url: string): SourceLink => ({ url, publisher: publisherOf(url).name });
