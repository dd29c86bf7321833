import { textPdf } from '../../dev/sample/pdf.js';
import { recordLink } from '../../domain/links.js';
import { cellsOf } from '../../domain/rest.js';
import { expect, expectAccessible, expectUpToDate, test } from '../support/browser.js';
import { button } from '../support/controls.js';

const LONG = 'Wolfeschlegelsteinhausenbergerdorff-Montgomery <b>y Borbón';

/** One record of each kind, all with the same `id` and a very long name, belonging to this person and their vessel. */
async function furnish(fleet, { id: userId, vesselIds }, id) {
  const [vesselId, date] = [vesselIds[0], fleet.today];
  const filePath = await fleet.putFile('documents', id, textPdf('Plan', []), 'pdf');
  const records = {
    expenses: fleet.expense({ vesselId, note: LONG, createdBy: userId }),
    alerts: { vesselId, level: 'warning', text: LONG, raisedBy: userId, raisedAt: Date.now() },
    riskAssessments: { vesselId, task: LONG, hazards: LONG, likelihood: 2, severity: 2, reviewDate: date },
    procedures: { vesselId, title: LONG, body: LONG, attachments: [] },
    documents: { vesselId, title: LONG, folder: 'Plans', filePath, visibility: 'all', allowedUserIds: [] },
    certificates: { userId, vesselIds, type: LONG, number: '1', issuedOn: date, remindDays: 30 },
    visaTrips: { userId, vesselIds, country: LONG, visaType: 'C1/D', entryDate: date, exitDate: date },
  };
  await Promise.all([
    ...Object.entries(records).map(([table, fields]) => fleet.put(table, { id, ...fields })),
    fleet.put('restDays', { userId, vesselIds, vesselId, date, cells: cellsOf([1, 23]) }),
  ]);
  return Object.keys(records).map((table) => recordLink(table, id));
}

// Each item of a role's menu, with its tabs. A star opens the record that is listed there.
const FINANCE = ['Transactions*', 'Dashboard', 'Recap', 'Budgets', 'Rates'];
const SAFETY = ['Alerts*', 'Risks*', 'Procedures*'];
const CREW = ['People', 'Certificates*', 'Calendar*'];
const MENUS = {
  manager: {
    Fleet: [],
    Finance: [...FINANCE, 'Recently deleted'],
    Compliance: ['Overview', ...SAFETY],
    Crew: CREW,
    'Documents*': [],
    Admin: ['Vessels', 'People', 'Categories', 'Fleet', 'Log'],
    Feed: [],
    Account: [],
  },
  captain: {
    Home: [],
    Finance: FINANCE,
    Compliance: ['Overview', ...SAFETY],
    Crew: [...CREW, 'My hours'],
    Fleet: [],
    Presence: [],
    'Documents*': [],
    Admin: ['People', 'Fleet'],
    Feed: [],
    Account: [],
  },
  crew: {
    Home: [],
    'My Hours': [],
    Presence: [],
    Documents: [],
    'My Certificates*': [],
    'Calendar*': [],
    'My Expenses*': [],
    'Safety hub': ['Alerts', 'Risks', 'Procedures'],
    Feed: [],
    Account: [],
  },
};
const WIDTHS = { manager: 'office', captain: 'phone', crew: 'office' };
const PHONE_TABS = 4;

const named = (entry) => ({ name: new RegExp(`^${entry.replace('*', '')}`) });

async function inspect(page, entry) {
  await expectAccessible(page);
  if (!entry.endsWith('*')) return;
  await page.getByRole('main').getByText(LONG, { exact: true }).last().click();
  await expect(button(page, 'Close')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Close').click();
}

for (const [role, menu] of Object.entries(MENUS)) {
  test(`axe finds no serious fault on any screen of the ${role}`, async ({ fleet, openAs }) => {
    await furnish(fleet, fleet.crew, 'listed');
    const news = { userId: fleet[role].id, title: 'News', body: 'Of the fleet', link: '/home' };
    await fleet.put('notifications', { ...news, createdAt: Date.now() });
    const page = await openAs(fleet[role], { width: WIDTHS[role] });
    const items = page.getByRole('navigation');
    const inMenu = WIDTHS[role] === 'office' ? Infinity : PHONE_TABS;
    await expect(items.getByRole('button')).toHaveCount(Math.min(Object.keys(menu).length, inMenu + 1));

    for (const [index, [item, tabs]] of Object.entries(menu).entries()) {
      if (index >= inMenu) await button(items, 'More').click();
      await (index >= inMenu ? page.getByRole('main') : items).getByRole('button', named(item)).click();
      await expect(page).toHaveTitle(named(item).name);
      await expect(page.getByRole('tab')).toHaveCount(tabs.length);
      if (!tabs.length) await test.step(item, () => inspect(page, item));
      for (const tab of tabs) {
        await page.getByRole('tab', named(tab)).click();
        await test.step(`${item}: ${tab}`, () => inspect(page, tab));
      }
    }
  });
}

test('a link to something out of scope is not available, and asks the server nothing about it', async ({
  fleet,
  openAs,
}) => {
  const stranger = fleet.otherCaptain;
  const links = await furnish(fleet, stranger, 'out-of-reach');
  const page = await openAs(fleet.crew, { width: 'office' });
  let asked = '';
  page.on('request', (request) => {
    if (!request.isNavigationRequest()) asked += request.url() + request.postData();
  });
  for (const link of [
    ...links,
    `/hours?person=${stranger.id}`,
    recordLink('users', stranger.id),
    '/admin?tab=log',
  ]) {
    await page.goto(link);
    await expect(page.getByText('This is not available')).toBeVisible();
    await expectUpToDate(page);
  }
  expect(asked).toContain(fleet.halcyon.id);
  for (const secret of ['out-of-reach', stranger.id, fleet.seaLark.id, 'accessLog', 'signDownload'])
    expect(asked.includes(secret), secret).toBe(false);
});

test('names stay readable beside a record on a small laptop, and a phone shows the chosen tab', async ({
  fleet,
  openAs,
}) => {
  const viewport = { width: 1024, height: 700 };
  const page = await openAs(fleet.manager, { viewport, path: `/admin?tab=people&person=${fleet.crew.id}` });
  const name = page.getByRole('table').getByText('Olga Stern');
  await expect.poll(() => name.evaluate((words) => words.scrollWidth - words.clientWidth)).toBe(0);

  await page.setViewportSize({ width: 390, height: 700 });
  await page.goto('/finance?tab=deleted');
  await expect(page.getByRole('tab', { selected: true })).toBeInViewport({ ratio: 0.99 });
});
