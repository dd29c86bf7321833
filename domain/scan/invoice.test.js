import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findDates } from './dates.js';
import { readInvoice } from './invoice.js';
import { plainLine } from './lines.js';
import { joinRows } from './rows.js';

const read = (text) => readInvoice(text.replaceAll(' | ', '\n'));

describe('readInvoice', () => {
  it.each([
    [
      'INVOICE | Quay Pumps Ltd | Bill to: | Blue Hull Ltd | Due date 03/05/2026 | Invoice date 03/04/2026 | Subtotal £1,383.20 | VAT 20% £276.64 | Total £1,659.84',
      'Quay Pumps Ltd',
      'GBP',
    ],
    [
      'Keel Supply Inc. | Miami, FL 33101 | 04/03/26 14:20 | Tax $93.95 | TOTAL $1,659.84 | Cash $1,700.00 | Change $40.16',
      'Keel Supply Inc.',
      'USD',
    ],
    [
      'Voilerie du Quai SARL | Facture du 3 avril 2026 | Total HT 1 383,20 € | Total TVA 276,64 € | Total TTC 1 659,84 €',
      'Voilerie du Quai SARL',
      'EUR',
    ],
    [
      'Cantiere Azzurro S.r.l. | Fattura n. 12 del 3 aprile 2026 | Totale imponibile 1.360,52 | IVA 22% 299,32 | Totale da pagare € 1.659,84',
      'Cantiere Azzurro S.r.l.',
      'EUR',
    ],
    [
      'Náutica del Muelle, S.L. | Fecha: 3 de abril de 2026 | Base imponible 1.371,77 | Importe total 1.659,84 EUR',
      'Náutica del Muelle, S.L.',
      'EUR',
    ],
    [
      'Hafenwerft GmbH | Lieferdatum 01.04.2026 | Rechnungsdatum 03.04.2026 | Summe netto 1.394,82 | Gesamtbetrag | 1.659,84 €',
      'Hafenwerft GmbH',
      'EUR',
    ],
    [
      'Scheepswerf Noord B.V. | Factuurdatum 3-4-2026 | Subtotaal € 1.371,77 | BTW 21% € 288,07 | Te betalen € 1.659,84',
      'Scheepswerf Noord B.V.',
      'EUR',
    ],
  ])('reads %s', (text, supplier, currency) => {
    expect(read(text)).toEqual({ supplier, currency, date: '2026-04-03', cents: 165_984 });
  });

  it.each([
    ['a spaced label', 'T O T A L 68,20 | Total por comensal 34,10', 6820],
    ['letters for digits', 'Tota] 1O.5O', 1050],
    ['cash less change', 'Xq~ 6?,45 | Bar 70,00 | Zuriick 8,55', 6145],
    ['the sum of the items', 'Tea 3.70 | Bun 3.40 | Take away 7.10 | Win £500', 710],
    ['the tax that it holds', 'Parken 7,50 € | enth. MwSt 19% 1,20 €', 750],
    ['a line that goes on to its tax', 'Summe 89,90 € 5,88 €', 8990],
    ['a line that goes on to the cash', 'Total 12.00 Cash 20.00', 1200],
    ['suggested tips', 'Total 78.20 | 25% (Tip $18.00 Total $96.20)', 7820],
    ['a deposit', 'Total TTC 4 380,00 | Acompte 1 500,00 | Reste à payer 2 880,00', 438_000],
    ['items alone', 'Rope 12.00 | Wax 30.00', undefined],
  ])('gets the total from %s', (_, text, cents) => {
    expect(read(text).cents).toBe(cents);
  });

  it.each([
    [
      'a hotel bill',
      'Arrival 01/04/2026 | 01/04/2026 Room 90.00 | 02/04/2026 Room 90.00 | 03/04/2026 Visa 180.00',
    ],
    ['headings', 'Auftrag vom Lieferdatum Datum | 20.03.2026 30.03.2026 03.04.2026'],
    ['the foot of a till roll', 'Change due 0.00 | 03/04/2026'],
    ['a taxi’s clock', 'Start 03/04/26 22:10'],
    ['a till on American settings', 'Order #41 4/3/2026 1:07 PM | Total £9.30'],
    ['a day that is also spelt out', 'Date 04/03/2026 | Printed 3 Apr 2026 | Total €9.30'],
    ['a bill for a period', '01.03.2026 - 31.03.2026 | Return by 03.07.2026 | 03.04,2026'],
  ])('gets the date from %s', (_, text) => {
    expect(read(text).date).toBe('2026-04-03');
  });

  it.each([
    ['SE ae Nn | Welcome to | Gull Coffee', 'Gull Coffee'],
    [
      'Käufer: | Blue Hull AG | Kai 12345 | Lager 54321 | Verkäufer: | Name: Lieferwerk Süd',
      'Lieferwerk Süd',
    ],
    ['Chart Labs, Inc. Bill to | Blue Hull GmbH', 'Chart Labs, Inc.'],
    ['~~ 8 | www.quayside.co.uk', 'Quayside'],
  ])('gets the supplier from %s', (text, supplier) => {
    expect(read(`${text} | Total 9.30`).supplier).toBe(supplier);
  });

  it('takes £ for € on a French bill, unless it says GBP', () => {
    expect(read('TVA 1,55 | Total 9,30 £').currency).toBe('EUR');
    expect(read('TVA 1,55 | Total 9,30 £ GBP').currency).toBe('GBP');
  });

  it('trusts a code over the bill’s country, and the country over a stray sign', () => {
    expect(read('Miami, FL 33101 | Prices in EUR | Total 9.30').currency).toBe('EUR');
    expect(read('Brot $1 2,00 | Summe 9,30').currency).toBe('EUR');
  });

  it('names no currency for a bill in one that the app does not keep', () => {
    expect(read('Total CHF 120.00 | MwSt 8.99')).toEqual({ cents: 12_000 });
  });

  it('finds nothing in nothing, and survives any text', () => {
    expect(readInvoice('')).toEqual({});
    expect(read('~~ ,. | i l ! | 3 8')).toEqual({});
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => Object.values(readInvoice(text)).every(Boolean)),
    );
  });
});

