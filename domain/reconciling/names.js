import { fold } from '../search.js';

// What a bank prints around any name, and what many names share.
const NOISE =
  /^(the|and|for|from|des|del|les|der|van|von|ltd|inc|llc|srl|sarl|gmbh|com|www|card|carte|visa|payment|purchase|pos|debit|credit|sepa|ref|transfer|eur|usd|gbp|20\d\d)$/;

/** The words of a description or a name that could tell it from another. */
export const nameWords = (text) =>
  (fold(text).match(/[a-z\u0370-\u1fff]{3,}|\d{4,}/g) ?? []).filter((word) => !NOISE.test(word));

/** Banks cut names short, and run words together. */
export const shareName = (some, others) =>
  some.some((a) =>
    others.some((b) => a === b || (a.length > 4 && b.length > 4 && (a.startsWith(b) || b.startsWith(a)))),
  );
