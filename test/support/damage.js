import fc from 'fast-check';

const anyMark = fc.constantFrom(...'",;\n<>/-.09').map((mark) => Buffer.from(mark));
const anyHarm = fc.record({
  at: fc.noBias(fc.nat(9999)),
  lost: fc.nat(12),
  added: fc.oneof(fc.uint8Array({ maxLength: 4 }), anyMark),
});

const harmed = (bytes, { at, lost, added }) =>
  Buffer.concat([bytes.subarray(0, at % bytes.length), added, bytes.subarray((at % bytes.length) + lost)]);

/** One of these files, with bytes lost and added in a few places. */
export const anyDamaged = (files) =>
  fc
    .tuple(fc.constantFrom(...files), fc.array(anyHarm, { maxLength: 4 }))
    .map(([file, harms]) => harms.reduce(harmed, Buffer.from(file)));