describe('findDates', () => {
  it.each([
    '2026-08-01',
    '1er août 2026',
    '1. August 2026',
    '01-AUG-26',
    "1 Aug'26",
    'Aug 1st, 2026',
    '01 AUG/AOÛT 2026',
    '1 de agosto de 2026',
    '1. 8. 2026',
  ])('reads %s', (text) => {
    expect(findDates([plainLine(`Issued: ${text}`)])).toEqual([
      { date: '2026-08-01', line: 0, before: 'issued: ' },
    ]);
  });

  it('skips telephone numbers and days that do not exist', () => {
    expect(findDates(['tel 04.12.10.22.33', '31/02/2026'])).toEqual([]);
  });

  it('reads every date the way round that one of them shows', () => {
    expect(findDates(['03/04/2026 to 03/28/2026']).map(({ date }) => date)).toEqual([
      '2026-03-04',
      '2026-03-28',
    ]);
  });
});

it.each([0, 0.08])('joins the two ends of each row at a tilt of %d', (tilt) => {
  function line(text, left, row) {
    const top = row * 30 + left * tilt;
    return {
      text,
      frame: { left, top, width: 100, height: 20 + 100 * tilt },
      cornerPoints: [
        { x: left, y: top },
        { x: left + 100, y: top + 100 * tilt },
      ],
    };
  }
  expect(
    joinRows([line('12.00', 500, 1), line('VAT', 0, 0), line('Total', 0, 1), line('2.00', 500, 0)]),
  ).toBe('VAT 2.00\nTotal 12.00');
});
