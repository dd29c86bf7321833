import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findDates } from './dates.js';
import { readInvoice } from './invoice.js';
import { plainLine } from './lines.js';
import { joinRows } from './rows.js';

const read = (text, known) => readInvoice(text.replaceAll(' | ', '\n'), known);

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
    expect(read(text)).toMatchObject({ supplier, currency, date: '2026-04-03', cents: 165_984 });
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
    ['a long number that lost its decimal mark', 'Beer € 68,80 | Totaal 107,20 | Te betalen €10729', 10_720],
    ['a label misread by a letter', 'Rope 12.00 | Wax 31.00 | Toial 44.00', 4400],
    ['the card line alone', 'Rope 12.00 | Wax 31.00 | Kartica 44.00', 4400],
    ['the cash line alone', 'Rope 12.00 | ~q 44.00 | Cash 44.00', 4400],
    ['cash and change with no labels', 'Xq $23.80 | Bi $25.00 | Hi $1.20', 2380],
    ['a later loyalty balance', 'Total 12.40 | Visa 12.40 | Total in your club 340.00', 1240],
    ['an earlier balance', 'Total 110.00 | Previous balance 500.00 | Total due 610.00', 11_000],
    ['a currency with no decimals', 'Nasi 45.000 | Total 185.000 | Cash 200.000 | Change 15.000', 18_500_000],
    ['thousands set apart by a space', 'Total NOK 185 000.00', 18_500_000],
    ['lakhs', 'Total ₹1,23,456.50', 12_345_650],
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
    ['a date that runs into its time', '2026-04-0309:30'],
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

  it.each([
    ['Total CHF 120.00 | MwSt 8.99', 'CHF'],
    ['Total due NOK 185,000.00', 'NOK'],
    ['Totalt kr 1 250,00 | Herav mva 250,00', 'NOK'],
    ['Tel +46 8 123 45 67 | Totalt 617,00 kr', 'SEK'],
    ['Halifax NS B3J 3S8 | HST 1.50 | Total $11.50', 'CAD'],
    ['Total EC$120.00', 'XCD'],
    ['KDV 80,00 | TOPLAM 480,00', 'TRY'],
    ['Total 4,850.00 MAD', 'MAD'],
    ['合計 ¥1,250', 'JPY'],
    ['OIB 12345678901 | 03.04.2026 | Ukupno 28,00', 'EUR'],
    ['COFFEE CUP 2.50 | GEL PEN 4.00 | Total $6.50', 'USD'],
    ['Bill to: | George Town, Cayman Islands | Total $650.00', 'USD'],
    ['Total 617,00 kr', undefined],
  ])('names the currency of %s', (text, currency) => {
    expect(read(text).currency).toBe(currency);
  });

  it.each([
    ['Total 9.30 | Mastercard 9.30', 'expense'],
    ['Factura simplificada | Total 9,30', 'expense'],
    ['Invoice 12 | Total 9.30 | Balance due 0.00', 'expense'],
    ['Invoice 12 | Total 9.30 | To be paid within 30 days | Authorised signature', 'invoice'],
    ['Facture 12 | Échéance 03/05/2026 | Paiement par virement 9,30 | Total TTC 9,30', 'invoice'],
    ['CREDIT NOTE | For invoice 12 | Total 9.30', 'refund'],
    ['Returned pump -£9.30 | Total -£9.30', 'refund'],
    ['Total £9.30 | Visa -£9.30 | No refund without a receipt', 'expense'],
    ['Total ------9.30', undefined],
  ])('tells what kind of paper %s is', (text, kind) => {
    expect([read(text).kind, read(text).cents]).toEqual([kind, 930]);
  });

  it('reads the number, due date and tax of a bill, and doubts nothing that is plain', () => {
    expect(
      read(
        'Quay Pumps Ltd | Invoice No: QP-88 | Invoice date 23/04/2026 | Due date 23/05/2026 | Subtotal £100.00 | VAT 20% £20.00 | Total £120.00',
      ),
    ).toEqual({
      supplier: 'Quay Pumps Ltd',
      kind: 'invoice',
      invoiceNumber: 'QP-88',
      date: '2026-04-23',
      dueDate: '2026-05-23',
      cents: 12_000,
      taxCents: 2000,
      currency: 'GBP',
    });
    expect(read('Invoice 23 April 2026 | VAT 3.10 | Total 120.00')).not.toHaveProperty('invoiceNumber');
    expect(read('VAT 3.10 | Total 120.00')).not.toHaveProperty('taxCents');
  });

  it('doubts a total that has a close rival, and offers that', () => {
    expect(read('Total 39.35 | Amount 59.35')).toEqual({
      cents: 5935,
      otherCents: [3935],
      doubts: ['cents'],
    });
    expect(read('Rope 12.00 | Wax 30.00')).toEqual({ otherCents: [3000, 1200] });
  });

  it('takes no date that lies ahead', () => {
    expect(read('Date 01/06/2027 | Total €9.30', { today: '2027-01-09' }).date).toBe('2027-01-06');
    expect(read('Date 21/06/2027 | Total €9.30', { today: '2027-01-09' }).date).toBeUndefined();
  });

  it('prefers a supplier that the fleet knows, but not for an item or a trade', () => {
    const known = { suppliers: ['Northquay Chandlery Ltd', 'Shell', 'Marina'] };
    const supplierOf = (text) => read(`${text} | Total 9.30`, known).supplier;
    expect(supplierOf('Fine Ropes Since Always | NORTHOUAY CHANDLERY')).toBe('Northquay Chandlery Ltd');
    expect(supplierOf('Gull Stores | Shell pasta   9.30')).toBe('Gull Stores');
    expect(supplierOf('Marina di Olbia')).toBe('Marina di Olbia');
  });

  it('reads back any total of a plain slip, however it is spelt', () => {
    const locales = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 999_999_999 }), locales, (cents, locale) => {
        const printed = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(read(`Gull Stores | Total ${printed} EUR`)).toMatchObject({ cents, currency: 'EUR' });
      }),
      { seed: 19 },
    );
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
