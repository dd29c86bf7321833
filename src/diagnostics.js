import { isExpected } from '@/domain/faults';

const KEY = 'errors';
const KEPT = 10;
const UNEXPECTED = 'Something went wrong in the app. If it happens again, use “Copy diagnostics” in Account.';

let errors = [];
let store;

// The record of an error must never cause another.
const keep = () => store?.write({ [KEY]: errors }).catch(() => {});

/** The one place for errors that nothing else can handle. It keeps the last few that were unexpected. */
export function noteError(error) {
  if (isExpected(error)) return;
  const summary = String(error);
  const text = (error?.stack?.includes(summary) ? error.stack : `${summary}\n${error?.stack ?? ''}`).slice(
    0,
    2000,
  );
  errors = [...errors.filter((earlier) => earlier.text !== text), { at: Date.now(), text }].slice(-KEPT);
  keep();
}

/** Notes an error, and gives the sentence to show for it. */
export function explainError(error) {
  noteError(error);
  return isExpected(error) ? error.message : UNEXPECTED;
}

export const recentErrors = () => errors;

/** Makes the errors outlast a restart. */
export async function keepErrorsIn(values) {
  errors = [...((await values.read(KEY)) ?? []), ...(store ? [] : errors)].slice(-KEPT);
  store = values;
}
