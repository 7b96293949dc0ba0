import { expect, it } from 'vitest';
import { parseAmount, typedAmountSchema } from './parse-amount';

it.each([
  ['4,5', 4.5],
  [' 4.5 ', 4.5],
  ['4.50', 4.5],
  ['4', 4],
  ['4.', 4],
  [',5', 0.5],
  ['0,035', 0.035],
  ['0.035', 0.035],
  ['4500', 4500],
  ['1234,567', 1234.567],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['1\u202f234,5', 1234.5],
  ['1’234', 1234],
  ['1,234,567', 1234567],
  ['-3', -3],
  ['−0,5', -0.5],
  ['1/2', 0.5],
  ['1½', 1.5],
  ['４．５', 4.5],
  ['', null],
  ['.', null],
  ['-', null],
  ['abc', null],
  ['4 5', null],
  ['4.5.6', null],
  ['1e3', null],
  ['0x10', null],
  ['1/0', null],
  ['4.5 kg', null],
  ['1,23,4', null],
  ['1.234.5', null],
])('reads %j as %j in every language', (text, amount) => {
  for (const locale of ['en', 'es', 'de']) expect(parseAmount(text, locale)).toBe(amount);
});

it("believes three decimals only after the language's own decimal mark", () => {
  expect([parseAmount('4.500', 'en'), parseAmount('4,500', 'de')]).toEqual([4.5, 4.5]);
  expect([parseAmount('4,500', 'en'), parseAmount('4.500', 'de')]).toEqual([null, null]);
  expect(typedAmountSchema('en').safeParse('4,500').error.issues[0].message).toBe('amountAmbiguous');
});
