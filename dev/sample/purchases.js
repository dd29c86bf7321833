import { CURRENCIES } from '../../domain/currencies.js';
import { addDays } from '../../domain/dates.js';
import { shareOut } from '../../domain/money.js';
import { RATES, SPENDING } from './spending.js';

const FROM_ONE_SHOP = ['crew-provisions', 'guest-provisions', 'interior'];

const coinOf = (currency) => (CURRENCIES[currency].decimals === 0 ? 100 : 1);

/** What a bank takes in euros: a little more than the month's rate would say. */
export const chargeFor = ({ cents, currency }, random) => ({
  cents: Math.round(cents * RATES[currency] * (1 + random.int(5, 30) / 1000)),
  currency: 'EUR',
});

function splitOf({ categoryId, cents, currency }, random) {
  const categoryIds = [...new Set([categoryId, ...FROM_ONE_SHOP])].slice(0, random.int(2, 3));
  const coins = shareOut(
    cents / coinOf(currency),
    categoryIds.map((_, index) => (index ? random.int(1, 4) : 8)),
  );
  return { categoryIds, cents: coins.map((count) => count * coinOf(currency)) };
}

export function purchaseBy({ vesselId, captain, spenders, purse, localMoney }, date, random) {
  const { kind, categoryId, least, most, notes, suppliers } = random.pick(SPENDING);
  const byCrew = kind === 'expense' && spenders.length > 0 && random.chance(0.4);
  const isLocal = random.chance(0.12);
  const currency = random.pick(isLocal ? localMoney : purse);
  const amount = (least + (most - least) * random.next() ** 2) / (isLocal ? RATES[currency] : 1);
  const money = { cents: Math.round((amount * 100) / coinOf(currency)) * coinOf(currency), currency };
  const sometimes = (isPossible, share, make) => (isPossible && random.chance(share) ? make() : undefined);
  return {
    vesselId,
    kind,
    categoryId,
    ...money,
    charged: sometimes(kind === 'expense' && currency !== 'EUR', 0.4, () => chargeFor(money, random)),
    split: sometimes(FROM_ONE_SHOP.includes(categoryId), 0.3, () =>
      splitOf({ categoryId, ...money }, random),
    ),
    taxCents: sometimes(kind === 'invoice' && !isLocal, 0.6, () => Math.round(money.cents / 6)),
    date,
    dueDate: kind === 'invoice' ? addDays(date, random.pick([7, 14, 30])) : undefined,
    supplier: suppliers && random.pick(suppliers),
    invoiceNumber: kind === 'invoice' ? `${date.slice(2, 4)}-${random.int(10_000, 99_999)}` : undefined,
    note: random.pick(notes),
    ownPocket: sometimes(byCrew, 0.15, () => true),
    createdBy: (byCrew ? random.pick(spenders) : captain).id,
  };
}
