import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromDocument, fromTimestamp, toFields, toTimestamp } from './firestoreJson.js';

const seeded = { seed: 2027, numRuns: 300 };
const overTheWire = (value) => JSON.parse(JSON.stringify(value));

test('any record comes back as it was', () => {
  const holds = fc.property(fc.jsonValue().map(overTheWire), (value) => {
    const document = overTheWire({ name: 'fleet/things/a', fields: toFields({ value }) });
    expect(fromDocument(document)).toEqual({ value, id: 'a' });
  });
  fc.assert(holds, seeded);
});

test('a time keeps its microseconds, on which the place of a page depends', () => {
  const holds = fc.property(fc.nat(999_999), (micros) => {
    const text = `2027-01-15T12:00:00.${String(micros).padStart(6, '0')}Z`;
    expect(toTimestamp(overTheWire(fromTimestamp(text)))).toBe(text);
  });
  fc.assert(holds, seeded);
  expect(['1970-01-01T00:00:01Z', '1970-01-01T00:00:01.250Z'].map(fromTimestamp)).toEqual([1000, 1250]);
});
