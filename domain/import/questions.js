/**
 * What a reader needs to know before it can go on.
 *
 * @typedef {object} Question
 * @property {string} ask  The option that answers it.
 * @property {string} question
 * @property {{ value, label }[]} [choices]
 * @property {{ number, cells }[]} [examples]  The user's own rows that show the doubt.
 */

class Unanswered extends Error {}

export function ask(option, question, more) {
  throw Object.assign(new Unanswered(question), { asked: { ask: option, question, ...more } });
}

/** Gives what `read(found)` gives, or its first Question. Either comes with what it had put in `found` by then. */
export function untilAsked(read) {
  const found = {};
  try {
    return Object.assign(found, read(found));
  } catch (error) {
    if (error instanceof Unanswered) return { ...found, ...error.asked };
    throw error;
  }
}

/** `example` is `{ row, cents }`, with the sign that the file gives it. */
export const askForSign = (example) =>
  ask('purchasesPositive', 'Is this money out or money in?', {
    examples: [example.row],
    choices: [
      { value: example.cents > 0, label: 'Money out' },
      { value: example.cents < 0, label: 'Money in' },
    ],
  });

export const quoted = (text) => `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;
