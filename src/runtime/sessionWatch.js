import { MINUTE } from '@/domain/dates';
import { NotSignedIn } from '@/domain/faults';
import { noteError } from '@/src/diagnostics';

const ASK_EVERY = 5 * MINUTE;

/**
 * Gives a `remote` that, when its sign-in is not accepted, asks the server whether the session has been ended.
 * Only the server's yes calls `onEnded(user)`, with the User that it is true of: Auth also loses its user to an outage.
 */
export function watchSession(remote, { backend, device, user, onEnded }) {
  let quietUntil = -Infinity;

  async function ask() {
    const asked = user();
    const question = { userId: asked.id, signInsFrom: asked.signInsFrom ?? 0 };
    const { ended } = await backend.call('hasSessionEnded', question);
    if (ended) await onEnded(asked);
    else quietUntil = device.uptime() + ASK_EVERY;
  }

  return {
    ...remote,
    async call(...request) {
      try {
        const reply = await remote.call(...request);
        quietUntil = -Infinity;
        return reply;
      } catch (error) {
        if (error instanceof NotSignedIn && device.uptime() >= quietUntil) ask().catch(noteError);
        throw error;
      }
    },
  };
}
