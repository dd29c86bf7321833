import { recordsOf } from '../../dev/backend/data.js';
import { owedAmount } from '../../domain/finance/payments.js';
import { canRead } from '../../domain/policy.js';
import { isCrew } from '../../domain/roles.js';
import { TABLES } from '../../domain/tables/index.js';
import { expect, test } from './browser.js';
import { button, goTo } from './controls.js';
import { STOPS } from './stops.js';

const KINDS = {
  invoices: ['expenses', (entry) => entry.kind === 'invoice' && owedAmount(entry) > 0],
  othersEntries: ['expenses', (entry, user) => entry.createdBy !== user.id],
  floats: ['moneyAccounts', (account) => account.kind === 'cash' && account.holderId],
  cards: ['moneyAccounts', (account) => account.kind === 'card'],
  runningCharters: ['charters', (charter) => !charter.settledOn],
  crew: ['users', (person) => isCrew(person) && person.crewCanLogExpenses && person.vesselIds.length > 0],
};

async function addressFor(user, address) {
  const [mark, own, name] = /:(own-)?(\w+)/.exec(address) ?? [];
  if (!mark) return address;
  const [table, suits = () => true] = KINDS[name] ?? [name];
  const record = (
    await recordsOf(user.orgId).list(table, own ? [[TABLES[table].owner, '==', user.id]] : [])
  ).find((each) => !each.deletedAt && canRead(user, table, each) && suits(each, user));
  return record && address.replace(mark, record.id);
}

function control(page, name) {
  const [first, ...others] = ['button', 'radio', 'row'].map((role) =>
    page.getByRole(role, { name, exact: true }),
  );
  return others.reduce((all, other) => all.or(other), first).first();
}

async function closeSheets(page) {
  const sheets = page.getByRole('dialog');
  await expect(async () => {
    const closer = button(sheets, /^(Close|Cancel|Discard)$/).last();
    if (await closer.isVisible()) await closer.click({ timeout: 2000 });
    expect(await page.locator('[aria-modal]').count()).toBe(0);
  }).toPass({ intervals: [0] });
}

/**
 * Opens each of `stops` that this `kind` of user has, and calls `inspect(name)` there.
 * In a `bare` fleet, one that needs a missing record, or a missing or disabled button, is passed over.
 */
export async function tour(page, user, inspect, { kind, stops = Object.keys(STOPS), bare = false }) {
  async function visit(name) {
    const [, pattern, ...presses] = STOPS[name];
    const address = await addressFor(user, pattern);
    if (bare && !address) return;
    await goTo(page, address);
    await expect(page).toHaveURL(address);
    for (const label of presses) {
      const target = control(page, label);
      if (bare && !((await target.isVisible()) && (await target.isEnabled()))) return;
      await target.click();
    }
    if (presses.length) await expect(page.getByRole('dialog').last()).toBeVisible();
    await inspect(name);
  }

  for (const name of stops.filter((stop) => STOPS[stop][0].includes(kind))) {
    await test.step(name, () => visit(name));
    await closeSheets(page);
  }
}
