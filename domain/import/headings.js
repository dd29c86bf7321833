// What people and banks call their columns, in lower case and without accents. English, French, Italian, Spanish,
// German and Dutch come first in each.
import { nameKey } from '../search.js';

/** "RunningBalance" and "Libellé/Détail" as "running balance" and "libelle detail". */
export const wordsOf = (text = '') =>
  nameKey(text.slice(0, 200).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[\s!-/:-@[-`{-~°º€£]+/g, ' ')
    .trim();

/** Any of these as whole words. A star stands for the rest of a word, and a hyphen for a space. */
const anyOf = (...lists) => lists.join(' ').replaceAll(' ', '|').replaceAll('*', '\\S*').replaceAll('-', ' ');
export const holding = (...lists) => new RegExp(`(^| )(${anyOf(...lists)})( |$)`);
export const exactly = (...lists) => new RegExp(`^(${anyOf(...lists)})$`);

export const DATE = holding(
  'dates? day when datetime timestamp created posted jour data giorno fecha dia *datum tag buchung buchungstag wertstellung dag',
  '*dato *dag datuma *paiva tarih* дата',
);
export const AMOUNT = holding(
  'amounts? amt sum total value net gross cost price montant somme prix importo totale costo importe monto cantidad',
  '*betrag umsatz summe netto brutto kosten *bedrag totaal valor belopp belob belop kwota castka osszeg summa suma maara tutar сумма',
);
export const DEBIT = holding(
  'debits? dr out withdrawals? outflows? spent charges? depenses? sorties? dare uscit* addebit* debe debitos? cargos? gastos?',
  'soll belastung* lastschrift* *ausgang ausgaben? af debet uit uitgaven? afschrijving* ut uttag расход',
);
export const CREDIT = holding(
  'credits? cr (money|paid|amount|cash)-in ^in$ deposits? inflows? received recettes? entrees? avere entrat* accredit* haber creditos?',
  'abonos? ingresos? haben gutschrift* *eingang einnahmen? bij bijschrijving* inkomsten kredit inn insattning приход',
);
export const BALANCE = holding(
  '*balance bal solde *saldo* disponible kontostand *egyenleg zustatek bakiye остаток',
);
export const CURRENCY = holding(
  'currency ccy curr? devise monnaie monn divisa valuta moneda *wahrung *waehrung whg munt* moeda waluta mena devizanem валюта',
);
export const FEE = holding(
  'fees? charges? commissions? frais commission* comision* gebuhr* gebuehr* kosten costo',
);
export const TAX = holding('tax taxes vat gst tva iva mwst ust *steuer btw');
/** Of the amount before it was converted, or of its rate. */
export const FOREIGN = holding(
  'orig* foreign local instructed exchange fx rate etranger* taux cours ester[ao] cambio extranjer* *ursprung* fremd* *kurs',
  'vreemde oorspr* *koers utl',
);
export const STATUS = holding('*status state statut etat stato estado');
export const PARTY = holding(
  'name payee payer merchant supplier vendor counterparty counter-party beneficiary paid-to shop nom fournisseur beneficiaire tiers commercant',
  'nome fornitore beneficiario esercente controparte nombre proveedor comercio *empfanger* *empfaenger* auftraggeber* begunstigter',
  'beguenstigter zahlungspflichtige* lieferant handler naam leverancier tegenpartij begunstigde',
);
export const NOTE = holding(
  'desc description* details? narrative narration particulars memo notes? remarks? comments? item title label reason libelle* objet motif communication',
  'commentaires? descrizione causale dettagli* descripcion concepto detalles? notas? observaciones *zweck *text beschreibung bemerkung*',
  'notiz* omschrijving* mededeling* toelichting opmerking* descricao historico *tekst opis* tytul',
);
/** A column of numbers or codes, whatever else its heading says. */
export const IDENTIFIER = holding('id no nr num number numero *nummer iban bic code account konto card');

/** What a row of sums is called. */
export const SUM = holding(
  'totals? subtotals? sum totaux total[ei] totales *summe* gesamt* *totaal balance solde *saldo* kontostand',
);
