/**
 * Why something is refused. Programs go by the code, and people read the message.
 *
 * @typedef {object} Reason
 * @property {'forbidden' | 'locked' | 'gone' | 'invalid'} code
 * @property {string} message
 */

const withCode = (code) => (message) => ({ code, message });

/** The user's role, vessels or permissions do not allow it. */
export const forbidden = withCode('forbidden');
/** Something done to the record, such as a payment or an approval, has to be undone first. */
export const locked = withCode('locked');
/** The record, or something that it needs, is not there. */
export const gone = withCode('gone');
export const invalid = withCode('invalid');

/** A "no" that repeating will not change. It takes a Reason, or just the sentence for input that is invalid. */
export class Refusal extends Error {
  name = 'Refusal';

  constructor(reason) {
    super(reason.message ?? reason);
    this.reason = reason.code ? reason : invalid(reason);
  }
}

export function refuseIf(reason) {
  if (reason) throw new Refusal(reason);
}

/** The first thing that a schema finds wrong with a value, as a Reason. */
export function schemaRefusal(schema, value) {
  const { error } = schema.safeParse(value);
  return error && invalid(error.issues[0].message);
}

// A function that answers for many changes or files at once gives each refusal as `{ refused, code }`.
export const toReply = ({ code, message }) => ({ refused: message, code });
export const fromReply = ({ refused, code }) => refused && { code, message: refused };

export const NOT_YOUR_VESSEL = forbidden('You are not assigned to this vessel.');
export const NOT_ACTIVE = forbidden('Your account is not active.');
export const NOT_AVAILABLE = gone('This record is not available.');
export const OWN_ADDRESS = invalid(
  'Change your own e-mail address in Account, which asks for your password.',
);
