import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readStatement } from '../../domain/import/statement.js';
import { Refusal } from '../../domain/refusal.js';
import { anyDamaged } from '../support/damage.js';
import { workbookOf } from '../support/workbook.js';

const read = (content, options) => readStatement(Buffer.from(content), options);
const figuresOf = ({ lines, question }) =>
  lines?.map(({ date, cents }) => `${date} ${cents}`).sort() ?? question;

const FIGURES = ['2026-03-02 -123450', '2026-03-14 -990', '2026-03-15 200000'];

const ofxLine = (type, day, amount) =>
  `<STMTTRN>\n<TRNTYPE>${type}\n<DTPOSTED>202603${day}000000[-3:GMT]\n<MEMO>\n<TRNAMT>${amount}\n<NAME>B&Q <![CDATA[Café]]>\n</STMTTRN>`;
const camtEntry = (day, amount, side, status = 'BOOK') =>
  `<Ntry><Amt Ccy="EUR">${amount}</Amt><CdtDbtInd>${side}</CdtDbtInd><Sts><Cd>${status}</Cd></Sts><BookgDt><Dt>2026-03-${day}+02:00</Dt></BookgDt></Ntry>`;
const camtBalance = (type, amount) =>
  `<Bal><Tp><CdOrPrtry><Cd>${type}</Cd></CdOrPrtry></Tp><Amt Ccy="EUR">${amount}</Amt><CdtDbtInd>CRDT</CdtDbtInd><Dt><Dt>2026-03-31</Dt></Dt></Bal>`;

const FILES = {
  'titles, a footer and decimal commas, newest first':
    'Konto;DE12\nSaldo vom 16.03.2026;855,60 EUR\n\nBuchungstag;Empfänger;Saldo;Betrag (€)\n15.03.26;Eigner;855,60;2.000,00\n\n14.03.26;Café, Bar;-1.144,40;-9,9\n02.03.26;Werft;-1.134,50;1.234,50-\nSumme;;;755,60',
  'debit and credit columns':
    'Date,Payee,Paid out,Paid in\r02 Mar 2026,Yard,"1,234.50",\r14-MAR-26,TOTAL,9.90,-\r"March 15, 2026",Owner,,2\'000',
  'a column that says which':
    'Datum\tNaam\tAf Bij\tBedrag\n20260302\tWerf\tAf\t1234,50\n20260314\tBar\tAf\t9,90\n20260315\tEigenaar\tBij\t2000,00',
  'a mark on credits alone, and pending lines':
    'Fecha|Concepto|Importe\nPendiente|Taxi|5,00\n2 de marzo de 2026|Varadero|1 234,50\n14 mar 2026|Bar|9,90\n15 mar 2026|Pago|2 000,00 CR',
  'no header, and a balance before each line':
    '03/02/2026,1001,Yard,100.00,-1234.50\n03/14/2026,1002,Bar,-1134.50,(9.90)\n03/15/2026,1003,Owner,-1144.40,+2000',
  'fees, states and a second currency':
    'Started Date,Completed Date,Amount,Fee,Currency,State\n2026-03-01 10:00,2026-03-02 09:00,-1230,4.50,EUR,COMPLETED\n2026-03-14,2026-03-14,-9.9,0,EUR,COMPLETED\n2026-03-14,2026-03-14,-7,0,USD,COMPLETED\n2026-03-14,2026-03-14,-8,0,EUR,DECLINED\n2026-03-15,2026-03-15,2000,0,EUR,COMPLETED\n2026-03-16,,-3,0,EUR,',
  'the amounts of purchases abroad':
    'Data,Importo originale,Valuta,Importo\n02/03/2026,-1400.00,USD,-1234.50\n14/03/2026,-9.90,EUR,-9.90\n15/03/2026,2000.00,EUR,2000.00',
  'a workbook with a cover sheet': workbookOf({
    Cover: [['Relevé']],
    March: [
      ['Date', 'Libellé', 'Montant'],
      [46083, 'Chantier', -1234.5],
      [46095, 'Bar', -9.899999999999],
      [46096, 'Armateur', 2000],
    ],
  }),
  OFX: `OFXHEADER:100\n<OFX><STMTRS><CURDEF>EUR<BANKTRANLIST>${ofxLine('DEBIT', '02', '-1234,50')}${ofxLine('POS', 14, '-9.900')}${ofxLine('DEP', 15, '+2000')}</BANKTRANLIST></STMTRS></OFX>`,
  CAMT: `<Document><BkToCstmrStmt><Stmt>${camtBalance('OPBD', 100)}${camtBalance('CLBD', 855.6)}${camtEntry('02', 1234.5, 'DBIT')}${camtEntry(14, 9.9, 'DBIT')}${camtEntry(15, 2000, 'CRDT')}${camtEntry(16, 5, 'DBIT', 'PDNG')}</Stmt></BkToCstmrStmt></Document>`,
};
const [GERMAN, , , SPANISH, BARE, WITH_FEES] = Object.values(FILES);

test.each(Object.entries(FILES))('reads %s', async (_, content) => {
  expect(figuresOf(await read(content, { currency: 'EUR' }))).toEqual(FIGURES);
});

