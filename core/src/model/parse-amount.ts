import { z } from 'zod';

const FRACTION = /^(?:(\d+) )?(\d+)[/⁄](\d+)$/;
const PLAIN = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}(?:([.,' ])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

const decimalMarkOf = (locale: string) =>
  new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';

function readUnsigned(text: string, locale: string): number | 'amountAmbiguous' {
  const fraction = FRACTION.exec(text);
  if (fraction) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  const [plain, whole = '', mark, decimals = ''] = PLAIN.exec(text) ?? [];
  const [grouped, groups = '', , groupedDecimals = ''] = GROUPED.exec(text) ?? [];
  // "4,500" is 4.5 to some and 4500 to others, so only the language's own decimal mark is believed.
  if (plain && grouped && mark !== decimalMarkOf(locale)) return 'amountAmbiguous';
  if (plain) return Number(`${whole}.${decimals}`);
  return grouped ? Number(`${groups.replace(/\D/g, '')}.${groupedDecimals}`) : NaN;
}

function readAmount(text: string, locale: string): number | 'amountAmbiguous' | 'amountInvalid' {
  const tidied = text
    .replace(/[¼-¾⅐-⅞]/, ' $&')
    .normalize('NFKC')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
  const amount = readUnsigned(tidied.replace(/^[-−+] ?/, ''), locale);
  if (typeof amount === 'string') return amount;
  if (!Number.isFinite(amount)) return 'amountInvalid';
  return /^[-−]/.test(tidied) ? 0 - amount : amount;
}

/** A typed number, with either decimal mark. Null where the text is not one, or could be read two ways. */
export function parseAmount(text: string, locale: string): number | null {
  const amount = readAmount(text, locale);
  return typeof amount === 'number' ? amount : null;
}

/** For forms: typed text in, a number out, and an error that names the cause. */
export const typedAmountSchema = (locale: string) =>
  z.string().transform((text, context) => {
    const amount = readAmount(text, locale);
    if (typeof amount === 'number') return amount;
    context.addIssue(amount);
    return z.NEVER;
  });

export const toThousandths = (amount: number) => Math.round(amount * 1000);
