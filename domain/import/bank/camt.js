import { sumOf } from '../../money.js';
import { refuseIf } from '../../refusal.js';
import { plainCents } from '../amounts.js';
import { dateOf } from '../dates.js';
import { findAll, nodeAt, textIn, textOf } from '../markup.js';
import { descriptionOf, joinStatements } from './lines.js';

const SIDES = { DBIT: -1, CRDT: 1 };

const centsOf = (node) =>
  plainCents(textOf(nodeAt(node, 'AMT')).replace('-', '')) * SIDES[textOf(nodeAt(node, 'CDTDBTIND'))];

const currencyOf = (node) => nodeAt(node, 'AMT')?.attributes.CCY;

function dateAt(node, name) {
  const [year, month, day] = textOf(nodeAt(node, name)?.children[0]).slice(0, 10).split('-');
  return day && dateOf(year, month, day);
}

const isBooked = (entry) =>
  !/PDNG|INFO|FUTR/.test(textOf(nodeAt(entry, 'STS', 'CD') ?? nodeAt(entry, 'STS')));

function lineOf(entry, index) {
  const [date, cents] = [dateAt(entry, 'BOOKGDT') ?? dateAt(entry, 'VALDT'), centsOf(entry)];
  refuseIf(
    (!date || Number.isNaN(cents)) &&
      `Entry ${index + 1} of this statement has no readable ${date ? 'amount' : 'date'}.`,
  );
  const parties = findAll(entry, cents < 0 ? 'CDTR' : 'DBTR').map((party) => textIn(party, 'NM'));
  const notes = findAll(entry, 'USTRD', 'ADDTLTXINF', 'ADDTLNTRYINF').map(textOf);
  return { date, cents, currency: currencyOf(entry), description: descriptionOf([...parties, ...notes]) };
}

function statementOf(node) {
  const entries = findAll(node, 'NTRY');
  const lines = entries.filter(isBooked).map(lineOf);
  const balances = (type) => findAll(node, 'BAL').filter((each) => type.test(textIn(each, 'CD')));
  const [opening, closing] = [balances(/OPBD|PRCD/)[0], balances(/CLBD/).at(-1)];
  const moved = sumOf(lines.map(({ cents }) => cents));
  return {
    account: textOf(findAll(nodeAt(node, 'ACCT', 'ID'), 'IBAN', 'ID')[0]),
    currency: currencyOf(closing ?? entries[0]),
    lines,
    pending: entries.length - lines.length,
    closing: Number.isNaN(centsOf(closing))
      ? undefined
      : { date: dateAt(closing, 'DT'), cents: centsOf(closing) + 0 },
    check: opening && closing && { agrees: centsOf(opening) + moved === centsOf(closing) },
  };
}

export function readCamt(markup, options) {
  const statements = findAll(markup, 'STMT', 'RPT', 'NTFCTN');
  refuseIf(statements.length === 0 && 'This CAMT file holds no statement.');
  return joinStatements(statements.map(statementOf), options);
}
