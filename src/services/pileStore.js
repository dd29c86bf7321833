import { DRAFT } from '@/src/offline/locals';

// As drafts, so that their files are kept for as long as they are.
const PILE = `${DRAFT}pile/`;

/**
 * A receipt that waits on this device to become an entry.
 *
 * @typedef {object} WaitingReceipt
 * @property {string} id  That of its entry, so that saving it twice gives one.
 * @property {number} order
 * @property {string} [after]  The id of the receipt that was added before it.
 * @property {string} [name]  Its file's.
 * @property {string} fingerprint
 * @property {string} [vesselId]  The vessel that was in view.
 * @property {string} [original]  The path of its picture as it was picked, until that has been read.
 * @property {string} [page]  The path of its file as it will be sent, once that has been made.
 * @property {string} [fault]  Why that could not be made.
 * @property {{ path, text }} [read]  The page set upright, and its text.
 * @property {object} [typed]  Its form's values, once it has been opened.
 */

export const storedPile = (locals) =>
  locals
    .entries(PILE)
    .map(([, receipt]) => receipt)
    .sort((a, b) => a.order - b.order);

/** In the order in which they are shown. One that has just been saved may still be stored. */
export const waitingReceipts = ({ locals, get }) =>
  storedPile(locals).filter(({ id }) => !get('expenses', id));

export function pileStore(locals) {
  const find = (id) => locals.get(PILE + id);
  return {
    find,
    put: (receipt) => locals.set(PILE + receipt.id, receipt),
    /** Does nothing to one that has left the pile meanwhile. */
    update: (id, changes) => find(id) && locals.note(PILE + id, { ...find(id), ...changes }),
    remove: (id) => locals.note(PILE + id, undefined),
  };
}
