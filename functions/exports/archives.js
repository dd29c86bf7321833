import { makeZip } from 'client-zip';
import { officeTypeOf } from '../../domain/fileKinds.js';
import { fileTypeOf, typeOfBytes } from '../../domain/files.js';
import { entriesCsv } from '../../domain/finance/csv.js';
import { pagesOf, receiptFileNames } from '../../domain/finance/entries.js';
import { periodOf, rangeOf } from '../../domain/finance/periods.js';
import { readableBy } from '../../domain/policy.js';
import { filesOf, TABLES } from '../../domain/tables/index.js';
import { collectionOf, recordsOf, toRecord } from '../common/store.js';
import { readPeriod } from '../finance/readPeriod.js';
import { withBytes } from './fetching.js';
import { asJpeg } from './pictures.js';

const RECORDS_AT_ONCE = 2000;
const NOT_THE_FLEETS = ['pulses', 'notifications'];

const zipped = (name, entries) => ({
  name: `${name}.zip`,
  type: 'application/zip',
  chunks: makeZip(entries),
});

async function* zipEntries(fetched, nameOf) {
  const missing = [];
  for await (const file of fetched) {
    if (file.content) yield { name: nameOf(file), input: file.content };
    else missing.push(file.name ?? file.path);
  }
  if (missing.length > 0) yield { name: 'Missing files.txt', input: missing.join('\r\n') };
}

/** A period's CSV, with each receipt under the name that the CSV gives it. */
export async function receiptsArchive({ vesselId, month, span, start, end, locale, today }, job) {
  const period = start ? rangeOf({ start, end }) : periodOf(month, span);
  const { entries, categories, titleFor, ...context } = await readPeriod(job.user, vesselId, period);
  entries.sort((a, b) => a.date.localeCompare(b.date));
  const files = entries.flatMap((entry) =>
    receiptFileNames(entry).map((name, index) => ({ name, path: pagesOf(entry)[index] })),
  );
  const openAnywhere = (bytes) =>
    bytes && typeOfBytes(bytes) === 'webp' ? asJpeg(bytes).catch(() => bytes) : bytes;

  async function* contents() {
    const byId = new Map(categories.map((category) => [category.id, category]));
    yield {
      name: 'Entries.csv',
      input: entriesCsv(entries, { ...context, categories: byId, locale, today }),
    };
    yield* zipEntries(withBytes(files, job, openAnywhere), ({ name }) => `Receipts/${name}`);
  }
  return zipped(titleFor('receipts'), contents());
}

async function* pagesOfTable({ orgId }, table) {
  const { get, list } = recordsOf(orgId);
  if (table === 'organisations') return yield [await get(table, orgId)];
  if (table === 'users') return yield await list(table);
  const query = collectionOf(orgId, table).limit(RECORDS_AT_ONCE);
  for (
    let { docs } = await query.get();
    docs.length > 0;
    { docs } = await query.startAfter(docs.at(-1)).get()
  )
    yield docs.map(toRecord);
}

/** Every record of the fleet, as a line of JSON in its table's file, and every file that a record points at. */
export function fleetArchive({ today }, job) {
  const paths = new Set();
  async function* linesOf(table) {
    for await (const page of pagesOfTable(job.user, table)) {
      const records = page.filter(readableBy(job.user, table));
      for (const record of records)
        if (!record.deletedAt) filesOf(table, record).forEach((path) => paths.add(path));
      await job.say('Reading the records');
      yield Buffer.from(records.map((record) => `${JSON.stringify(record)}\n`).join(''));
    }
  }
  const withItsEnding = ({ path, content }) =>
    `files/${path.replace(/\w+$/, officeTypeOf(content)?.ending ?? fileTypeOf(path, content))}`;

  async function* contents() {
    for (const table of Object.keys(TABLES).filter((name) => !NOT_THE_FLEETS.includes(name)))
      yield { name: `records/${table}.jsonl`, input: linesOf(table) };
    const files = [...paths].map((path) => ({ path }));
    yield* zipEntries(withBytes(files, job), withItsEnding);
  }
  return zipped(`Middlewatch archive ${today}`, contents());
}
