import { z } from 'zod';
import { dependingOn, typedAmount } from '../finance/typedValues.js';
import { checkOn, date, id, optional, text, time } from '../tables/fields.js';

const any = () => true;
const isCash = ({ kind }) => kind === 'cash';

/**
 * Each kind of transfer is the same record, with a short form of its own.
 * `from` and `to` pick the accounts that each end offers. An end without one is outside: the owner, or a charterer.
 */
export const TRANSFER_KINDS = {
  moneyIn: { label: 'Money in', detail: 'From the yacht’s owner or a charterer', to: any },
  topUp: { label: 'Top-up', detail: 'From one account to another, such as a card', from: any, to: any },
  withdrawal: {
    label: 'Withdrawal',
    detail: 'Cash from a card or bank',
    from: (each) => !isCash(each),
    to: isCash,
  },
  advance: { label: 'Advance', detail: 'Cash for someone’s float', from: any, to: isCash },
  return: { label: 'Return', detail: 'Cash handed back from a float', from: isCash, to: any },
  exchange: { label: 'Exchange', detail: 'One currency for another', from: any, to: any },
  moneyOut: { label: 'Money back', detail: 'To the yacht’s owner or a charterer', from: any },
};

export const mayHaveFee = (kind) => ['topUp', 'withdrawal', 'exchange'].includes(kind);

export const feeIdOf = (transferId) => `fee_${transferId}`;

/** The currencies `[sent, received]`, as far as the ends are chosen. Money from outside comes as the account has it. */
export function currenciesOf({ fromAccountId, toAccountId }, accounts) {
  const [from, to] = [fromAccountId, toAccountId].map((accountId) => accounts.get(accountId)?.currency);
  return [from ?? to, to ?? from];
}

/** The names `[from, to]`. */
export const endsOf = ({ fromAccountId, toAccountId, charterId }, nameOf) =>
  [fromAccountId, toAccountId].map((accountId) => {
    if (accountId) return nameOf('moneyAccounts', accountId, 'another account');
    return charterId ? nameOf('charters', charterId) : 'the owner';
  });

/** Gives a transfer's fields, with the `feeCents` and `feeCategoryId` of a fee. `accounts` is a Map by id. */
export const transferForm = ({ kind, accounts, locale }) =>
  dependingOn((values) => {
    const [sentIn, receivedIn] = currenciesOf(values, accounts);
    const end = (side) => (TRANSFER_KINDS[kind][side] ? id('Choose an account') : optional(id()));
    return z
      .object({
        fromAccountId: end('from'),
        toAccountId: end('to'),
        charterId: optional(id()),
        sent: typedAmount(locale, sentIn),
        received: sentIn === receivedIn ? z.any() : typedAmount(locale, receivedIn),
        feeCents: optional(typedAmount(locale, sentIn)),
        feeCategoryId: values.feeCents.trim() ? id('Choose a category') : z.any(),
        date: date(),
        note: optional(text(500)),
        movedAt: optional(time()),
      })
      .check(
        checkOn(
          'toAccountId',
          (ends) => ends.fromAccountId === ends.toAccountId && 'Choose two different accounts',
        ),
      )
      .transform(({ sent, received, ...rest }) => ({
        ...rest,
        kind,
        sent: { cents: sent, currency: sentIn },
        received: { cents: sentIn === receivedIn ? sent : received, currency: receivedIn },
      }));
  });
