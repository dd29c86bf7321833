import { refuseIf } from '../../refusal.js';
import { plainCents } from '../amounts.js';
import { dateOf } from '../dates.js';
import { DAMAGED } from '../limits.js';
import { findAll, textIn } from '../markup.js';
import { askForSign } from '../questions.js';
import { descriptionOf, joinStatements } from './lines.js';

const MONEY_OUT = /^(DEBIT|POS|ATM|CHECK|DIRECTDEBIT)$/i;
const MONEY_IN = /^(CREDIT|DEP|DIRECTDEP|INT|DIV)$/i;

function dateIn(node, name) {
  const [, ...figures] = /^(\d{4})-?(\d\d)-?(\d\d)/.exec(textIn(node, name)) ?? [];
  return figures.length > 0 ? dateOf(...figures) : undefined;
}

function lineOf(node, index) {
  const [date, amount] = [dateIn(node, 'DTPOSTED') ?? dateIn(node, 'DTUSER'), textIn(node, 'TRNAMT')];
  const cents = plainCents(amount);
  refuseIf(
    (!date || cents === undefined) &&
      `Line ${index + 1} of this statement has no readable ${date ? 'amount' : 'date'}.`,
  );
  const description = descriptionOf([textIn(node, 'NAME'), textIn(node, 'MEMO')]);
  return {
    date,
    cents,
    description,
    type: textIn(node, 'TRNTYPE'),
    row: { number: index + 1, cells: [date, description, amount] },
  };
}

/** The standard has money out negative, but some banks do not. */
function withSigns(lines, { purchasesPositive }) {
  const out = lines.filter(({ type, cents }) => cents && MONEY_OUT.test(type));
  if (out.length === 0 || out.some(({ cents }) => cents < 0) || !(purchasesPositive ?? askForSign(out[0])))
    return lines;
  const isSigned = lines.some(({ cents }) => cents < 0);
  return lines.map((line) =>
    !isSigned && MONEY_IN.test(line.type) ? line : { ...line, cents: -line.cents },
  );
}

function statementOf(node, options) {
  const currency = (textIn(node, 'CURDEF') || textIn(node, 'CURSYM')).toUpperCase();
  const [balance] = findAll(node, 'LEDGERBAL');
  const [booked, pending] = ['STMTTRN', 'STMTTRNP'].map((name) => findAll(node, name));
  // An amount outside any line means that a line has lost its start or its end.
  refuseIf(findAll(node, 'TRNAMT').length > booked.length + pending.length && DAMAGED);
  refuseIf(booked.some((line) => findAll(line, 'STMTTRN').length > 0) && DAMAGED);
  return {
    account: textIn(node, 'ACCTID'),
    currency,
    lines: withSigns(booked.map(lineOf), options).map((line) => ({ ...line, currency })),
    pending: pending.length,
    closing: { date: dateIn(balance, 'DTASOF'), cents: plainCents(textIn(balance, 'BALAMT')) },
  };
}

export function readOfx(markup, options) {
  const statements = findAll(markup, 'STMTRS', 'CCSTMTRS', 'INVSTMTRS');
  refuseIf(statements.length === 0 && 'This OFX file holds no statement.');
  return joinStatements(
    statements.map((node) => statementOf(node, options)),
    options,
  );
}
