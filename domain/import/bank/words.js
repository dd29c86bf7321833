// What a statement's cells say, as `wordsOf` gives them.
import { exactly, holding } from '../headings.js';

const OUT = exactly(
  'd db dr dbit deb debit debited out outgoing withdrawal purchase expense depense sortie dare addebito uscita debe debito cargo gasto',
  's soll belastung ausgang ausgabe af debet uit',
);
export const IN = exactly(
  'c cr crdt cre credit credited in incoming deposit refund income recette entree avere accredito entrata haber credito abono ingreso',
  'h haben gutschrift eingang einnahme bij k kredit',
);

/** -1 for a cell that says money out, and 1 for money in. */
export const sideIn = (cell, words) =>
  ((cell === '-' || OUT.test(words)) && -1) || ((cell === '+' || IN.test(words)) && 1) || undefined;

export const UNBOOKED = holding(
  'pending unposted uncleared authori[sz]ed authori[sz]ation hold reserved scheduled processing declined denied rejected failed cancell?ed reverted',
  'voided expired not-booked attente en-cours a-venir annulee? refusee? rejetee? renvoyee? echouee? echec sospeso attesa annullat[ao] rifiutat[ao]',
  'non-contabilizzat[ao] autorizzat[ao] pendiente retenid[ao] rechazad[ao] cancelad[ao] anulad[ao] revertid[ao] vorgemerkt* offen ausstehend*',
  'nicht-gebucht* abgelehnt storniert fehlgeschlagen afwachting behandeling gereserveerd geweigerd geannuleerd mislukt pendente reserver[ae]t reservert',
);
export const BOOKED = holding(
  'booked posted completed? cleared reconciled settled executed processed issued confirmed success* paid termine* comptabilise* execute* completat[ao] contabilizzat[ao] eseguit[ao]',
  'completad[ao] contabilizad[ao] gebucht* abgeschlossen ausgefuhrt geboekt voltooid verwerkt',
);

const balanceNamed = (...lists) =>
  new RegExp(`${exactly(...lists).source.slice(0, -1)}( (as|of|at|on|au|al|del|am|vom|per|op|\\d+))*$`);

export const OPENING = balanceNamed(
  '(opening|beginning|starting|previous|initial)-balance (balance-)?brought-forward balance-(b-f|forward) solde-(initial|precedent) ancien-solde',
  'saldo-(contabile-)?(iniziale|inicial|anterior|precedente) anfangssaldo saldovortrag startsaldo alter-(kontostand|saldo) beginsaldo',
);
export const CLOSING = balanceNamed(
  '(closing|ending|final|new)-balance (balance-)?carried-forward balance-c-f solde(-final)? nouveau-solde saldo(-contabile)?(-finale?)?',
  's-a-l-d-o saldo-d[eo]l?-dia endsaldo schlusssaldo neuer-saldo (neuer-)?kontostand eindsaldo',
);

/** What a card's statement calls the payment of its bill. */
export const REPAYMENT = holding(
  'thank-you thankyou payment-received autopay merci paiement-recu grazie gracias pago-recibido dank ihre-zahlung bedankt',
);
export const SPENDING = holding(
  'purchase sale withdrawal atm pos debit card-payment fee achat retrait prlv prelevement acquisto prelievo addebito compra cargo',
  '*lastschrift kartenzahlung abbuchung betaalautomaat incasso',
);
export const INCOME = holding(
  'deposit salary payroll refund return salaire remboursement remise stipendio accredito rimborso nomina abono ingreso devolucion',
  'gutschrift gehalt salaris',
);
