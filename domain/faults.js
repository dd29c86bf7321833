import { Refusal } from './refusal.js';

/** Our back end was not heard from. The request may still have arrived. */
export class NoAnswer extends Error {
  name = 'NoAnswer';

  constructor({ cause } = {}) {
    super('No connection. Try again when the link is back.', { cause });
  }
}

/** The device holds no sign-in that the server accepts. Like a dead link, that is no change's fault. */
export class NotSignedIn extends NoAnswer {
  name = 'NotSignedIn';
  message = 'Your session has ended. Sign in again.';
}

/** Something on the way, such as a marina's Wi-Fi, answered in the bucket's place. */
export class Intercepted extends NoAnswer {
  message = 'This network sent something other than the file. If it has a login page, log in and try again.';
}

/** Our back end answered, with a fault of its own. */
export class ServerFault extends Error {
  name = 'ServerFault';

  constructor({ cause } = {}) {
    super('The server had a problem. Try again in a moment.', { cause });
  }
}

export class StorageFault extends Error {
  name = 'StorageFault';

  constructor({ cause } = {}) {
    super('Not saved: this device’s storage is full or cannot be read. Free some space and try again.', {
      cause,
    });
  }
}

/** These carry a sentence for the user. Any other error is a fault in the app. */
export const isExpected = (error) =>
  [Refusal, NoAnswer, ServerFault, StorageFault].some((kind) => error instanceof kind);
