import { newId } from '@/src/device/ids';
import { tryLock } from '@/src/device/locks';
import { DRAFT } from '@/src/offline/locals';

// A draft's key is its form's name, then this mark and what tells it from the form's other drafts.
// Version 1.0 stored the name alone.
const MARK = '#';

/** Half-filled forms, kept on the device for this user. The tab that has a form open holds a lock on its draft. */
export function draftActions({ locals, user, now }) {
  /** The last opened first, but those in which nothing was typed after the rest. */
  const keysOf = (name) =>
    locals
      .entries(DRAFT + name)
      .filter(([key]) => key.split(MARK)[0] === DRAFT + name)
      .sort(([keyA, a], [keyB, b]) => !a.typed - !b.typed || keyB.localeCompare(keyA))
      .map(([key]) => key);

  async function hold(key) {
    const unlock = await tryLock(`middlewatch-${user().id}-${key}`);
    if (!unlock) return undefined;
    let clearing;
    return {
      // A full store is reported when the form is saved, not at each key press.
      keep: (content) => clearing ?? locals.note(key, content),
      clear: () => (clearing ??= locals.note(key, undefined)),
      release: () => Promise.resolve(clearing).then(unlock),
    };
  }

  return {
    hasDraft: (name) => keysOf(name).length > 0,

    startDraft: (name) => hold(`${DRAFT}${name}${MARK}${now()}-${newId()}`),

    /** A draft that no open form holds, with what was `left` in it. Those that are spent are cleared on the way. */
    async takeUpDraft(name, isSpent) {
      for (const key of keysOf(name)) {
        const draft = await hold(key);
        if (!draft) continue;
        // Its tab may have stopped between storing it and telling this one.
        await locals.reload(key);
        const left = locals.get(key);
        if (left && !isSpent(left)) return { ...draft, left };
        draft.clear();
        draft.release();
      }
      return undefined;
    },
  };
}
