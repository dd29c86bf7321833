import { randomBytes, randomUUID } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';
import { textPdf } from '../../dev/sample/pdf.js';
import { filePath, typeOfBytes } from '../../domain/files.js';
import { call, command, save } from '../support/calls.js';
import { downloaded, exported } from '../support/exports.js';
import { createFleet } from '../support/fleet.js';
import { pagesOf } from '../support/pdfText.js';

const NAMES = ['寿司さくら', '臺灣船舶', '서울수산', 'เรือ', 'जल', 'ים'];
const month = '2026-03';
const today = '2026-04-02';

let fleet;
let bill;

const report = async (more) =>
  pagesOf(
    await downloaded(fleet.yachtOwner, {
      kind: 'report',
      vesselId: fleet.halcyon.id,
      month,
      today,
      currency: 'EUR',
      withReceipts: false,
      ...more,
    }),
  );

beforeAll(async () => {
  fleet = await createFleet({ also: ['bookkeeper', 'yachtOwner'] });
  const vesselId = fleet.halcyon.id;
  async function entry(day, fields, bytes, type) {
    const id = randomUUID();
    const receipt = bytes && { receiptPath: await fleet.putFile('expenses', id, await bytes, type) };
    return fleet.put('expenses', fleet.expense({ id, date: `${month}-0${day}`, ...receipt, ...fields }));
  }
  const photo = sharp({ create: { width: 60, height: 90, channels: 3, background: 'ivory' } }).webp();
  await entry(1, { supplier: 'Quay/Fuel: <b>' }, photo.toBuffer());
  bill = await entry(
    2,
    { kind: 'invoice', supplier: 'Yard', currency: 'GBP', cents: 100_000 },
    textPdf('Hull paint', ['Due now']),
    'pdf',
  );
  await entry(3, { kind: 'wage', categoryId: 'crew-wages', crewUserId: fleet.crew.id, cents: 300_000 });
  await entry(4, {
    note: NAMES.join(' / '),
    cents: 7000,
    receiptPath: filePath('expenses', 'lost', randomUUID(), 'jpg'),
  });
  await fleet.put('fxRates', { month, currency: 'GBP', baseCurrency: 'EUR', toBase: 1.25 });
  await fleet.put('budgets', { vesselId, month, categoryId: 'fuel', baseCurrency: 'EUR', cents: 150_000 });
  await fleet.put('remarks', { vesselId, month, text: 'A quiet month.' });
});

it('reports a month with its remarks, names in any script and numbered receipts, in another currency too', async () => {
  const [first, , entries, receipts, last] = await report({ withReceipts: true });
  expect(first).toMatch(
    /Test Fleet Halcyon.*Not closed.*€4,570\.00.*Fuel 1,570\.00 1,500\.00 −70\.00.*Yard €1,250\.00.*A quiet month\./,
  );
  expect(first).toMatch(/€70\.00 over budget €3,000\.00 had no budget.*Total 4,570\.00 1,500\.00 −70\.00/);
  for (const name of NAMES) expect(entries.replaceAll(' ', '')).toContain(name);
  expect(receipts).toMatch(/No\. 1 .*Quay\/ ?Fuel: <b> No\. 2 .*Hull paint Due now/);
  expect(last).toMatch(/No\. 4 .*This file is missing/);
  expect((await report({ currency: 'GBP' }))[0]).toContain('£3,656.00');
  await expect(report({ currency: 'USD' })).rejects.toThrow('USD rate missing for March 2026');
});

it('packs a period’s receipts under the names in its CSV, and no wage for someone who keeps the books', async () => {
  const { name, url } = await exported(fleet.bookkeeper, { kind: 'receipts', month, today, locale: 'en-GB' });
  const response = await fetch(url);
  const {
    'Entries.csv': csv,
    'Missing files.txt': missing,
    ...files
  } = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const [photo, pdf, lost, ...others] = Papa.parse(strFromU8(csv), { header: true }).data.map(
    (row) => row['Receipt files'],
  );
  expect([name, others, strFromU8(missing)]).toEqual([
    'Halcyon receipts, March 2026, without wages.zip',
    [],
    lost,
  ]);
  expect(decodeURIComponent(response.headers.get('content-disposition'))).toBe(
    `attachment;filename*=UTF-8''${name}`,
  );
  expect(photo).toMatch(/^2026-03-01 Quay-Fuel- -b- 250\.00 EUR \w+\.jpg$/);
  expect([photo, pdf].map((each) => typeOfBytes(files[`Receipts/${each}`]))).toEqual(['jpg', 'pdf']);
});

it('packs the whole fleet in several parts, and nothing of another', async () => {
  const [other, id, bytes] = [await createFleet({ empty: true }), randomUUID(), randomBytes(9_000_000)];
  const path = await fleet.putFile('documents', id, bytes, 'pdf');
  await fleet.put('documents', { id, vesselId: fleet.halcyon.id, filePath: path });
  const files = unzipSync(await downloaded(fleet.manager, { kind: 'fleet', today }));
  const idsIn = (table) =>
    strFromU8(files[`records/${table}.jsonl`])
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).id);
  expect([idsIn('expenses').length, idsIn('organisations'), bytes.equals(files[`files/${path}`])]).toEqual([
    4,
    [fleet.orgId],
    true,
  ]);
  expect(idsIn('users')).not.toContain(other.manager.id);
});

it('gives no link to an export that was cancelled', async () => {
  const { id } = await call(fleet.manager, 'startExport', { kind: 'fleet', today });
  await call(fleet.manager, 'followExport', { id, cancel: true });
  await expect(call(fleet.manager, 'followExport', { id })).rejects.toThrow('cancelled');
});

it('gives the same report for a closed month after a late entry, a late payment and new settings', async () => {
  await call(fleet.manager, 'closeMonth', { vesselId: fleet.halcyon.id, month });
  const atTheClose = await report();
  expect(atTheClose[0]).toMatch(/Closed on .* by Maria Keel/);
  await fleet.put('expenses', fleet.expense({ date: `${month}-30`, note: 'From sea' }));
  const results = [
    await command(fleet.captain, 'pay', {
      expenseId: bill.id,
      paymentId: 'p',
      cents: 100_000,
      date: `${month}-31`,
    }),
    await save(fleet.manager, 'categories', 'fuel', { name: 'Bunkers', department: 'Voyage' }),
    await save(fleet.manager, 'organisations', fleet.orgId, { baseCurrency: 'GBP' }),
  ];
  expect(results.filter(({ records }) => !records)).toEqual([]);
  expect(await report({ today: '2026-09-09' })).toEqual(atTheClose);
  expect((await report({ month: '2026-04', currency: 'GBP' })).at(-1)).toMatch(
    /30 Mar From sea Arrived after March 2026 was closed.*200\.00/,
  );
});
