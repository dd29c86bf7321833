/** A "no" that retrying will not change. Its message is a sentence for the user. */
export class Refusal extends Error {
  name = 'Refusal';

  constructor(message, { conflict = false } = {}) {
    super(message);
    this.conflict = conflict;
  }
}

export function refuseIf(reason) {
  if (reason) throw new Refusal(reason);
}

export const LATER_EDIT_WON = 'Someone changed this after you did, so their version was kept.';
export const NOT_YOUR_VESSEL = 'You are not assigned to this vessel.';
export const NOT_AVAILABLE = 'This record is not available.';
export const NOT_ACTIVE = 'Your account is not active.';
