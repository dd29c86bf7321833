import { strFromU8 } from 'fflate';
import { moneyRow } from '@/domain/charters/account';
import { bytesAt } from '@/src/device/bytes';
import { newId } from '@/src/device/ids';
import { openPdf } from '@/src/device/pdf';
import { jpegCopy } from '@/src/device/shrink';
import { noteError } from '@/src/diagnostics';

// The guest may be waiting on the swim platform.
const LONGEST_WAIT = 15_000;
const MOST_PIXELS = 1_000_000;
const MOST_PDF_PAGES = 10;

async function asDataUri(uri) {
  const copy = await jpegCopy(uri, { mostPixels: MOST_PIXELS });
  const bytes = await bytesAt(copy.uri).finally(copy.discard);
  return `data:image/jpeg;base64,${btoa(strFromU8(bytes, true))}`;
}

async function picturesIn(uri, type) {
  if (type !== 'pdf') return [await asDataUri(uri)];
  const pdf = await openPdf(uri);
  const pictures = [];
  try {
    while (pictures.length < Math.min(pdf.pageCount, MOST_PDF_PAGES))
      pictures.push(await asDataUri(await pdf.pictureOf(pictures.length + 1)));
  } finally {
    pdf.close();
  }
  return pictures;
}

export const charterActions = (runtime) => ({
  /** `last` is the money that changes hands now, if any: `{ accountId, cents }`, negative if it goes to the guest. */
  settle(charter, rows, { date, last }) {
    const amount = last && { cents: Math.abs(last.cents), currency: charter.currency };
    const transfer = last && {
      id: newId(),
      values: {
        ...(last.cents < 0
          ? { kind: 'moneyOut', fromAccountId: last.accountId }
          : { kind: 'moneyIn', toAccountId: last.accountId }),
        sent: amount,
        received: amount,
        date,
        movedAt: runtime.now(),
        note: 'Settlement',
      },
    };
    const money = transfer
      ? [...rows.money, moneyRow(charter, { ...transfer.values, id: transfer.id })]
      : rows.money;
    return runtime.command('settleCharter', {
      charterId: charter.id,
      date,
      rows: { ...rows, money },
      ...(transfer && { transfer }),
    });
  },

  undoSettlement: ({ id }) => runtime.command('undoSettlement', { charterId: id }),

  /** Adds to each receipt its `pictures`, and whether it `isWhole`. It waits a little for files that are not here. */
  async withPictures(receipts) {
    let timer;
    const fetching = runtime.status().online ? receipts.flatMap(({ paths }) => paths) : [];
    await Promise.race([
      Promise.allSettled(fetching.map((path) => runtime.openFile(path))),
      new Promise((resolve) => (timer = setTimeout(resolve, LONGEST_WAIT))),
    ]);
    clearTimeout(timer);

    const picturesOf = async (path) =>
      (await runtime.isFileHere(path)) &&
      picturesIn(await runtime.openFile(path), await runtime.fileTypeOf(path));
    const drawn = [];
    for (const receipt of receipts) {
      const pages = await Promise.all(receipt.paths.map((path) => picturesOf(path).catch(noteError)));
      drawn.push({ ...receipt, pictures: pages.filter(Boolean).flat(), isWhole: pages.every(Boolean) });
    }
    return drawn;
  },
});
