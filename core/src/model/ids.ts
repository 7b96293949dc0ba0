const ALPHABET = '0123456789abcdefghijklmnopqrstuv';

export const ID_BYTES = 16;

/** 80 random bits in lower-case letters and digits, so an id is also safe as a file name. */
export const idFromBytes = (bytes: Uint8Array) =>
  Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