test.each([
  ['Windows’ code page', Buffer.from(GERMAN.replace('€', 'EUR'), 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${GERMAN}`, 'utf16le')],
])('decodes %s', async (_, bytes) => {
  expect((await read(bytes)).lines[1].description).toBe('Café, Bar');
});

test('counts what it leaves out', async () => {
  expect(await read('Date,Amount\n2026-03-02,\n2026-03-03,-1.25E+03')).toMatchObject({
    lines: [{ cents: -125_000 }],
    blank: [2],
  });
  expect(await read(WITH_FEES, { currency: 'EUR' })).toMatchObject({ pending: 2, foreign: 1 });
  expect(await read(GERMAN, { currency: 'USD' })).toMatchObject({ lines: [], foreign: 3 });
  for (const content of [SPANISH, FILES.CAMT]) expect((await read(content)).pending).toBe(1);
});

test('checks its reading against the balances', async () => {
  for (const content of [GERMAN, BARE, FILES.CAMT])
    expect(await read(content)).toMatchObject({ check: { agrees: true }, closing: { cents: 85_560 } });
  expect((await read(GERMAN.replace('-9,9', '-99'))).check).toEqual({ agrees: false, row: 7 });
  const stated =
    'Date,Text,Amount\n2026-03-01,Opening balance,10.00\n2026-03-02,Bar,-4.00\n2026-03-31,Closing balance,6.00';
  expect(await read(stated)).toMatchObject({ lines: [{ cents: -400 }], check: { agrees: true } });
});

test('takes no amount for a balance because it happens to step like one', async () => {
  const content =
    'Date,Amount,Currency,Original amount\n2026-03-02,-9.20,USD,10.00\n2026-03-03,-5.00,EUR,5.00';
  const { lines, closing } = await read(content, { currency: 'EUR' });
  expect([lines.length, closing]).toEqual([2, undefined]);
});

describe('asks rather than guesses', () => {
  test.each([
    ['dateOrder', 'Date,Amount\n01/02/2026,-5', 'mdy', '2026-01-02 -500'],
    ['purchasesPositive', 'Date,Amount\n2026-01-02,5', true, '2026-01-02 -500'],
    ['decimalMark', 'Date;Amount\n2026-01-02;-1.234', ',', '2026-01-02 -123400'],
    ['currency', 'Date,Amount\n2026-01-02,-€5\n2026-01-03,-£6', 'GBP', '2026-01-03 -600'],
    ['columns', '2026-01-02,-5.00,-6.00', { date: 0, amount: 2 }, '2026-01-02 -600'],
  ])('for %s', async (option, content, answer, line) => {
    expect((await read(content)).ask).toBe(option);
    expect(figuresOf(await read(content, { [option]: answer }))).toEqual([line]);
  });

  test('when a card’s repayment is its only minus', async () => {
    const { ask, examples } = await read('Date,Description,Amount\n2026-01-02,PAYMENT - THANK YOU,-300.00');
    expect([ask, examples[0].cells[2]]).toEqual(['purchasesPositive', '-300.00']);
  });

  test.each([
    ['2026-01-03,Bar,five', 'Row 3 has “five” for an amount.'],
    ['2026-02-30,Bar,-5.00', 'Row 3 has “2026-02-30” for a date.'],
    ['2026-01-03,Bar,-5,50', 'Row 3 has an amount that a comma has cut in two.'],
  ])('at the row %s', async (row, question) => {
    expect(
      figuresOf(await read(`Date,Text,Amount\n2026-01-02,Yard,-1.00\n${row}\n2026-03-04,Taxi,-2.00`)),
    ).toBe(question);
  });
});

test.each([
  [/over 20 MB/, () => Buffer.alloc(21 * 2 ** 20)],
  [/over 50,000 rows/, () => '2026-01-02,-5.00\n'.repeat(50_001)],
  [/over 50,000 rows/, () => workbookOf({ Far: '<row r="999999"><c r="A999999"><v>1</v></c></row>' })],
  [/unpacks to far more/, () => workbookOf({ Vast: ' '.repeat(101 * 2 ** 20) })],
  [/cut short/, () => FILES.OFX.slice(0, -20)],
  [/opens a quotation mark/, () => 'Date,Text,Amount\n2026-01-02,"Yard,-1\n2026-01-03,Bar,-2'],
  [/cannot be read/, () => '%PDF-1.7'],
])('refuses a file, saying %s', (message, make) => expect(read(make())).rejects.toThrow(message));

test('a damaged file gives lines, a question or a refusal', async () => {
  const holds = fc.asyncProperty(anyDamaged(Object.values(FILES)), async (bytes) => {
    const outcome = await read(bytes, { currency: 'EUR' }).catch((error) => error);
    if (outcome instanceof Error) return void expect(outcome).toBeInstanceOf(Refusal);
    const isWhole = ({ date, cents }) => /^\d{4}-\d\d-\d\d$/.test(date) && Number.isSafeInteger(cents);
    expect(outcome.ask ?? outcome.lines.every(isWhole)).toBeTruthy();
  });
  await fc.assert(holds, { seed: 22, numRuns: 2000 });
});
