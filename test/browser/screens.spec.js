import { inflateRawSync } from 'node:zlib';
import { recordLink } from '../../domain/links.js';
import { HEAD_START, PACKED_TYPE } from '../../domain/packing.js';
import { MAX_CENTS } from '../../domain/money.js';
import { expect, expectAccessible, expectUpToDate, test } from '../support/browser.js';
import { spillsOn } from '../support/spills.js';
import { STOPS } from '../support/stops.js';
import { tour } from '../support/tour.js';
import { furnish, furnishBooks, LONG } from './furnish.js';

const MENUS = {
  manager: ['Fleet', 'Finance', 'Compliance', 'Crew', 'Documents', 'Admin', 'Feed', 'Account'],
  captain: ['Home', 'Finance', 'Compliance', 'Crew', 'More'],
  crew: [
    'Home',
    'My Hours',
    'Presence',
    'Documents',
    'My Certificates',
    'Calendar',
    'My Expenses',
    'Safety hub',
    'Feed',
    'Account',
  ],
};
const TAB_COUNTS = {
  manager: { Transactions: 13, Alerts: 4, Calendar: 3, People: 5 },
  captain: { Transactions: 5, Alerts: 4, Calendar: 4, People: 2 },
  crew: { Transactions: 0, Alerts: 3, Calendar: 0 },
};
const WIDTHS = { manager: 'office', captain: 'phone', crew: 'office' };

// A sheet is opened by the last role that has it. `npm run gallery` opens each as every role, at both widths.
const stopsOf = (role) =>
  Object.entries(STOPS).flatMap(([name, [roles, , press]]) => (!press || roles.at(-1) === role ? name : []));

for (const [role, menu] of Object.entries(MENUS)) {
  test(`the ${role}’s screens and sheets pass axe and hold long names`, async ({ fleet, openAs }) => {
    const user = fleet[role];
    await furnish(fleet, fleet.crew, 'listed');
    await furnishBooks(fleet);
    await fleet.putAll('expenses', [
      fleet.expense({ createdBy: user.id, cents: MAX_CENTS }),
      fleet.expense({ kind: 'invoice', supplier: LONG }),
    ]);
    await fleet.put('notifications', {
      userId: user.id,
      title: LONG,
      body: LONG,
      link: '/home',
      createdAt: Date.now(),
    });
    const page = await openAs(user, { width: WIDTHS[role] });
    await expect(page.getByRole('navigation').getByRole('button')).toHaveText(
      menu.map((item) => new RegExp(item)),
    );

    async function inspect(name) {
      if (name in TAB_COUNTS[role]) await expect(page.getByRole('tab')).toHaveCount(TAB_COUNTS[role][name]);
      await expectAccessible(page);
      expect(await spillsOn(page)).toEqual([]);
    }
    await tour(page, user, inspect, { kind: role, stops: stopsOf(role) });
  });
}

function bodyOf(request) {
  const isPacked = request.headers()['content-type'] === PACKED_TYPE;
  return isPacked ? inflateRawSync(request.postDataBuffer().subarray(HEAD_START)) : request.postData();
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
    if (!request.isNavigationRequest()) asked += request.url() + bodyOf(request);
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
