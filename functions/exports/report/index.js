import { currencyRefusal, monthFigures, readBooks } from '../../../domain/closing/figures.js';
import { closeId } from '../../../domain/closing/months.js';
import { formatMonth } from '../../../domain/dates.js';
import { pagesOf } from '../../../domain/finance/entries.js';
import { namesFrom } from '../../../domain/names.js';
import { refuseIf } from '../../../domain/refusal.js';
import { recordsOf } from '../../common/store.js';
import { readFile } from '../../files/bucket.js';
import { makePdf } from '../../pdf/document.js';
import { withBytes } from '../fetching.js';
import { asPdfImage } from '../pictures.js';
import { firstPage } from './firstPage.js';
import { laterPages } from './laterPages.js';
import { printablesOf, receiptPages, withPdfReceipts } from './receipts.js';

async function readReceipts(entries, job) {
  const files = entries.flatMap((entry, index) =>
    pagesOf(entry).map((path) => ({ entry, number: index + 1, path })),
  );
  const printables = [];
  for await (const { content, ...file } of withBytes(files, job, printablesOf))
    printables.push(...content.map((each) => ({ ...file, ...each })));
  return printables;
}

/** One vessel's month, for her owner. */
export async function ownersReport({ vesselId, month, currency, withReceipts, today }, job) {
  const { user } = job;
  const { get, list } = recordsOf(user.orgId);
  const [books, kept, remarks, users] = await Promise.all([
    readBooks({ user, get, list }, vesselId),
    get('closeSettings', closeId(vesselId, month)),
    get('remarks', closeId(vesselId, month)),
    list('users'),
  ]);
  const settings = books.closes.some((close) => close.month === month) ? kept : undefined;
  const figures = monthFigures(books, month, { settings, currency });
  refuseIf(currencyRefusal(figures, books.organisation));

  const { organisation, vessel } = books;
  const nameOf = namesFrom({ ...figures.settings, vessels: [vessel], users, assignments: [] });
  const logoBytes = organisation.logoPath && (await readFile(user.orgId, organisation.logoPath));
  const logo = logoBytes && (await asPdfImage(logoBytes, 95));
  const printables = withReceipts ? await readReceipts(figures.entries, job) : [];
  await job.say('Laying out the pages');
  const title = `${vessel.name} owner’s report, ${formatMonth(month)}`;
  const pdf = await makePdf({
    title,
    defaultStyle: { fontSize: 8.5 },
    content: [
      ...firstPage(figures, { fleetName: organisation.name, logo, today, nameOf, remarks: remarks?.text }),
      ...laterPages(figures, nameOf),
      ...receiptPages(printables, nameOf),
    ],
  });
  return { name: `${title}.pdf`, type: 'application/pdf', chunks: [await withPdfReceipts(pdf, printables)] };
}
