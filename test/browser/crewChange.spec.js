import { addDays, formatMonth, monthOf } from '../../domain/dates.js';
import { cellsOf } from '../../domain/rest.js';
import { expect, expectUpToDate, test } from '../support/browser.js';
import { button, fill, goTo, printed } from '../support/controls.js';

const row = (page, name) => page.getByRole('row', { name });
const choose = (page, name) => page.getByRole('radio', { name }).click();

/** Waits until the crew list for a date prints these rows of name, rank and passport number. */
async function expectCrewList(page, date, rows) {
  await goTo(page, '/crew');
  await expect(async () => {
    await button(page, 'Crew list').click();
    await fill(page, { Port: 'Palma', Date: date });
    await button(page, 'Make PDF').click();
    await expect(printed(page).locator('thead + tbody tr')).toHaveText(
      rows.map((cells, index) => `${index + 1}${cells.join('')}`),
      { timeout: 2000 },
    );
  }).toPass({ timeout: 30_000 });
}

async function expectRecordOfHours(page, words) {
  await button(page, 'Monthly PDF').click();
  await expect(printed(page)).toContainText(words);
}

test('a crew change: one joins, one moves, and one leaves with hours unapproved and money owed', async ({
  fleet,
  openAs,
}) => {
  const { crew: anna, otherCrew: ben, halcyon, today } = fleet;
  const [lastMonthsEnd, yesterday, tomorrow] = [
    addDays(`${monthOf(today)}-01`, -1),
    addDays(today, -1),
    addDays(today, 1),
  ];
  const months = [lastMonthsEnd, today].map((date) => formatMonth(date));
  const jo = await fleet.addPerson({ username: 'jo', displayName: 'Jo Fender' });
  await fleet.change('vessels', halcyon.id, { imo: '9074729' });
  for (const { id: userId, vesselIds, displayName } of [anna, ben, jo]) {
    await fleet.put('personalDetails', { userId, vesselIds, documentNumber: `${displayName[0]}123` });
    for (const date of vesselIds.length ? [lastMonthsEnd, today] : [])
      await fleet.put('restDays', { userId, vesselIds, vesselId: halcyon.id, date, cells: cellsOf([8, 17]) });
  }
  await fleet.put('expenses', fleet.expense({ createdBy: anna.id, ownPocket: true, cents: 8640 }));
  const [manager, carl, olga, leaver] = await Promise.all([
    ...[fleet.manager, fleet.captain, fleet.otherCaptain].map((user) => openAs(user, { width: 'office' })),
    openAs(anna, { path: '/finance' }),
  ]);
  const [CARL, OLGA] = [
    ['Carl Helm', 'Captain'],
    ['Olga Stern', 'Captain'],
  ];
  const BEFORE = [CARL, ['Anna Bow', 'Chef', 'A123'], ['Ben Cleat', 'Deckhand', 'B123']];

  await test.step('before', async () => {
    await expectCrewList(carl, tomorrow, BEFORE);
    await expectCrewList(olga, tomorrow, [OLGA]);
    await goTo(carl, '/compliance');
    await expect(carl.getByRole('button', { name: /To approve$/ })).toHaveCount(2);
  });

  await test.step('Jo joins tomorrow, and Ben moves today', async () => {
    await goTo(manager, `/admin?tab=people&person=${jo.id}`);
    await button(manager, 'Add assignment').click();
    await choose(manager, 'Halcyon');
    await fill(manager, { Rank: 'Steward', 'First day': tomorrow });
    await button(manager, 'Save assignment').click();
    await expect(row(manager, /Jo Fender.*Joins Halcyon.*Joining/)).toBeVisible();

    await row(manager, /Ben Cleat/).click();
    await manager.getByRole('button', { name: /Current$/ }).click();
    await button(manager, 'Move to…').click();
    await expect(manager.getByText(`Hours not approved: ${months.join(', ')}.`)).toBeVisible();
    await choose(manager, 'Sea Lark');
    await fill(manager, { Rank: 'Bosun' });
    await button(manager, 'Save move').click();
    await expect(row(manager, /Ben Cleat.*Sea Lark/)).toBeVisible();
    await expectUpToDate(manager);
  });

  await test.step('Anna leaves, with a receipt still unsent', async () => {
    await leaver.context().setOffline(true);
    await button(leaver, 'Add expense').click();
    await fill(leaver, { Amount: '13.60' });
    await choose(leaver, 'Fuel');
    await leaver.getByRole('checkbox', { name: 'Paid from my own pocket' }).click();
    await button(leaver, 'Save expense').click();

    await goTo(carl, `/crew?person=${anna.id}`);
    await carl.getByRole('button', { name: /Current$/ }).click();
    await button(carl, 'End now').click();
    await expect(
      carl.getByText(`Still owed to them: €86.40. Hours not approved: ${months.join(', ')}.`),
    ).toBeVisible();
    await button(carl, 'End assignment').click();
    await expect(row(carl, /Anna Bow.*Left Halcyon/)).toBeVisible();
    await expectUpToDate(carl);
    expect((await fleet.get('users', anna.id)).vesselIds).toEqual([]);
    await leaver.context().setOffline(false);
    await expectUpToDate(leaver);
  });

  await test.step('the lists after', async () => {
    await expectCrewList(carl, yesterday, BEFORE);
    await expectCrewList(carl, tomorrow, [CARL, ['Jo Fender', 'Steward', 'J123']]);
    await expectCrewList(olga, tomorrow, [OLGA, ['Ben Cleat', 'Bosun', 'B123']]);
    await expect(carl.getByRole('row')).toHaveText([
      /Name/,
      /Carl Helm/,
      /Jo Fender.*Joins Halcyon/,
      /Anna Bow.*Left Halcyon.*Hours to approve/,
      /Ben Cleat.*Deckhand.*Left Halcyon.*Hours to approve/,
    ]);
    await goTo(carl, '/presence');
    await expect(carl.getByText('0 of 1 aboard')).toBeVisible();
  });

  await test.step('the hours stay with Halcyon', async () => {
    await goTo(olga, '/compliance');
    await expect(olga.getByText('All in order').first()).toBeVisible();
    await goTo(olga, `/hours?day=${ben.id}_${today}`);
    await expect(olga.getByText('No days aboard this month')).toBeVisible();
    await expect(olga.getByRole('dialog')).toBeHidden();

    for (const [index, [name, rank]] of BEFORE.slice(1).entries()) {
      await goTo(carl, '/compliance');
      await expect(carl.getByRole('button', { name: /To approve$/ })).toHaveCount(4 - index);
      await carl.getByRole('button', { name: new RegExp(`${name} ${months[1]}`) }).click();
      for (const label of ['Approve month', 'Approve']) await button(carl, label).click();
      await expect(button(carl, 'Reopen month')).toBeVisible();
      await expectRecordOfHours(
        carl,
        new RegExp(`Approved by Carl Helm.*Halcyon.*9074729.*${name}.*${rank}`, 's'),
      );
    }
    await goTo(leaver, '/hours');
    await expect(leaver.getByText('Approved', { exact: true })).toBeVisible();
    await expectRecordOfHours(leaver, /Approved by Carl Helm.*Halcyon.*9074729.*Anna Bow.*Chef/s);
  });

  await test.step('Anna is paid', async () => {
    await goTo(leaver, '/finance');
    await expect(leaver.getByRole('button', { name: /^Owed to you/ })).toContainText('€100.00');
    await goTo(carl, '/finance?tab=to-pay&by=creditor');
    await row(carl, /Anna Bow.*100\.00/).click();
    for (const label of ['Pay all', 'Save payments']) await button(carl, label).click();
    await expect(leaver.getByRole('button', { name: /^Owed to you/ })).toContainText('€0.00');
  });

  await test.step('switching vessel closes another vessel’s record, and a link to one switches back', async () => {
    await goTo(manager, `/crew?person=${jo.id}`);
    await button(manager, 'Switch vessel: All vessels').click();
    await choose(manager, 'Sea Lark');
    await expect(manager).toHaveURL('/crew');
    await goTo(manager, `/crew?person=${jo.id}`);
    await expect(button(manager, 'Switch vessel: Halcyon')).toBeVisible();
  });
});
