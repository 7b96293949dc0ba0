import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { fromTables, recordTableSchema, toTables } from './record-tables';
import { joinStamp } from './stamp';

const stamp = fc
  .tuple(fc.integer({ min: 0, max: 36 ** 9 - 1 }), fc.constantFrom('abcd1', '_hubperson.1'))
  .map(([time, origin]) => joinStamp(time, origin));
const instant = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
const nearlyAnInstant = fc.constantFrom(
  '2027-02-30T08:00:00.000Z',
  '2027-01-06T24:00:00.000Z',
  '2027-01-06T08:00:00Z',
  '2027-01-06T08:00:00.000+01:00',
  '0000-01-01T00:00:00.000Z',
  '2028-02-29T23:59:59.999Z',
);
const value = fc.oneof(instant, nearlyAnInstant, fc.constantFrom(null, 0, '0', false, ''), fc.jsonValue());
const record = fc.record(
  {
    type: fc.constantFrom('attempt', 'member', 'fromNewerApp'),
    id: fc.uuid(),
    stamp,
    values: fc.dictionary(fc.constantFrom('at', 'deletedAt', 'note', 'distinct'), value),
    stamps: fc.record({ note: stamp }),
  },
  { requiredKeys: ['type', 'id', 'stamp', 'values'] },
);

const overTheWire = (sent) => JSON.parse(JSON.stringify(sent));
const roundTrip = (records) => fromTables(z.array(recordTableSchema).parse(overTheWire(toTables(records))));

it('gives back every record as JSON would, whatever its fields hold', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(record, { selector: ({ id }) => id, maxLength: 40, size: 'max' }),
      (records) => {
        expect(sortBy(roundTrip(records), ['id'])).toEqual(sortBy(overTheWire(records), ['id']));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

it('leaves out a field that is undefined, rather than make it null', () => {
  const [{ values }] = roundTrip([
    { type: 'member', id: 'cat', stamp: joinStamp(1, 'abcd1'), values: { name: 'Cat', notes: undefined } },
  ]);
  expect(Object.keys(values)).toEqual(['name']);
});

it('keeps months apart, so that a table belongs on one shelf', () => {
  const attempts = ['2026-12-31T23:59:59.999Z', '2027-01-01T00:00:00.000Z'].map((at) => ({
    type: 'attempt',
    id: at.slice(0, 4),
    stamp: joinStamp(Date.parse(at), 'abcd1'),
    values: { at },
  }));
  expect(toTables(attempts).map(({ month, ids }) => [month, ids])).toEqual([
    ['2026-12', ['2026']],
    ['2027-01', ['2027']],
  ]);
});
