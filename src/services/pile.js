import pLimit from 'p-limit';
import { MAX_FILE_BYTES } from '@/domain/files';
import { isLive, pagesOf } from '@/domain/finance/entries';
import { asPageFields } from '@/domain/finance/reading';
import { refuseIf } from '@/domain/refusal';
import { MOST_PAGES, TOO_MANY_PAGES } from '@/domain/tables/finance';
import { fingerprintOf, kindOfPick } from '@/src/device/documents';
import { newId } from '@/src/device/ids';
import { shrinkPhoto } from '@/src/device/shrink';
import { explainError } from '@/src/diagnostics';
import { pageActions } from './pages';
import { pileStore, storedPile, waitingReceipts } from './pileStore';

// The files that have left the pile for an entry, as `[[fingerprint, id]]`, the latest first.
const ENTERED = 'enteredReceipts';
const MOST_REMEMBERED = 1000;

// All that was picked is stored before the slower work of shrinking starts.
const inTurn = pLimit(1);

const ownPagesOf = ({ typed, page }) => pagesOf(typed ?? { receiptPath: page });

export function pileActions(runtime) {
  const { locals } = runtime;
  const pages = pageActions(runtime);
  const store = pileStore(locals);
  const waiting = () => waitingReceipts(runtime);
  const entered = () => locals.get(ENTERED) ?? [];
  const lastOrder = () => waiting().at(-1)?.order ?? 0;

  function refuseRepeat(fingerprint) {
    const [, id] = entered().find(([known]) => known === fingerprint) ?? [];
    const entry = id && runtime.get('expenses', id);
    const isWaiting = waiting().some((receipt) => receipt.fingerprint === fingerprint || receipt.id === id);
    refuseIf(isWaiting && 'The same file is in the pile already.');
    refuseIf(entry && (isLive(entry) || entry.replacedBy) && 'The same file is on an entry already.');
  }

  // A picture is stored as it is, which is quick, and shrunk afterwards.
  async function keepFile(id, pick, kind) {
    if (kind === 'pdf') return { page: await pages.attachPage(id, { uri: pick.uri, type: kind }) };
    if (pick.size > MAX_FILE_BYTES) return { page: await pages.attachPage(id, await shrinkPhoto(pick.uri)) };
    return { original: await runtime.attach('expenses', id, { uri: pick.uri, type: 'jpg' }) };
  }

  async function add(pick, vesselId) {
    const kind = await kindOfPick(pick, { pdf: true });
    const fingerprint = await fingerprintOf(pick);
    refuseRepeat(fingerprint);
    const id = newId();
    const file = await keepFile(id, pick, kind);
    const place = { order: lastOrder() + 1, after: waiting().at(-1)?.id };
    await store.put({ id, name: pick.name, fingerprint, vesselId, ...place, ...file }).catch((error) => {
      store.remove(id);
      throw error;
    });
  }

  /** Takes a receipt off the pile, as part of the entry `intoId` or of none. The next one then follows that entry. */
  async function takeOff({ id, after, fingerprint }, intoId) {
    const next = waiting().find((receipt) => receipt.after === id);
    await Promise.all([
      next && store.update(next.id, { after: intoId ?? after }),
      intoId && locals.note(ENTERED, [[fingerprint, intoId], ...entered()].slice(0, MOST_REMEMBERED)),
      store.remove(id),
    ]);
  }

  /** What came before a receipt and can take more pages: an `entry` of the user's, or a `receipt` that still waits. */
  function before({ after }) {
    const entry = after && runtime.get('expenses', after);
    if (entry) return isLive(entry) ? { entry } : undefined;
    return store.find(after)?.page ? { receipt: store.find(after) } : undefined;
  }

  return {
    before,

    /** Stores each pick. Gives those that were left out, as `[{ name, why }]`. */
    async addAll(picks, vesselId) {
      const leftOut = picks.map((pick) =>
        inTurn(add, pick, vesselId).catch((error) => ({ name: pick.name, why: explainError(error) })),
      );
      return (await Promise.all(leftOut)).filter(Boolean);
    },

    /** Makes the page that will be sent. */
    shrink: (id) =>
      inTurn(async () => {
        const { original, page } = store.find(id) ?? {};
        if (!original || page) return;
        try {
          const made = await pages.attachPage(id, await shrinkPhoto(await runtime.openFile(original)));
          // Another tab may have been quicker.
          if (!store.find(id)?.page) await store.update(id, { page: made, fault: undefined });
        } catch (error) {
          await store.update(id, { fault: explainError(error) });
        }
      }),

    async readAhead({ id, page }) {
      await store.update(id, { read: await pages.readPage(id, page), original: undefined });
    },

    keepTyped: (id, typed) => store.update(id, { typed }),

    skip: ({ id }) => store.update(id, { order: lastOrder() + 1 }),

    drop: (receipt) => takeOff(receipt),

    /** Clears away the receipts that have become entries. */
    clearSaved: () =>
      Promise.all(
        storedPile(locals)
          .filter(({ id }) => runtime.get('expenses', id))
          .map((receipt) => takeOff(receipt, receipt.id)),
      ),

    /** Makes a receipt further pages of the one before it. If that still waits, it is shown next. */
    async join(joined) {
      const { entry, receipt } = before(joined);
      const { id } = entry ?? receipt;
      const count = (entry ? pagesOf(entry) : ownPagesOf(receipt)).length + ownPagesOf(joined).length;
      refuseIf(count > MOST_PAGES && TOO_MANY_PAGES);
      const copies = await Promise.all(ownPagesOf(joined).map((path) => pages.copyPage(id, path)));
      if (entry) {
        await runtime.save('expenses', {
          id,
          ...asPageFields([...pagesOf({ ...entry, addedPages: [] }), ...copies]),
        });
      } else {
        const typed = { ...receipt.typed, ...asPageFields([...ownPagesOf(receipt), ...copies]) };
        await store.put({ ...store.find(id), typed, order: waiting()[0].order - 1 });
      }
      await takeOff(joined, id);
    },
  };
}
